import { z } from 'zod';

import { mergePresets } from '@/presets/mergePresets';
import { parsePresetEntries, type Preset } from '@/presets/presetSchema';

import {
  createPersistedStore,
  type PersistedStore,
  type StorageOptions,
} from './persistedStore';

export function createPresetsStore(
  options: StorageOptions,
  createId: () => string,
): PersistedStore<Preset[]> {
  return createPersistedStore<Preset[]>({
    ...options,
    key: 'presets',
    defaultValue: [],
    parseData(data) {
      const { inputs, skippedEntries } = parsePresetEntries(
        z.array(z.unknown()).parse(data),
      );
      return {
        value: mergePresets([], inputs, [], createId),
        isComplete: skippedEntries.length === 0,
      };
    },
    mergeChanges: (storedPresets, addedPresets) =>
      mergePresets(storedPresets, addedPresets, [], createId),
  });
}
