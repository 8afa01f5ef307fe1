const palette = require('./lib/theme/palette.json');

const variables = (colours) =>
  Object.fromEntries(
    Object.entries(colours).map(([name, hex]) => [`--${name}`, hex]),
  );

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./{app,components,lib/theme}/**/*.{ts,tsx}'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palette.light).map((name) => [name, `var(--${name})`]),
      ),
    },
    extend: {
      // A phone needs one family per weight, so weight is chosen by family.
      fontFamily: {
        body: 'Figtree400',
        strong: 'Figtree600',
        heavy: 'Figtree700',
      },
      screens: { wide: '900px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variables(palette.dark),
        },
      }),
  ],
};
