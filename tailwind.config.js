const palette = require('./src/shared/ui/palette.json');

const colors = Object.fromEntries(
  Object.keys(palette.light).map(token => [
    token,
    `rgb(var(--${token}) / <alpha-value>)`,
  ]),
);

function createVariables(scheme) {
  return Object.fromEntries(
    Object.entries(scheme).map(([token, channels]) => [`--${token}`, channels]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx', '!./src/**/tests/**'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: { extend: { colors } },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(palette.light),
        '.dark:root': createVariables(palette.dark),
      }),
  ],
};
