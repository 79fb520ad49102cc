import { en } from './en';
import { ko } from './ko';

function flattenStrings(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) =>
    flattenStrings(child, `${path}.${key}`),
  );
}

function getPlaceholders(translations) {
  return flattenStrings(translations).map(([path, text]) => [
    path,
    (text.match(/{{\w+}}/g) ?? []).sort(),
  ]);
}

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholders(ko)).toEqual(getPlaceholders(en));
});

it('puts no Korean particle whose form varies after an inserted value', () => {
  expect(
    flattenStrings(ko).filter(([, text]) =>
      /}}[’”]?(을|를|으로|로|이|가|은|는|와|과)/.test(text),
    ),
  ).toEqual([]);
});
