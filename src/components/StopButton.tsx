import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActions, useStatus } from '@/hooks/useAppContext';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { selectCanStop } from '@/stores/status.store';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** A cold finger may slide far from the button before it lifts, and must still stop the motor. */
const PRESS_RETENTION_OFFSET = 1000;

/** In landscape it fills the height of its column. */
export function StopButton({
  isCompact = false,
}: {
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { movement } = useActions();
  const canStop = useStatus(selectCanStop);
  const portraitLayout = isCompact ? 'h-[52px] flex-row' : 'h-16 flex-row';
  const layout = useIsLandscape() ? 'flex-1' : portraitLayout;

  return (
    <Touchable
      label={t('control.stop')}
      disabled={!canStop}
      onPress={movement.stop}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      className={`items-center justify-center gap-3 rounded-control border-2 border-dangerOutline bg-danger ${layout}`}
    >
      <View className="h-3.5 w-3.5 bg-onFill" />
      <Text variant="heading" color="onFill" numberOfLines={1}>
        {t('control.stop')}
      </Text>
    </Touchable>
  );
}
