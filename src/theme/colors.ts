export const BRAND_COLOR = '#1F5FE0';

export const DARK_COLORS = {
  background: '#0A1421',
  surface: '#111F31',
  inset: '#182A40',
  border: '#253A53',
  text: '#F2F6FB',
  muted: '#9DB0C6',
  primary: '#2A66EE',
  onPrimary: '#FFFFFF',
  accent: '#6CB8FF',
  heroFill: '#0E2745',
  heroBorder: '#1D4471',
  recordingFill: '#0C2B26',
  recordingBorder: '#23654F',
  income: '#45D68A',
  expense: '#FF9098',
  warning: '#F5BE57',
  warningFill: '#2E2713',
  errorFill: '#30202B',
  chartBlue: '#6CB8FF',
  chartViolet: '#B9B0FF',
  chartTeal: '#5ADBD0',
  chartAmber: '#F5BE57',
  dayShift: '#FFCB5C',
  dayShiftFill: '#3D3013',
  nightShift: '#B9B0FF',
  nightShiftFill: '#2A2558',
  allShift: '#5ADBD0',
  allShiftFill: '#0F3B3D',
  offShift: '#9DB0C6',
  offShiftFill: '#141F2E',
  backdrop: '#000000A6',
  shadow: '#00000040',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  inset: '#EEF2F8',
  border: '#DDE4EE',
  text: '#16243A',
  muted: '#55667E',
  primary: BRAND_COLOR,
  onPrimary: '#FFFFFF',
  accent: '#1A56CF',
  heroFill: '#EAF2FF',
  heroBorder: '#C3D8F7',
  recordingFill: '#EAF9F0',
  recordingBorder: '#A9DDBE',
  income: '#12793F',
  expense: '#BE2434',
  warning: '#8F5A00',
  warningFill: '#FFF4D6',
  errorFill: '#FFF0F1',
  chartBlue: '#1F5FE0',
  chartViolet: '#A270F0',
  chartTeal: '#12A191',
  chartAmber: '#CC8200',
  dayShift: '#7A4E00',
  dayShiftFill: '#FFF0C7',
  nightShift: '#4B3BC0',
  nightShiftFill: '#E6E2FF',
  allShift: '#08665F',
  allShiftFill: '#CFF5F0',
  offShift: '#55667E',
  offShiftFill: '#E9EDF3',
  backdrop: '#0A142199',
  shadow: '#16243A33',
};

/** Exported documents are black and white, whatever the theme. */
export const PRINT_COLORS = {
  text: '#000000',
  muted: '#444444',
  rule: '#BBBBBB',
  paper: '#FFFFFF',
};

/** Returns the `#RRGGBB` colour `color` with an `opacity` between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
