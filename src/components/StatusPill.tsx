import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePalette, useStatus } from '@/hooks/useAppContext';
import type { ConnectionState } from '@/stores/status.store';
import type { ColorToken } from '@/theme/palettes';

import { Text } from './Text';

interface StatusPillProps {
  label: string;
  /** null draws a hollow dot. */
  dotColor: ColorToken | null;
  isOnSurface?: boolean;
}

export function StatusPill({
  label,
  dotColor,
  isOnSurface = false,
}: StatusPillProps): ReactElement {
  const palette = usePalette();
  const surface = isOnSurface
    ? 'border-controlOutline bg-control'
    : 'border-surfaceOutline bg-surface';
  return (
    <View
      className={`min-h-[30px] flex-row items-center gap-2 rounded-card border px-3 ${surface}`}
    >
      <Text variant="captionStrong" isNumeric>
        {label}
      </Text>
      <View
        className="h-[9px] w-[9px] rounded-full border-2"
        style={{
          borderColor: palette[dotColor ?? 'muted'],
          backgroundColor: dotColor ? palette[dotColor] : 'transparent',
        }}
      />
    </View>
  );
}

const CONNECTION_DOT_COLORS: Record<ConnectionState, ColorToken | null> = {
  disconnected: null,
  connecting: 'warning',
  connected: 'accent',
  demo: 'warning',
  error: 'error',
};

export function ConnectionPill({
  isOnSurface,
}: Pick<StatusPillProps, 'isOnSurface'>): ReactElement {
  const { t } = useTranslation();
  const connection = useStatus((status) => status.connection);
  return (
    <StatusPill
      label={t(`connection.state.${connection}`)}
      dotColor={CONNECTION_DOT_COLORS[connection]}
      isOnSurface={isOnSurface}
    />
  );
}
