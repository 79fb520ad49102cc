import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  formatSteps,
  formatTemperature,
  formatTemperatureChange,
} from '@/helpers/format';
import { useActions, useLimits, useStatus } from '@/hooks/useAppContext';
import { type FocuserStatus, selectIsStale } from '@/stores/status.store';
import type { ColorToken } from '@/theme/palettes';

const NOTABLE_TEMPERATURE_CHANGE_C = 1;
const CELL_CLASS = 'min-h-[52px] flex-auto items-center justify-center px-1';

function selectTemperatureChange({
  temperatureC,
  referenceTemperatureC,
}: FocuserStatus): string | null {
  if (temperatureC === null || referenceTemperatureC === null) return null;
  // The probe reports hundredths; rounding removes the floating-point error at the threshold.
  const changeC =
    Math.round((temperatureC - referenceTemperatureC) * 100) / 100;
  return Math.abs(changeC) >= NOTABLE_TEMPERATURE_CHANGE_C
    ? formatTemperatureChange(changeC)
    : null;
}

interface ReadoutProps {
  label: string;
  value: string;
  labelColor?: ColorToken;
  valueColor?: ColorToken;
}

function Readout({
  label,
  value,
  labelColor = 'muted',
  valueColor,
}: ReadoutProps): ReactElement {
  return (
    <>
      <Text
        variant="caption"
        color={labelColor}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
      <Text variant="label" color={valueColor} isNumeric adjustsFontSizeToFit>
        {value}
      </Text>
    </>
  );
}

export function Readouts(): ReactElement {
  const { t } = useTranslation();
  const { safety } = useActions();
  const { safetyMax, deviceMax } = useLimits();
  const temperature = useStatus((status) =>
    formatTemperature(status.temperatureC),
  );
  const change = useStatus(selectTemperatureChange);
  const isStale = useStatus(selectIsStale);
  const safetyMaxText =
    safetyMax === null ? t('control.notSet') : formatSteps(safetyMax);
  const temperatureLabel =
    change === null
      ? t('control.temperature')
      : t('control.temperatureChange', { change });

  return (
    <View
      className={`flex-row items-center rounded-card border border-border ${isStale ? 'opacity-60' : ''}`}
    >
      <View
        accessible
        aria-label={`${temperatureLabel}, ${temperature}`}
        className={CELL_CLASS}
      >
        <Readout
          label={temperatureLabel}
          labelColor={change === null ? 'muted' : 'warning'}
          value={temperature}
        />
      </View>
      <View className="h-9 w-px bg-border" />
      <View
        accessible
        aria-label={`${t('control.deviceMax')}, ${formatSteps(deviceMax)}`}
        className={CELL_CLASS}
      >
        <Readout
          label={t('control.deviceMax')}
          value={formatSteps(deviceMax)}
        />
      </View>
      <View className="h-9 w-px bg-border" />
      <Touchable
        label={t('control.safetyMax')}
        aria-valuetext={safetyMaxText}
        onPress={safety.openSheet}
        className={CELL_CLASS}
      >
        <Readout
          label={t('control.safetyMax')}
          value={safetyMaxText}
          valueColor={safetyMax === null ? 'warning' : 'text'}
        />
      </Touchable>
    </View>
  );
}
