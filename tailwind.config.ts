import type {Config} from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';

import {DARK_COLORS, LIGHT_COLORS} from './src/constants/colors';
import {GUTTER} from './src/constants/layout';
import {FONT_FAMILIES, TEXT_SIZES} from './src/constants/typography';

const REM_SIZE = 16;

function mapValues<Input, Output>(
  record: Record<string, Input>,
  convert: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value, key)]),
  );
}

function createColorVariables(
  colors: Record<string, string>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]),
  );
}

export default {
  content: ['./App.tsx', './src/**/*.tsx', '!./src/**/*.test.tsx'],
  presets: [require('nativewind/preset')],
  // NativeWind's web runtime throws in 'media' mode. No `dark:` variant is used.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(LIGHT_COLORS, (_, name) => `var(--color-${name})`),
    },
    // Each weight is a family of its own, so `font-bold` must not also set a font weight.
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    // Only text is sized in rem, so a browser's root font size acts like a phone's font scale.
    fontSize: mapValues(
      TEXT_SIZES,
      ({fontSize, lineHeight}): [string, string] => [
        `${fontSize / REM_SIZE}rem`,
        `${lineHeight / REM_SIZE}rem`,
      ],
    ),
    spacing: {
      ...mapValues(defaultTheme.spacing, (value, step) =>
        step === 'px' ? value : `${Number(step) * 4}px`,
      ),
      gutter: `${GUTTER}px`,
      touch: '44px',
      button: '52px',
      row: '66px',
    },
    borderRadius: {
      sm: '4px',
      code: '8px',
      card: '12px',
      sheet: '20px',
      full: '9999px',
    },
  },
  plugins: [
    plugin(({addBase}) =>
      addBase({
        ':root': createColorVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(DARK_COLORS),
        },
      }),
    ),
  ],
} satisfies Config;
