import { MAX_NAME_LENGTH, type Preset } from './presetSchema';

const collator = new Intl.Collator(undefined, { numeric: true });

/** Two names with the same key count as the same name. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Sorts "9 mm" before "24 mm". */
export function sortPresets(presets: Preset[]): Preset[] {
  return [...presets].sort((left, right) =>
    collator.compare(left.name, right.name),
  );
}

export function filterPresets(presets: Preset[], searchText: string): Preset[] {
  const key = getNameKey(searchText);
  return presets.filter(({ name, note }) =>
    getNameKey(`${name}\n${note}`).includes(key),
  );
}

function appendSuffix(baseName: string, number: number): string {
  const suffix = ` (${number})`;
  return (
    [...baseName]
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd() + suffix
  );
}

/**
 * Returns a function that turns a name into one that is not in `usedNames` and
 * that it has not returned before, by appending " (2)", " (3)" and so on.
 */
export function createNameAllocator(
  usedNames: string[],
): (name: string) => string {
  const usedKeys = new Set(usedNames.map(getNameKey));
  // Resuming from the last number keeps many copies of one name linear.
  const lastNumbers = new Map<string, number>();

  return (name) => {
    const baseName = name.replace(/ \(\d{1,3}\)$/, '');
    let number = lastNumbers.get(baseName) ?? 1;
    let uniqueName = name;
    while (usedKeys.has(getNameKey(uniqueName))) {
      number += 1;
      uniqueName = appendSuffix(baseName, number);
    }
    lastNumbers.set(baseName, number);
    usedKeys.add(getNameKey(uniqueName));
    return uniqueName;
  };
}
