import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TrafficRecord } from '@/focuser/types';

const MAX_LOG_ENTRY_COUNT = 1000;

export interface LogEntry extends TrafficRecord {
  id: number;
  timeMs: number;
}

export interface SerialLogState {
  /** Newest first. */
  entries: LogEntry[];
  logTraffic(record: TrafficRecord): void;
  logEvent(text: string): void;
  clearLog(): void;
}

export function createSerialLogStore(): StoreApi<SerialLogState> {
  let lastId = 0;
  return createStore<SerialLogState>((set, get) => ({
    entries: [],
    logTraffic(record) {
      lastId += 1;
      const entry = { ...record, id: lastId, timeMs: Date.now() };
      set({
        entries: [entry].concat(
          get().entries.slice(0, MAX_LOG_ENTRY_COUNT - 1),
        ),
      });
    },
    logEvent: (text) =>
      get().logTraffic({ kind: 'event', text, isPoll: false }),
    clearLog: () => set({ entries: [] }),
  }));
}
