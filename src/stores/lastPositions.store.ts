import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type StorageOptions,
} from './persistedStore';

/** The last idle hardware position, keyed by the adapter's "vendorId:productId". */
const lastPositionsSchema = z.record(z.string(), z.int());

type LastPositions = z.infer<typeof lastPositionsSchema>;

export function createLastPositionsStore(
  options: StorageOptions,
): PersistedStore<LastPositions> {
  return createPersistedStore<LastPositions>({
    ...options,
    key: 'lastPositions',
    defaultValue: {},
    parseData: (data) => ({
      value: lastPositionsSchema.parse(data),
      isComplete: true,
    }),
    mergeChanges: (storedPositions, changedPositions) => ({
      ...storedPositions,
      ...changedPositions,
    }),
  });
}
