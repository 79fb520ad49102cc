import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
