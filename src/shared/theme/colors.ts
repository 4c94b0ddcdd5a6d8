export type Tone = 'accent' | 'error' | 'warning' | 'success' | 'review' | 'neutral';

const lightColors = {
  page: '#F7F6FB',
  card: '#FFFFFF',
  field: '#F1F0F9',
  track: '#E8E7F2',
  divider: '#F1F0F9',
  thumb: '#FFFFFF',
  outline: '#8684A8',
  backdrop: 'rgba(16, 14, 38, 0.5)',
  shadow: 'rgba(55, 27, 153, 0.2)',
  glass: 'rgba(29, 26, 73, 0.5)',
  glassDivider: 'rgba(255, 255, 255, 0.3)',
  /** A solid accent that carries `onFill` text. */
  accentFill: '#1273C9',
  errorFill: '#D00909',
  successFill: '#4A7400',
  /** For bars only: it does not carry text. */
  warningFill: '#E67300',
  chartBar: '#B7D9F8',
  chartSeries: ['#238EEB', '#8C5CDA', '#00BE9E', '#FFB566'],
  glow: '#FAC0FF',
  paper: '#FFFFFF',

  text: '#1D1A49',
  onFill: '#FFFFFF',
  accent: '#1068B5',
  error: '#C70909',
  warning: '#9C4E00',
  success: '#467000',
  review: '#6B35C7',
  neutral: '#67648E',

  /** Each tint carries text of its own tone at a contrast of 4.5:1 or more. */
  tints: {
    accent: '#DEECFB',
    error: '#FBE6E6',
    warning: '#F8ECDF',
    success: '#EBF1E2',
    review: '#F0E9FA',
    neutral: '#EFEEF6',
  } satisfies Record<Tone, string>,

  gradients: {
    header: ['#7A3FD8', '#2470D0', '#A98BF2'],
    button: ['#8C5CDA', '#2079C7', '#8C5CDA'],
    progress: ['#8C5CDA', '#238EEB'],
  },

  drugTiles: [
    { fill: '#4638FF', text: '#3A2DE0' },
    { fill: '#00BE9E', text: '#006B59' },
    { fill: '#FF8000', text: '#964C00' },
    { fill: '#238EEB', text: '#0F60A6' },
    { fill: '#D848CE', text: '#9F1896' },
    { fill: '#74B700', text: '#456C00' },
    { fill: '#F52121', text: '#B00808' },
    { fill: '#FFCC00', text: '#855A00' },
  ],
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...lightColors,
  page: '#100E26',
  card: '#1C1A3A',
  field: '#28254B',
  track: '#322F58',
  divider: '#28254B',
  thumb: '#14122E',
  outline: '#8582B0',
  backdrop: 'rgba(4, 3, 14, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.45)',
  chartBar: '#31518A',
  glow: '#9A6BD8',
  paper: '#DAD8F2',

  text: '#F3F2FC',
  accent: '#74BBFF',
  error: '#FF8F8F',
  warning: '#FFB566',
  success: '#A5DB57',
  review: '#C5A6FF',
  neutral: '#ABA8CE',

  tints: {
    accent: '#22365E',
    error: '#412740',
    warning: '#3E3040',
    success: '#2B383C',
    review: '#342D5C',
    neutral: '#2E2B52',
  },

  gradients: { ...lightColors.gradients, header: ['#45208C', '#174F8F', '#54409C'] },

  drugTiles: [
    { fill: '#6458FF', text: '#C9C4FF' },
    { fill: '#00BE9E', text: '#7DF2DC' },
    { fill: '#FF8000', text: '#FFCB96' },
    { fill: '#238EEB', text: '#A6D4FF' },
    { fill: '#D848CE', text: '#F9B8F4' },
    { fill: '#74B700', text: '#C5EE82' },
    { fill: '#F52121', text: '#FFB3B3' },
    { fill: '#FFCC00', text: '#FFE98F' },
  ],
};

export const colorsByScheme = { light: lightColors, dark: darkColors };
