import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLandscape } from '@/hooks/useIsLandscape';

import { Overlay } from './Overlay';

interface SheetProps {
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

export function Sheet({
  label,
  onDismiss,
  children,
}: SheetProps): ReactElement {
  return (
    <Overlay
      alignment="flex-end"
      maxWidth={useIsLandscape() ? 760 : 520}
      onDismiss={onDismiss}
    >
      <View
        role="dialog"
        aria-label={label}
        className="shrink gap-3 rounded-t-sheet border border-b-0 border-border bg-surface p-4"
      >
        {children}
      </View>
    </Overlay>
  );
}
