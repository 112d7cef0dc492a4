import { PALETTES } from './theme';

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_TOKENS = [
  'text',
  'secondaryText',
  'accentText',
  'successText',
  'warningText',
  'dangerText',
];
const TOKEN_PAIRS = [
  ...['background', 'surface', 'card'].flatMap(background =>
    TEXT_TOKENS.map(foreground => [foreground, background]),
  ),
  ['onPrimary', 'primary'],
  ['onStatus', 'success'],
  ['onStatus', 'warning'],
  ['onFault', 'fault'],
];

test.each(Object.entries(PALETTES))(
  'text in the %s theme has a contrast of at least 4.5',
  (_name, colors) => {
    const failingPairs = TOKEN_PAIRS.filter(pair => {
      const [low, high] = pair
        .map(token => computeLuminance(colors[token]) + 0.05)
        .sort((a, b) => a - b);
      return high / low < 4.5;
    });
    expect(failingPairs).toEqual([]);
  },
);
