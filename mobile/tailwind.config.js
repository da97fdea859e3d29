const { kebabCase, mapKeys, mapValues } = require('es-toolkit');
const { palettes } = require('./src/theme/colors');

// ThemeScope gives these variables their values.
const variables = mapValues(palettes.light, (_, token) => `var(--${token})`);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  future: { hoverOnlyWhenSupported: true },
  // Otherwise a browser works out fifty unused variables for every element.
  experimental: { optimizeUniversalDefaults: true },
  corePlugins: {
    // Each weight of a bundled font is a family of its own.
    fontWeight: false,
    // React Native for Web resets its own elements, and more cheaply.
    preflight: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapKeys(variables, (_, token) => kebabCase(token)),
    },
    fontFamily: {
      regular: ['Inter_400Regular', 'sans-serif'],
      medium: ['Inter_500Medium', 'sans-serif'],
      semibold: ['Inter_600SemiBold', 'sans-serif'],
      bold: ['Inter_700Bold', 'sans-serif'],
    },
  },
};
