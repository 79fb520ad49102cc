import { createStore, type StoreApi } from 'zustand/vanilla';

const SAMPLE_INTERVAL_MS = 60_000;
export const MAX_SAMPLE_COUNT = 1500;
export const MAX_STOP_COUNT = 50;

export interface HistorySample {
  timeMs: number;
  position: number;
  temperatureC: number | null;
}

export interface HistoryState {
  /** Oldest first. */
  samples: HistorySample[];
  /** Where the motor came to rest, newest first, each position once. */
  stops: HistorySample[];
  /** Ignores a sample less than a minute after the last one. */
  recordPeriodicSample(sample: HistorySample): void;
  recordStop(sample: HistorySample): void;
  clearHistory(): void;
}

/** At the bound, every second sample is dropped, so the whole night stays on the chart. */
function appendSample(
  samples: HistorySample[],
  sample: HistorySample,
): HistorySample[] {
  const keptSamples =
    samples.length < MAX_SAMPLE_COUNT
      ? samples
      : samples.filter((_, index) => index % 2 === 0);
  return [...keptSamples, sample];
}

export function createHistoryStore(): StoreApi<HistoryState> {
  return createStore<HistoryState>((set, get) => ({
    samples: [],
    stops: [],
    recordPeriodicSample(sample) {
      const { samples } = get();
      const elapsedMs = sample.timeMs - (samples.at(-1)?.timeMs ?? -Infinity);
      if (elapsedMs >= SAMPLE_INTERVAL_MS) {
        set({ samples: appendSample(samples, sample) });
      }
    },
    recordStop(sample) {
      const { samples, stops } = get();
      const otherStops = stops.filter(
        ({ position }) => position !== sample.position,
      );
      set({
        samples: appendSample(samples, sample),
        stops: [sample, ...otherStops].slice(0, MAX_STOP_COUNT),
      });
    },
    clearHistory: () => set({ samples: [], stops: [] }),
  }));
}
