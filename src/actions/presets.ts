import { createNameAllocator, getNameKey } from '@/presets/presetNames';
import {
  createPreset,
  type InvalidField,
  MAX_PRESET_COUNT,
  parsePresetInput,
  type Preset,
} from '@/presets/presetSchema';

import { showToast } from './feedback';
import type { ActionDependencies } from './types';

export interface PresetDraft {
  /** Absent for a new preset. */
  id?: string;
  name: string;
  position: number | null;
  note: string;
  temperatureC?: number | null;
}

export type DraftProblem = InvalidField | 'duplicateName' | 'listFull';

export interface PresetActions {
  /** Returns a draft with an unused name, so that it can be saved without typing. */
  createDraft(): PresetDraft;
  createDraftAtPosition(): PresetDraft;
  /** Returns the reasons why nothing was saved; empty on success. */
  saveDraft(draft: PresetDraft): DraftProblem[];
  confirmDelete(preset: Preset): Promise<void>;
}

export function createPresetActions(
  dependencies: ActionDependencies,
): PresetActions {
  const { services, stores, t } = dependencies;

  function createDraft(): PresetDraft {
    const names = stores.presets.getValue().map(({ name }) => name);
    const name = createNameAllocator(names)(
      t('presets.suggestedName', { number: names.length + 1 }),
    );
    return { name, position: null, note: '' };
  }

  function createDraftAtPosition(): PresetDraft {
    const { position, temperatureC } = stores.status.getState();
    return { ...createDraft(), position, temperatureC };
  }

  function saveDraft(draft: PresetDraft): DraftProblem[] {
    const presets = stores.presets.getValue();
    const original = presets.find(({ id }) => id === draft.id);
    const otherPresets = presets.filter((preset) => preset !== original);
    const result = parsePresetInput({
      ...draft,
      createdAt: original?.createdAt,
      updatedAt: new Date().toISOString(),
    });

    if ('invalidFields' in result) return result.invalidFields;
    if (
      otherPresets.some(
        ({ name }) => getNameKey(name) === getNameKey(draft.name),
      )
    ) {
      return ['duplicateName'];
    }
    if (!original && presets.length >= MAX_PRESET_COUNT) return ['listFull'];

    const preset = createPreset(
      result.input,
      original?.id ?? services.createId(),
    );
    void stores.presets
      .setValue([...otherPresets, preset])
      .then((isWritten) => {
        if (isWritten) {
          showToast(dependencies, t('presets.saved', { name: preset.name }));
        }
      });
    return [];
  }

  async function confirmDelete(preset: Preset): Promise<void> {
    const isConfirmed = await stores.overlays.getState().requestConfirmation({
      title: t('presets.deleteTitle'),
      message: preset.name,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await stores.presets.setValue(
        stores.presets.getValue().filter(({ id }) => id !== preset.id),
      );
    }
  }

  return { createDraft, createDraftAtPosition, saveDraft, confirmDelete };
}
