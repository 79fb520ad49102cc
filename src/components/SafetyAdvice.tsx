import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const ADVICE = [
  { icon: 'arrow-collapse-right', key: 'safety.adviceMaximum' },
  { icon: 'swap-horizontal', key: 'safety.advicePath' },
  { icon: 'power-plug-off-outline', key: 'safety.advicePower' },
] as const;

export function SafetyAdvice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      {ADVICE.map(({ icon, key }) => (
        <View key={key} className="flex-row items-center gap-3">
          <Icon name={icon} color="muted" size={20} />
          <Text className="flex-1">{t(key)}</Text>
        </View>
      ))}
    </View>
  );
}
