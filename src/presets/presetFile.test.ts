import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { encodePresetFile } from '../../test/presetFiles';
import { mergePresets } from './mergePresets';
import { parsePresetFile, serializePresetFile } from './presetFile';
import { getNameKey } from './presetNames';
import { MAX_PRESET_COUNT } from './presetSchema';

function parseEntries(presets) {
  return parsePresetFile(encodePresetFile(presets));
}

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'행성 촬영🔭🪐"\\\nA'),
);
const timestamp = fc
  .date({ min: new Date(0), max: new Date('2100'), noInvalidDate: true })
  .map((date) => date.toISOString());
const presetArbitrary = fc.record(
  {
    id: fc.uuid(),
    name: fc
      .string({ unit: character, maxLength: 40, size: 'max' })
      .map((name) => name.normalize('NFC').trim())
      .filter((name) => name !== '' && [...name].length <= 40),
    position: fc.integer({ min: 0, max: 10_000_000 }),
    note: fc.string({ unit: character, maxLength: 200, size: 'max' }),
    temperatureC: fc
      .integer({ min: -4000, max: 8000 })
      .map((hundredths) => hundredths / 100),
    createdAt: timestamp,
    updatedAt: timestamp,
  },
  {
    requiredKeys: ['id', 'name', 'position', 'note', 'createdAt', 'updatedAt'],
    noNullPrototype: true,
  },
);

it('preserves any valid list through export and import', () => {
  const listArbitrary = fc.uniqueArray(presetArbitrary, {
    comparator: (left, right) =>
      left.id === right.id || getNameKey(left.name) === getNameKey(right.name),
  });

  fc.assert(
    fc.property(listArbitrary, (presets) => {
      const { inputs } = parsePresetFile(
        Buffer.from(serializePresetFile(presets)),
      );
      expect(mergePresets([], inputs, [], randomUUID)).toEqual(presets);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('never throws on arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(parsePresetFile(bytes)).toHaveProperty('errorCode');
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('accounts for every entry of arbitrary JSON', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), (entries) => {
      const { inputs, skippedEntries } = parseEntries(entries);
      expect(inputs.length + skippedEntries.length).toBe(entries.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ['name', { name: '   ' }],
  ['name', { name: 'x'.repeat(41) }],
  ['position', { position: 1.5 }],
  ['position', { position: '12400' }],
  ['position', { position: 10_000_001 }],
  ['note', { note: 'x'.repeat(201) }],
  ['createdAt', { createdAt: 'yesterday' }],
  ['temperatureC', { temperatureC: 'cold' }],
])('skips a preset with an invalid %s: %j', (field, fields) => {
  const { skippedEntries } = parseEntries([
    { name: 'Camera A', position: 1, ...fields },
  ]);

  expect(skippedEntries).toMatchObject([{ index: 0, invalidFields: [field] }]);
});

it('accepts null for every optional field', () => {
  const nullFields = {
    id: null,
    note: null,
    temperatureC: null,
    createdAt: null,
    updatedAt: null,
  };

  expect(
    parseEntries([{ name: 'Camera A', position: 1, ...nullFields }])
      .skippedEntries,
  ).toEqual([]);
});

it('reads a timestamp with a space and a colonless offset', () => {
  const { inputs } = parseEntries([
    { name: 'Camera A', position: 1, createdAt: '2027-01-02 21:00:00+0900' },
  ]);

  expect(inputs[0].createdAt).toBe('2027-01-02T21:00:00+09:00');
});

it('trims a name and composes its Hangul', () => {
  expect(
    parseEntries([{ name: ' 행성 '.normalize('NFD'), position: 1 }]).inputs[0]
      .name,
  ).toBe('행성');
});

it('names UTF-16 as the cause, as Notepad can save it', () => {
  expect(parsePresetFile(Buffer.from('\uFEFF{}', 'utf16le'))).toEqual({
    errorCode: 'notUtf8',
  });
});

it('keeps the largest possible list under the 2 MB row size', () => {
  const input = {
    name: '\u0001'.repeat(40),
    position: 10_000_000,
    note: '\u0001'.repeat(200),
    temperatureC: -12.25,
  };
  const presets = mergePresets(
    [],
    Array(MAX_PRESET_COUNT).fill(input),
    [],
    randomUUID,
  );

  expect(Buffer.byteLength(JSON.stringify(presets))).toBeLessThan(2_000_000);
});
