import { escapeControlCharacters, formatTemperature } from './format';
import { maskEmoji } from './maskEmoji';

it.each([
  [-3.26, '−3.3 °C'],
  [-0.04, '0.0 °C'],
  [null, '—'],
])('formats the temperature %p as %s', (temperatureC, expectedText) => {
  expect(formatTemperature(temperatureC)).toBe(expectedText);
});

it('escapes control characters, high bytes and the backslash', () => {
  expect(escapeControlCharacters('F\r\n\x00\xff\\#')).toBe(
    'F\\r\\n\\x00\\xff\\\\#',
  );
});

it('masks colour emoji and leaves digits, symbols and Hangul', () => {
  expect(maskEmoji('🔭 ☀️ 3× #1 © 행성')).toBe('◇ ◇ 3× #1 © 행성');
});
