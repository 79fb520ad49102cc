import { z } from 'zod';

import {
  BAUD_RATES,
  DATA_BITS,
  DEFAULT_SERIAL_SETTINGS,
  FLOW_CONTROLS,
  PARITIES,
  type SerialSettings,
  STOP_BITS,
  TIMEOUT_RANGE_MS,
} from '@/focuser/serialSettings';

import type { StorageOptions } from './persistedStore';
import { createRecordStore, type RecordStore } from './recordStore';

export function createSerialSettingsStore(
  options: StorageOptions,
): RecordStore<SerialSettings> {
  return createRecordStore<SerialSettings>({
    ...options,
    key: 'serialSettings',
    defaultValue: DEFAULT_SERIAL_SETTINGS,
    fieldSchemas: {
      baudRate: z.literal(BAUD_RATES),
      dataBits: z.literal(DATA_BITS),
      stopBits: z.literal(STOP_BITS),
      parity: z.enum(PARITIES),
      flowControl: z.enum(FLOW_CONTROLS),
      timeoutMs: z.int().min(TIMEOUT_RANGE_MS.min).max(TIMEOUT_RANGE_MS.max),
    },
  });
}
