import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ConnectionProgress } from '@/components/devices/ConnectionProgress';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { ScanPlaceholder } from '@/components/devices/ScanPlaceholder';
import { InlineMessage } from '@/components/InlineMessage';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { Section } from '@/components/Section';
import type { DeviceInfo } from '@/focuser/SerialPort';
import { formatUsbId, joinParts } from '@/helpers/format';
import { getDeviceName } from '@/helpers/getDeviceName';
import { useAppContext, useStatus } from '@/hooks/useAppContext';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actions, stores } = useAppContext();
  const { scanState, devices } = useStore(stores.devices);
  const connection = useStatus((status) => status.connection);
  const currentDeviceId = useStatus((status) => status.device?.deviceId);

  async function openControlOnSuccess(
    attempt: Promise<boolean>,
  ): Promise<void> {
    // A user who has gone elsewhere meanwhile must not find move buttons under their finger.
    if ((await attempt) && navigation.isFocused()) router.navigate('/');
  }

  function selectDemo(): void {
    if (connection === 'demo') router.navigate('/');
    else void openControlOnSuccess(actions.connection.connectDemo());
  }

  function selectDevice(device: DeviceInfo): void {
    if (connection === 'connected' && device.deviceId === currentDeviceId) {
      router.navigate('/');
    } else void openControlOnSuccess(actions.connection.connectDevice(device));
  }

  function renderDevice(device: DeviceInfo): ReactElement {
    const isCurrent = device.deviceId === currentDeviceId;
    const identity = joinParts(device.chipFamily, formatUsbId(device));
    return (
      <DeviceRow
        key={device.deviceId}
        icon="usb-port"
        name={getDeviceName(device, t)}
        descriptions={
          device.manufacturer ? [device.manufacturer, identity] : [identity]
        }
        isCurrent={isCurrent && connection !== 'disconnected'}
        onPress={() => selectDevice(device)}
      >
        {isCurrent && (
          <ConnectionProgress
            onAttempt={(attempt) => void openControlOnSuccess(attempt)}
          />
        )}
      </DeviceRow>
    );
  }

  const scanButton = (
    <Button
      size="small"
      variant="primary"
      icon="refresh"
      label={t('devices.scan')}
      disabled={scanState === 'scanning'}
      onPress={() => void actions.devices.scanDevices()}
    />
  );

  return (
    <Screen
      title={t('tabs.devices')}
      headerActions={scanState !== 'noUsbHost' && scanButton}
    >
      <ScrollArea contentContainerClassName="grow gap-4 px-4 pb-4 pt-1">
        <DeviceRow
          icon="telescope"
          name={t('connection.demoDevice')}
          descriptions={[t('devices.demoHint')]}
          isCurrent={connection === 'demo'}
          onPress={selectDemo}
        />
        {devices.length === 0 ? (
          <ScanPlaceholder scanState={scanState} />
        ) : (
          <>
            <Section title={t('devices.usbSection')}>
              {devices.map(renderDevice)}
            </Section>
            <InlineMessage
              icon="shield-check-outline"
              text={t('devices.scanNote')}
            />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}
