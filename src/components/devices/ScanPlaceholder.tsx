import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { InlineMessage } from '@/components/InlineMessage';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useActions } from '@/hooks/useAppContext';
import type { DevicesState } from '@/stores/devices.store';

const CONNECTION_ICONS: IconName[] = ['cellphone', 'usb', 'telescope'];

/** What the Devices tab shows while it has no device to list. */
export function ScanPlaceholder({
  scanState,
}: Pick<DevicesState, 'scanState'>): ReactElement {
  const { t } = useTranslation();
  const { devices } = useActions();
  const rescanButton = (
    <Button
      className="min-w-36"
      icon="refresh"
      label={t('devices.rescan')}
      onPress={() => void devices.scanDevices()}
    />
  );

  switch (scanState) {
    case 'noUsbHost':
      return (
        <Banner
          severity="warning"
          title={t('devices.noUsbHostTitle')}
          message={t('devices.noUsbHost')}
        />
      );
    case 'notScanned':
      return (
        <EmptyState
          icons={CONNECTION_ICONS}
          title={t('devices.notScannedTitle')}
          message={t('devices.notScanned')}
        />
      );
    case 'scanning':
      return (
        <View className="grow flex-row items-center justify-center gap-3">
          <Spinner />
          <Text color="muted">{t('devices.scanning')}</Text>
        </View>
      );
    case 'failed':
      return (
        <EmptyState
          icons={CONNECTION_ICONS}
          title={t('devices.scanFailedTitle')}
          message={t('devices.scanFailed')}
        >
          {rescanButton}
        </EmptyState>
      );
    case 'scanned':
      return (
        <>
          <EmptyState
            icons={CONNECTION_ICONS}
            title={t('devices.emptyTitle')}
            message={t('devices.empty')}
          >
            {rescanButton}
          </EmptyState>
          <View className="gap-2.5 rounded-card border border-border p-3">
            <InlineMessage icon="usb-port" text={t('devices.adviceOtg')} />
            <InlineMessage icon="cable-data" text={t('devices.adviceCable')} />
            <InlineMessage
              icon="power-plug-outline"
              text={t('devices.adviceHub')}
            />
          </View>
        </>
      );
  }
}
