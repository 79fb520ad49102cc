import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/useAppContext';

import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  severity: 'warning' | 'error';
  title?: string;
  message: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function Banner({
  severity,
  title,
  message,
  children,
}: BannerProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="alert"
      className="min-h-14 flex-row items-center gap-2.5 rounded-card border bg-surface py-1 pl-3 pr-1"
      style={{ borderColor: `${palette[severity]}80` }}
    >
      <Icon
        name={severity === 'error' ? 'alert-circle-outline' : 'alert-outline'}
        color={severity}
      />
      <View className={`flex-1 py-1 ${children ? '' : 'pr-2'}`}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="caption" color={title === undefined ? 'text' : 'muted'}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
