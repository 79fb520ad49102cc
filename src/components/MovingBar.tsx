import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStatus } from '@/hooks/useAppContext';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useMotionLabel } from '@/hooks/useMotionLabel';
import type { FocuserStatus } from '@/stores/status.store';

import { PositionText } from './PositionText';
import { ProgressBar } from './ProgressBar';
import { StopButton } from './StopButton';
import { Text } from './Text';

function selectProgress({
  position,
  previousPosition,
  targetPosition,
}: FocuserStatus): number {
  if (
    position === null ||
    previousPosition === null ||
    targetPosition === null
  ) {
    return 0;
  }
  const remainingSteps = Math.abs(targetPosition - position);
  return (
    1 -
    remainingSteps /
      Math.max(Math.abs(targetPosition - previousPosition), remainingSteps, 1)
  );
}

/** Keeps STOP one tap away outside Control: a bottom bar, or a right-hand column in landscape. */
export function MovingBar(): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const progress = useStatus(selectProgress);
  const motionLabel = useMotionLabel();
  const caption = (
    <Text variant="caption" color="muted" className="text-center">
      {t('control.stopCaptionShort')}
    </Text>
  );
  const readout = (
    <>
      <PositionText variant={isLandscape ? 'label' : 'title'} />
      <Text variant="caption" color="muted" isNumeric numberOfLines={2}>
        {motionLabel}
      </Text>
    </>
  );

  if (isLandscape) {
    return (
      <View className="w-[156px] gap-1.5 border-l border-border bg-surface p-3">
        <StopButton />
        {caption}
        <ProgressBar fraction={progress} />
        <View className="h-14 items-center">{readout}</View>
      </View>
    );
  }
  return (
    <View className="border-b border-border bg-surface">
      <ProgressBar fraction={progress} />
      <View className="w-full max-w-content flex-row items-center gap-3 self-center px-4 pb-1.5 pt-2.5">
        <View className="flex-1">{readout}</View>
        <View className="flex-1 gap-1">
          <StopButton isCompact />
          {caption}
        </View>
      </View>
    </View>
  );
}
