import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { ConnectionPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface DeviceRowProps {
  icon: IconName;
  name: string;
  descriptions: string[];
  /** The row of the current connection or attempt shows the connection state. */
  isCurrent: boolean;
  onPress(): void;
  children?: ReactNode;
}

export function DeviceRow({
  icon,
  name,
  descriptions,
  isCurrent,
  onPress,
  children,
}: DeviceRowProps): ReactElement {
  return (
    <View className="rounded-card border border-surfaceOutline bg-surface">
      <Touchable
        label={name}
        aria-valuetext={descriptions.join(', ')}
        onPress={onPress}
        className="flex-row items-center gap-3 p-3.5"
      >
        <View className="h-[46px] w-[46px] items-center justify-center rounded-control bg-control">
          <Icon name={icon} />
        </View>
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          {descriptions.map((description) => (
            <Text key={description} variant="caption" color="muted">
              {description}
            </Text>
          ))}
        </View>
        {isCurrent ? (
          <ConnectionPill isOnSurface />
        ) : (
          <Icon name="chevron-right" color="muted" size={20} />
        )}
      </Touchable>
      {children}
    </View>
  );
}
