import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import {
  escapeControlCharacters,
  formatTimeWithMilliseconds,
} from '@/helpers/format';
import type { LogEntry } from '@/stores/serialLog.store';
import type { ColorToken } from '@/theme/palettes';

const KIND_STYLES: Record<
  LogEntry['kind'],
  { icon: IconName; color: ColorToken }
> = {
  sent: { icon: 'arrow-right', color: 'muted' },
  received: { icon: 'arrow-left', color: 'accent' },
  ignored: { icon: 'cancel', color: 'warning' },
  event: { icon: 'information-outline', color: 'text' },
};

export const LogRow = memo(function LogRow({
  entry,
}: {
  entry: LogEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = KIND_STYLES[entry.kind];
  return (
    <View
      accessible
      className="flex-row items-center gap-2.5 border-b border-border py-2"
    >
      <Text variant="caption" color="muted" isNumeric>
        {formatTimeWithMilliseconds(entry.timeMs)}
      </Text>
      <Icon name={icon} color={color} size={16} />
      <Text
        variant={entry.kind === 'event' ? 'caption' : 'bodyStrong'}
        className="flex-1"
      >
        {escapeControlCharacters(entry.text)}
      </Text>
      <Text variant="caption" color={color === 'warning' ? color : 'muted'}>
        {t(`log.kind.${entry.kind}`)}
      </Text>
    </View>
  );
});
