import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { getEffectiveMax, isSafetyMaxAboveDeviceMax } from '@/focuser/limits';
import { describePositionChange } from '@/helpers/describePositionChange';
import { formatSteps } from '@/helpers/format';
import { useActions, useLimits, useStatus } from '@/hooks/useAppContext';
import type { NoticeName } from '@/stores/status.store';

/** Shows the most important lasting problem. Dismissing one reveals the next. */
export function ControlBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { connection, controller } = useActions();
  const limits = useLimits();
  const limit = getEffectiveMax(limits);
  const errorCode = useStatus((status) =>
    status.connection === 'error' ? status.lastError : null,
  );
  const positionChange = useStatus((status) => status.positionChange);
  const isAboveLimit = useStatus(
    ({ position }) => position !== null && limit !== null && position > limit,
  );
  const hasTemperatureCompensation = useStatus(
    (status) => status.hasTemperatureCompensation,
  );
  const dismissedNotices = useStatus((status) => status.dismissedNotices);

  function renderNotice(name: NoticeName): ReactElement {
    return (
      <Banner
        severity="warning"
        message={t(`notices.${name}`, {
          deviceMax: formatSteps(limits.deviceMax),
        })}
      >
        <IconButton
          isPlain
          icon="close"
          label={t('common.dismiss')}
          onPress={() => controller.dismissNotice(name)}
        />
      </Banner>
    );
  }

  if (errorCode) {
    const message =
      errorCode === 'notResponding'
        ? t('errors.checkCable')
        : t(`errors.${errorCode}.advice`);
    return (
      <Banner
        severity="error"
        title={t(`errors.${errorCode}.title`)}
        message={message}
      >
        <Button
          size="small"
          label={t('connection.reconnect')}
          onPress={() => void connection.reconnect()}
        />
      </Banner>
    );
  }
  if (positionChange) {
    return (
      <Banner
        severity="warning"
        title={describePositionChange(positionChange, t)}
        message={t('notices.positionChanged')}
        link={{
          label: t('notices.openDetails'),
          onPress: () => router.navigate('/details'),
        }}
      >
        <IconButton
          isPlain
          icon="close"
          label={t('common.dismiss')}
          onPress={controller.dismissPositionChange}
        />
      </Banner>
    );
  }
  if (isAboveLimit) {
    return (
      <Banner
        severity="warning"
        message={t('notices.positionAboveLimit', { limit: formatSteps(limit) })}
      />
    );
  }
  if (
    hasTemperatureCompensation &&
    !dismissedNotices.includes('temperatureCompensation')
  ) {
    return renderNotice('temperatureCompensation');
  }
  if (
    isSafetyMaxAboveDeviceMax(limits) &&
    !dismissedNotices.includes('deviceMaxLower')
  ) {
    return renderNotice('deviceMaxLower');
  }
  return null;
}
