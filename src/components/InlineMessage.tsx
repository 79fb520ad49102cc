import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS = {
  muted: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

export interface InlineMessageProps {
  text: string;
  color?: keyof typeof ICONS;
  icon?: IconName;
}

export function InlineMessage({
  text,
  color = 'muted',
  icon = ICONS[color],
}: InlineMessageProps): ReactElement {
  return (
    <View
      className="flex-row gap-2 px-1"
      aria-live={color === 'error' ? 'polite' : 'off'}
    >
      <Icon name={icon} color={color} size={17} />
      <Text variant="caption" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
