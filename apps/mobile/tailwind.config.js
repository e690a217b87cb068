/* global __dirname */
const path = require('node:path');

const palettes = require('./src/theme/palettes.json');

// ThemeScope sets one `--color-<name>` variable per token, so no class needs a `dark:` variant.
const themeColors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'App.tsx'), path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // Android cannot select a weight within a font loaded at run time, so each weight is a family.
    fontWeight: false,
    // These make each colour class declare a variable, and NativeWind remounts a view that gains one.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    colors: { ...themeColors, transparent: 'transparent', black: '#000000', white: '#FFFFFF' },
    fontFamily: {
      normal: 'Inter-Regular',
      medium: 'Inter-Medium',
      semibold: 'Inter-SemiBold',
      bold: 'Inter-Bold',
    },
    fontSize: {
      xs: ['12px', '17px'],
      sm: ['14px', '21px'],
      md: ['15px', '21px'],
      base: ['16px', '22px'],
      lg: ['18px', '24px'],
      xl: ['22px', '28px'],
      '2xl': ['24px', '30px'],
      '4xl': ['38px', '46px'],
    },
  },
};
