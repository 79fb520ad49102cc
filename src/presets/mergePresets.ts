import { createNameAllocator, getNameKey } from './presetNames';
import { createPreset, type Preset, type PresetInput } from './presetSchema';

export interface NameClash {
  existing: Preset;
  incoming: PresetInput;
}

/**
 * Pairs each existing preset with the first input of the same name. Later
 * inputs of that name are not clashes: they are always kept, under a suffix.
 */
export function findNameClashes(
  presets: Preset[],
  inputs: PresetInput[],
): NameClash[] {
  const unmatchedPresets = new Map(
    presets.map((preset) => [getNameKey(preset.name), preset]),
  );
  return inputs.flatMap((incoming) => {
    const key = getNameKey(incoming.name);
    const existing = unmatchedPresets.get(key);
    unmatchedPresets.delete(key);
    return existing ? [{ existing, incoming }] : [];
  });
}

/** Applies `replacements`, and adds every other input with a unique name and ID. */
export function mergePresets(
  presets: Preset[],
  inputs: PresetInput[],
  replacements: NameClash[],
  createId: () => string,
): Preset[] {
  const replacementsById = new Map(
    replacements.map(({ existing, incoming }) => [existing.id, incoming]),
  );
  const merged = presets.map((preset) => {
    const replacement = replacementsById.get(preset.id);
    return replacement ? createPreset(replacement, preset.id) : preset;
  });

  const appliedInputs = new Set(replacementsById.values());
  const usedIds = new Set(presets.map(({ id }) => id));
  const usedKeys = new Set(presets.map(({ name }) => getNameKey(name)));
  // Reserving the incoming names stops a suffix from taking the name of a later input.
  const allocateName = createNameAllocator(
    [...presets, ...inputs].map(({ name }) => name),
  );

  for (const input of inputs) {
    if (appliedInputs.has(input)) continue;
    const id = input.id && !usedIds.has(input.id) ? input.id : createId();
    const key = getNameKey(input.name);
    const name = usedKeys.has(key) ? allocateName(input.name) : input.name;
    usedIds.add(id);
    usedKeys.add(key);
    merged.push(createPreset({ ...input, name }, id));
  }
  return merged;
}
