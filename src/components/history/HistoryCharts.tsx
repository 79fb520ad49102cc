import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineMessage } from '@/components/InlineMessage';
import {
  formatSteps,
  formatTemperature,
  formatTime,
  formatTimeWithSeconds,
} from '@/helpers/format';
import type { HistorySample } from '@/stores/history.store';

import { resampleSeries } from './chartSeries';
import { HistoryChart } from './HistoryChart';

/** A shorter history would repeat the same minute on its axis. */
const MIN_DURATION_WITHOUT_SECONDS_MS = 5 * 60_000;

export const HistoryCharts = memo(function HistoryCharts({
  samples,
}: {
  samples: HistorySample[];
}): ReactElement {
  const { t } = useTranslation();
  const startTimeMs = samples[0]?.timeMs ?? 0;
  const durationMs = (samples.at(-1)?.timeMs ?? 0) - startTimeMs;
  const formatLabel =
    durationMs < MIN_DURATION_WITHOUT_SECONDS_MS
      ? formatTimeWithSeconds
      : formatTime;
  const timeLabels = [0, 0.5, 1].map((fraction) =>
    formatLabel(startTimeMs + fraction * durationMs),
  );
  const temperatures = resampleSeries(samples, 'temperatureC');

  return (
    <View className="gap-2">
      <HistoryChart
        title={t('history.position')}
        values={resampleSeries(samples, 'position')}
        timeLabels={timeLabels}
        color="accent"
        formatValue={formatSteps}
      />
      {temperatures.length > 0 ? (
        <HistoryChart
          title={t('control.temperature')}
          values={temperatures}
          timeLabels={timeLabels}
          color="warning"
          formatValue={formatTemperature}
        />
      ) : (
        <View className="rounded-card border border-border p-3.5">
          <InlineMessage icon="thermometer-off" text={t('history.noProbe')} />
        </View>
      )}
    </View>
  );
});
