import { colorsByScheme } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const parseChannels = color => [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));

const blendChannels = (foreground, background, opacity) =>
  foreground.map((channel, index) => channel * opacity + background[index] * (1 - opacity));

const calculateLuminance = channels => {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (textColor, backgroundChannels) => {
  const luminances = [parseChannels(textColor), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const expectReadable = (textColor, backgrounds) => {
  const ratios = backgrounds.map(color => calculateContrast(textColor, parseChannels(color)));
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
};

// axe cannot measure text over gradients, so the tokens are checked directly.
describe.each(Object.entries(colorsByScheme))('%s theme', (_scheme, colors) => {
  it.each(Object.keys(colors.tints))('has 4.5:1 for %s text on surfaces and its tint', tone => {
    expectReadable(colors[tone], [colors.page, colors.card, colors.field, colors.tints[tone]]);
  });

  it('has 4.5:1 for onFill text on every fill and gradient stop that carries it', () => {
    expectReadable(colors.onFill, [
      colors.accentFill,
      colors.errorFill,
      colors.successFill,
      ...colors.gradients.button,
      ...colors.gradients.header.slice(0, 2),
    ]);
  });

  it.each(colors.drugTiles)(
    'has 4.5:1 for initials in the middle of a $fill tile',
    ({ fill, text }) => {
      const background = blendChannels(parseChannels(fill), parseChannels(colors.card), 0.25);
      expect(calculateContrast(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
