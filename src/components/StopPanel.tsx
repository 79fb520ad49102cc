import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLandscape } from '@/hooks/useIsLandscape';

import { StopButton } from './StopButton';
import { Text } from './Text';

/** STOP and its caption. In landscape, the caption's height keeps STOP above a toast. */
export function StopPanel(): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  return (
    <View className={isLandscape ? 'w-[116px] gap-1.5' : 'gap-1.5 pt-4'}>
      <StopButton />
      <Text
        variant="caption"
        color="muted"
        className={`text-center ${isLandscape ? 'min-h-[72px]' : ''}`}
      >
        {t('control.stopCaption')}
      </Text>
    </View>
  );
}
