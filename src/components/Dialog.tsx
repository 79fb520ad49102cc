import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLandscape } from '@/hooks/useIsLandscape';

import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Stays visible while the content above it scrolls. */
  buttons: ReactNode;
  onDismiss(): void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  buttons,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <Overlay
      alignment="center"
      maxWidth={isLandscape ? 560 : 440}
      onDismiss={onDismiss}
    >
      <View
        role="dialog"
        aria-label={title}
        className={`mx-4 mb-2 shrink rounded-sheet border border-border bg-surface ${isLandscape ? 'gap-3 p-4' : 'gap-5 p-5'}`}
      >
        <ScrollArea contentContainerClassName="gap-3">
          <View className="gap-1">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="muted">{message}</Text>}
          </View>
          {children}
        </ScrollArea>
        <View className="flex-row flex-wrap gap-2">{buttons}</View>
      </View>
    </Overlay>
  );
}
