import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailCard } from '@/components/DetailCard';
import { Section } from '@/components/Section';
import {
  formatLineSettings,
  formatUsbId,
  MISSING_VALUE,
} from '@/helpers/format';
import { getDeviceName } from '@/helpers/getDeviceName';
import { useStatus } from '@/hooks/useAppContext';
import type { FocuserStatus } from '@/stores/status.store';

function formatAnswer<Value>(
  value: Value | null,
  format: (value: Value) => string,
): string {
  return value === null ? MISSING_VALUE : format(value);
}

function describeAdapter(
  { device, portSettings }: FocuserStatus,
  t: TFunction,
): [string, string][] {
  const name: [string, string] = [
    t('details.device'),
    getDeviceName(device, t),
  ];
  if (!device || !portSettings) return [name];
  return [
    name,
    [t('details.chip'), device.chipFamily ?? MISSING_VALUE],
    [t('details.usbId'), formatUsbId(device)],
    [t('details.serialSettings'), formatLineSettings(portSettings)],
    [
      t('settings.flowControl'),
      t(`settings.flowControls.${portSettings.flowControl}`),
    ],
    [t('settings.timeout'), `${portSettings.timeoutMs} ms`],
  ];
}

function describeController(
  status: FocuserStatus,
  t: TFunction,
): [string, string][] {
  const formatPresence = (isPresent: boolean): string =>
    t(isPresent ? 'details.present' : 'details.missing');
  return [
    [t('details.firmware'), status.firmwareVersion ?? MISSING_VALUE],
    [t('details.probe'), formatAnswer(status.hasProbe, formatPresence)],
    [
      t('details.stepMode'),
      formatAnswer(status.stepMode, (divisor) =>
        divisor === 1 ? t('details.fullStep') : `1/${divisor}`,
      ),
    ],
    [
      t('details.backlash'),
      formatAnswer(status.firmwareBacklashSteps, (value) =>
        value === 0 ? t('common.off') : t('common.steps', { value }),
      ),
    ],
    [
      t('details.temperatureCompensation'),
      formatAnswer(status.hasTemperatureCompensation, (isOn) =>
        t(isOn ? 'common.on' : 'common.off'),
      ),
    ],
    [
      t('details.motorSupply'),
      formatAnswer(status.hasMotorSupply, formatPresence),
    ],
  ];
}

export function ControllerFacts(): ReactElement {
  const { t } = useTranslation();
  const status = useStatus((state) => state);
  return (
    <>
      <Section title={t('details.controllerSection')}>
        <DetailCard details={describeController(status, t)} />
      </Section>
      <Section title={t('details.adapterSection')}>
        <DetailCard details={describeAdapter(status, t)} />
      </Section>
    </>
  );
}
