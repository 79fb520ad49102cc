import {
  findNameClashes,
  mergePresets,
  type NameClash,
} from '@/presets/mergePresets';
import {
  type ImportErrorCode,
  MAX_FILE_BYTES,
  parsePresetFile,
} from '@/presets/presetFile';
import {
  MAX_PRESET_COUNT,
  type ParsedEntries,
  type SkippedEntry,
} from '@/presets/presetSchema';

import { confirmBrightScreen } from './feedback';
import type { ActionDependencies } from './types';

export type ImportResult =
  | { importedCount: number; skippedEntries: SkippedEntry[] }
  | { errorCode: ImportErrorCode | 'readFailed' | 'storageFailed' };

/** Resolves with the clashes to replace, or with null when the user cancels. */
type ResolveClashes = (clashes: NameClash[]) => Promise<NameClash[] | null>;

/** Applies a file whole or not at all. Resolves with null when the user cancels at any point. */
export type ImportPresets = (
  resolveClashes: ResolveClashes,
) => Promise<ImportResult | null>;

export function createPresetImport(
  dependencies: ActionDependencies,
): ImportPresets {
  const { services, stores } = dependencies;

  async function readPickedFile(): Promise<
    ParsedEntries | { errorCode: ImportErrorCode | 'readFailed' } | null
  > {
    try {
      const file = await services.files.pickFile();
      if (!file) return null;
      return file.size > MAX_FILE_BYTES
        ? { errorCode: 'tooLarge' }
        : parsePresetFile(await file.readBytes());
    } catch {
      return { errorCode: 'readFailed' };
    }
  }

  return async (resolveClashes) => {
    if (!(await confirmBrightScreen(dependencies, 'filePicker'))) return null;
    const parsed = await readPickedFile();
    if (parsed === null || 'errorCode' in parsed) return parsed;

    // Clashes can only be found against the stored list.
    await stores.presets.load();
    const { value: presets, problem } = stores.presets.getState();
    if (problem?.type === 'unreadable') return { errorCode: 'storageFailed' };

    const { inputs, skippedEntries } = parsed;
    const clashes = findNameClashes(presets, inputs);
    const isOverLimit = (replacedCount: number): boolean =>
      presets.length + inputs.length - replacedCount > MAX_PRESET_COUNT;
    if (isOverLimit(clashes.length)) return { errorCode: 'tooManyPresets' };

    const replacements =
      clashes.length > 0 ? await resolveClashes(clashes) : [];
    if (replacements === null) return null;
    if (isOverLimit(replacements.length)) {
      return { errorCode: 'tooManyPresets' };
    }

    if (
      await stores.presets.setValue(
        mergePresets(presets, inputs, replacements, services.createId),
      )
    ) {
      return { importedCount: inputs.length, skippedEntries };
    }
    await stores.presets.setValue(presets);
    return { errorCode: 'storageFailed' };
  };
}
