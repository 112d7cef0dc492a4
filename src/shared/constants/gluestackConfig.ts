import { createConfig } from '@gluestack-style/react';
import { PALETTES } from './theme';

const focusRing = {
  ':focusVisible': {
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: '$accentText',
  },
};

/** Colours and interaction states of gluestack's components. Sizes come from the scaled `Theme`. */
const components = {
  Button: {
    theme: {
      ...focusRing,
      ':active': { opacity: 0.7 },
      variants: {
        action: {
          primary: { backgroundColor: '$primary' },
          secondary: {
            backgroundColor: '$surface',
            borderColor: '$inputBorder',
            borderWidth: 1,
          },
          positive: { backgroundColor: '$success' },
          warning: { backgroundColor: '$warning' },
          negative: { backgroundColor: '$fault' },
          destructive: { borderColor: '$dangerText', borderWidth: 1 },
        },
      },
    },
  },
  Input: {
    theme: {
      backgroundColor: '$surface',
      borderColor: '$inputBorder',
      borderWidth: 1,
      ':focus': { borderColor: '$accentText' },
      ':invalid': { borderColor: '$dangerText' },
      ':disabled': { opacity: 0.45 },
    },
  },
  InputField: { theme: { color: '$text', _web: { outlineWidth: 0 } } },
  Progress: { theme: { backgroundColor: '$progressTrack' } },
  ProgressFilledTrack: { theme: { backgroundColor: '$accentText' } },
};

export const gluestackConfig = {
  ...createConfig({
    aliases: {},
    tokens: { colors: PALETTES.dark },
    themes: { light: { colors: { ...PALETTES.daylight } } },
  }),
  components,
};
