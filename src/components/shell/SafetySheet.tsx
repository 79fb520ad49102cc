import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { needsSafetyMaxReview } from '@/actions/safety';
import { Icon } from '@/components/Icon';
import type { InlineMessageProps } from '@/components/InlineMessage';
import { NumberSheet } from '@/components/NumberSheet';
import { SafetyAdvice } from '@/components/SafetyAdvice';
import { Text } from '@/components/Text';
import { DEMO_FOCUSER } from '@/demo/DemoFocuser';
import { formatSteps } from '@/helpers/format';
import { useAppContext, useLimits, useStatus } from '@/hooks/useAppContext';
import { STEP_COUNT_RANGE } from '@/stores/settings.store';

export function SafetySheet(): ReactElement {
  const { t } = useTranslation();
  const { actions, stores } = useAppContext();
  const { safetyMax, deviceMax } = useLimits();
  const position = useStatus((status) => status.position);
  const needsReview = needsSafetyMaxReview(stores);
  const readings = position === null ? DEMO_FOCUSER : { position, deviceMax };
  const readingTexts = {
    position: formatSteps(readings.position),
    deviceMax: formatSteps(readings.deviceMax),
  };

  function getWarning(value: number | null): InlineMessageProps | null {
    if (value === null) return null;
    if (needsReview && value === safetyMax) {
      return { color: 'warning', text: t('safety.fromDemo') };
    }
    if (position !== null && value < position) {
      return {
        color: 'warning',
        text: t('safety.belowPosition', readingTexts),
      };
    }
    if (deviceMax !== null && value > deviceMax) {
      return {
        color: 'warning',
        text: t('notices.deviceMaxLower', readingTexts),
      };
    }
    return null;
  }

  const header = (
    <View className="gap-3 py-1.5">
      <View className="flex-row items-center gap-2">
        <Icon name="shield-alert-outline" color="warning" size={24} />
        <Text role="heading" variant="heading" className="flex-1">
          {t('safety.title')}
        </Text>
      </View>
      <SafetyAdvice />
      <Text variant="caption" color="muted">
        {t(
          position === null
            ? 'safety.disconnectedHint'
            : 'safety.connectedHint',
          readingTexts,
        )}
      </Text>
    </View>
  );

  return (
    <NumberSheet
      title={t('safety.field')}
      header={header}
      initialValue={safetyMax}
      range={STEP_COUNT_RANGE}
      getMessage={getWarning}
      submitLabel={t('safety.setMaximum')}
      cancelLabel={t(
        safetyMax === null || needsReview ? 'safety.later' : 'common.cancel',
      )}
      onSubmit={actions.safety.setSafetyMax}
      onCancel={actions.safety.postponeSafetyMax}
      onClose={actions.safety.closeSheet}
    />
  );
}
