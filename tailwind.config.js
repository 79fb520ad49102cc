const path = require('node:path');

const { PALETTES } = require('./src/theme/palettes.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{src,dev}/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeRoot sets one variable for each palette token.
    colors: Object.fromEntries(
      Object.keys(PALETTES.dark).map((token) => [token, `var(--${token})`]),
    ),
    extend: {
      borderRadius: { control: '10px', card: '12px', sheet: '22px' },
      maxWidth: { content: '640px', wide: '1040px' },
    },
  },
};
