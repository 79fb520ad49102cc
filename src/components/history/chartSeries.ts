import type { HistorySample } from '@/stores/history.store';

const POINT_COUNT = 120;

interface ValueAxis {
  min: number;
  /** The distance between the axis's three rules. */
  interval: number;
}

/**
 * Returns the value at evenly spaced times from the first sample to the last,
 * so that both charts share one time axis. A value holds until the next sample.
 */
export function resampleSeries(
  samples: HistorySample[],
  field: 'position' | 'temperatureC',
): number[] {
  const knownSamples = samples.filter((sample) => sample[field] !== null);
  const startTimeMs = samples[0]?.timeMs ?? 0;
  const durationMs = (samples.at(-1)?.timeMs ?? 0) - startTimeMs;
  const values: number[] = [];
  let sampleIndex = 0;

  for (let pointIndex = 0; pointIndex < POINT_COUNT; pointIndex += 1) {
    const timeMs = startTimeMs + (durationMs * pointIndex) / (POINT_COUNT - 1);
    while ((knownSamples[sampleIndex + 1]?.timeMs ?? Infinity) <= timeMs) {
      sampleIndex += 1;
    }
    const value = knownSamples[sampleIndex]?.[field];
    if (typeof value === 'number') values.push(value);
  }
  return values;
}

/** Returns the smallest axis of round numbers that contains `values`. */
export function getValueAxis(values: number[]): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  for (let magnitude = 1; ; magnitude *= 10) {
    const min = Math.floor(lowest / magnitude) * magnitude;
    if (lowest === highest) {
      return { min: min - magnitude, interval: magnitude };
    }
    for (const interval of [magnitude, 2 * magnitude, 5 * magnitude]) {
      if (min + 2 * interval >= highest) return { min, interval };
    }
  }
}
