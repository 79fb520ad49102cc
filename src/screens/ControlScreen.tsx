import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ActionRow } from '@/components/control/ActionRow';
import { ControlBanner } from '@/components/control/ControlBanner';
import { ControlHeader } from '@/components/control/ControlHeader';
import { GoToRow } from '@/components/control/GoToRow';
import { Readouts } from '@/components/control/Readouts';
import { StepButtons } from '@/components/control/StepButtons';
import { TravelDial } from '@/components/control/TravelDial';
import { ScrollArea } from '@/components/ScrollArea';
import { StopPanel } from '@/components/StopPanel';
import { useIsLandscape } from '@/hooks/useIsLandscape';

/** Below this window height the rows shrink to the 48 dp minimum, to leave room for the dial. */
const TALL_WINDOW_HEIGHT = 820;

export function ControlScreen(): ReactElement {
  const isLandscape = useIsLandscape();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const rowClassName = `grow flex-row gap-2 ${isTall ? 'min-h-[52px]' : 'min-h-12'}`;

  // Both orientations share one tree, so that rotating keeps the typed target and any open sheet.
  return (
    <View className="flex-1 items-center bg-background">
      <View
        className={`w-full flex-1 px-4 pb-1.5 pt-2 ${isLandscape ? 'max-h-[560px] max-w-wide flex-row gap-4' : 'max-w-content'}`}
      >
        <View className={`gap-2 ${isLandscape ? 'flex-1 pb-1' : 'grow pb-2'}`}>
          <ControlHeader />
          <ControlBanner />
          <TravelDial />
          {isLandscape && <Readouts />}
        </View>
        <ScrollArea
          className={isLandscape ? 'flex-1' : 'grow-0'}
          contentContainerClassName={isLandscape ? 'grow gap-2 pb-1' : 'gap-2'}
        >
          {!isLandscape && <Readouts />}
          <ActionRow />
          <GoToRow rowClassName={rowClassName} />
          <StepButtons rowClassName={rowClassName} />
        </ScrollArea>
        <StopPanel />
      </View>
    </View>
  );
}
