import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decorative: the text beside it states the same value. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  return (
    <View className="h-[3px] w-full bg-border">
      <View
        className="h-full bg-accent"
        style={{ width: `${Math.min(Math.max(fraction, 0), 1) * 100}%` }}
      />
    </View>
  );
}
