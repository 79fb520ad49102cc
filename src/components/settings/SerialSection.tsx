import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import {
  InlineMessage,
  type InlineMessageProps,
} from '@/components/InlineMessage';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import {
  BAUD_RATES,
  DATA_BITS,
  DEFAULT_SERIAL_SETTINGS,
  FLOW_CONTROLS,
  PARITIES,
  STOP_BITS,
  TIMEOUT_RANGE_MS,
} from '@/focuser/serialSettings';
import { useAppContext, useStatus } from '@/hooks/useAppContext';

import { NumberRow } from './NumberRow';
import { OptionRow } from './OptionRow';

/** A temperature conversion blocks the controller for up to 750 ms. */
const MIN_RELIABLE_TIMEOUT_MS = 1000;

export function SerialSection(): ReactElement {
  const { t } = useTranslation();
  const { actions, stores } = useAppContext();
  const { updateFields } = stores.serialSettings;
  const settings = useStore(stores.serialSettings, (state) => state.value);
  const differsFromPort = useStatus(
    ({ connection, portSettings }) =>
      connection === 'connected' && !shallow(portSettings, settings),
  );

  function getTimeoutWarning(
    timeoutMs: number | null,
  ): InlineMessageProps | null {
    const isShort =
      timeoutMs !== null &&
      timeoutMs >= TIMEOUT_RANGE_MS.min &&
      timeoutMs < MIN_RELIABLE_TIMEOUT_MS;
    return isShort
      ? { color: 'warning', text: t('settings.shortTimeout') }
      : null;
  }

  /** Control shows the attempt's progress and any failure. */
  function reconnect(): void {
    void actions.connection.reconnect();
    router.navigate('/');
  }

  const timeoutWarning = getTimeoutWarning(settings.timeoutMs);
  return (
    <Section
      title={t('settings.serialSection')}
      hint={t('settings.serialHint')}
    >
      <RowGroup>
        <OptionRow
          label={t('settings.baudRate')}
          values={BAUD_RATES}
          selectedValue={settings.baudRate}
          onSelect={(baudRate) => updateFields({ baudRate })}
        />
        <OptionRow
          label={t('settings.dataBits')}
          values={DATA_BITS}
          selectedValue={settings.dataBits}
          onSelect={(dataBits) => updateFields({ dataBits })}
        />
        <OptionRow
          label={t('settings.stopBits')}
          values={STOP_BITS}
          selectedValue={settings.stopBits}
          onSelect={(stopBits) => updateFields({ stopBits })}
        />
        <OptionRow
          label={t('settings.parity')}
          values={PARITIES}
          selectedValue={settings.parity}
          formatValue={(parity) => t(`settings.parities.${parity}`)}
          onSelect={(parity) => updateFields({ parity })}
        />
        <OptionRow
          label={t('settings.flowControl')}
          values={FLOW_CONTROLS}
          selectedValue={settings.flowControl}
          formatValue={(flowControl) =>
            t(`settings.flowControls.${flowControl}`)
          }
          onSelect={(flowControl) => updateFields({ flowControl })}
        />
        <NumberRow
          title={t('settings.timeout')}
          caption="ms"
          valueText={`${settings.timeoutMs} ms`}
          initialValue={settings.timeoutMs}
          range={TIMEOUT_RANGE_MS}
          getMessage={getTimeoutWarning}
          onSubmit={(timeoutMs) => updateFields({ timeoutMs })}
        />
      </RowGroup>
      {timeoutWarning && <InlineMessage {...timeoutWarning} />}
      {differsFromPort && (
        <Banner severity="warning" message={t('settings.serialChanged')}>
          <Button
            size="small"
            label={t('connection.reconnect')}
            onPress={reconnect}
          />
        </Banner>
      )}
      <Button
        size="small"
        icon="restore"
        label={t('settings.restoreDefaults')}
        disabled={shallow(settings, DEFAULT_SERIAL_SETTINGS)}
        onPress={() => updateFields(DEFAULT_SERIAL_SETTINGS)}
      />
    </Section>
  );
}
