import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { Text } from '@/components/Text';
import { usePalette } from '@/hooks/useAppContext';
import { useElementSize } from '@/hooks/useElementSize';
import type { ColorToken } from '@/theme/palettes';

import { getValueAxis } from './chartSeries';

const PLOT_HEIGHT = 80;
const AXIS_LABEL_WIDTH = 68;
const AXIS_LABEL_HEIGHT = 17;

interface HistoryChartProps {
  title: string;
  /** Evenly spaced in time; not empty. */
  values: number[];
  timeLabels: string[];
  color: ColorToken;
  formatValue(value: number): string;
}

export function HistoryChart({
  title,
  values,
  timeLabels,
  color,
  formatValue,
}: HistoryChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ width }, handleLayout] = useElementSize();
  const { min, interval } = getValueAxis(values);

  const label = t('history.chartLabel', {
    title,
    min: formatValue(Math.min(...values)),
    max: formatValue(Math.max(...values)),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="gap-2 rounded-card border border-border p-3.5"
    >
      <View className="flex-row justify-between">
        <Text color="muted">{title}</Text>
        <Text variant="bodyStrong" isNumeric>
          {formatValue(values.at(-1) ?? min)}
        </Text>
      </View>
      <View className="flex-row">
        <View
          className="justify-between"
          style={{
            width: AXIS_LABEL_WIDTH,
            height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
          }}
        >
          {[2, 1, 0].map((index) => (
            <Text
              key={index}
              variant="caption"
              color="muted"
              isNumeric
              adjustsFontSizeToFit
              allowFontScaling={false}
            >
              {formatValue(min + index * interval)}
            </Text>
          ))}
        </View>
        <View
          className="flex-1 overflow-hidden"
          style={{ height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT }}
          onLayout={handleLayout}
        >
          {width > 0 && (
            <LineChart
              data={values.map((value) => ({ value: value - min }))}
              width={width}
              height={PLOT_HEIGHT}
              spacing={width / (values.length - 1)}
              initialSpacing={0}
              endSpacing={0}
              maxValue={2 * interval}
              noOfSections={2}
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              yAxisExtraHeight={AXIS_LABEL_HEIGHT / 2}
              xAxisType="dashed"
              xAxisColor={palette.faint}
              rulesColor={palette.faint}
              dashWidth={3}
              dashGap={5}
              color={palette[color]}
              thickness={2}
              hideDataPoints
              disableScroll
            />
          )}
        </View>
      </View>
      <View
        className="flex-row justify-between"
        style={{ marginLeft: AXIS_LABEL_WIDTH }}
      >
        {timeLabels.map((timeLabel, index) => (
          <Text key={index} variant="caption" color="muted" isNumeric>
            {timeLabel}
          </Text>
        ))}
      </View>
    </View>
  );
}
