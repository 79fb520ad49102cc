import { findNameClashes, mergePresets } from './mergePresets';
import { createPreset } from './presetSchema';

const ID = '00000000-0000-4000-8000-000000000001';

function mergeNames(existingNames, incomingNames) {
  const presets = existingNames.map((name, index) =>
    createPreset({ name, position: 0 }, `id-${index}`),
  );
  const inputs = incomingNames.map((name) => ({ name, position: 1 }));
  return mergePresets(presets, inputs, [], () => 'new-id')
    .slice(presets.length)
    .map(({ name }) => name);
}

it.each([
  [['A'], ['a'], ['a (2)']],
  [['A', 'A (2)'], ['A'], ['A (3)']],
  [['A', 'A (2)'], ['A (2)'], ['A (3)']],
  [[], ['A', 'A', 'A'], ['A', 'A (2)', 'A (3)']],
  [['A'], ['A', 'A (2)'], ['A (3)', 'A (2)']],
  [['🔭'.repeat(40)], ['🔭'.repeat(40)], [`${'🔭'.repeat(36)} (2)`]],
])(
  'beside %j, keeps %j as %j',
  (existingNames, incomingNames, expectedNames) => {
    expect(mergeNames(existingNames, incomingNames)).toEqual(expectedNames);
  },
);

it('regenerates an ID that is already used', () => {
  const presets = [createPreset({ name: 'A', position: 0 }, ID)];

  const merged = mergePresets(
    presets,
    [{ id: ID, name: 'B', position: 1 }],
    [],
    () => 'new-id',
  );

  expect(merged.map(({ id }) => id)).toEqual([ID, 'new-id']);
});

it('loses neither of two incoming presets that share the replaced name', () => {
  const presets = [createPreset({ name: 'A', position: 0 }, ID)];
  const inputs = [
    { name: 'A', position: 1 },
    { name: 'A', position: 2 },
  ];

  const merged = mergePresets(
    presets,
    inputs,
    findNameClashes(presets, inputs),
    () => 'new-id',
  );

  expect(merged).toMatchObject([
    { name: 'A', position: 1 },
    { name: 'A (2)', position: 2 },
  ]);
});
