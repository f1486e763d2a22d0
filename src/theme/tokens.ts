export type ColorScheme = 'dark' | 'light';

/** A status or data series. Each tone has a text colour in `colors` and a background in `tints`. */
export type Tone =
  'success' | 'warning' | 'critical' | 'info' | 'water' | 'temperature' | 'storage' | 'neutral';

const darkColors = {
  page: '#0A0E1A',
  card: '#111827',
  muted: '#171F2E',
  raised: '#1F2937',
  border: '#1F2937',
  track: '#273244',
  dam: '#374151',
  inputBorder: '#6B7280',
  backdrop: '#000000',
  primary: '#FAFAFA',
  secondary: '#9CA3AF',
  tertiary: '#8B95A5',
  brand: '#34D399',
  onBrand: '#0A0E1A',
  stop: '#B91C1C',
  onStop: '#FFFFFF',
  inverse: '#FAFAFA',
  onInverse: '#111827',
  thumb: '#FFFFFF',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#9CD9C0',
  onSummaryCritical: '#FCA5A5',
  onSummaryNeutral: '#B4BCC8',
  summaryAccent: '#34D399',
  success: '#34D399',
  warning: '#FBBF24',
  critical: '#F87171',
  info: '#60A5FA',
  water: '#22D3EE',
  temperature: '#FB923C',
  storage: '#C084FC',
  neutral: '#9CA3AF',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  muted: '#F4F5F7',
  raised: '#FFFFFF',
  border: '#E5E7EB',
  track: '#E5E7EB',
  dam: '#C5CAD3',
  inputBorder: '#6B7280',
  backdrop: '#000000',
  primary: '#111827',
  secondary: '#4B5563',
  tertiary: '#636B78',
  brand: '#10B981',
  onBrand: '#0A0E1A',
  stop: '#B91C1C',
  onStop: '#FFFFFF',
  inverse: '#111827',
  onInverse: '#FAFAFA',
  thumb: '#FFFFFF',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#D1FAE5',
  onSummaryCritical: '#FEE2E2',
  onSummaryNeutral: '#E5E7EB',
  summaryAccent: '#6EE7B7',
  success: '#047857',
  warning: '#92400E',
  critical: '#B91C1C',
  info: '#1D4ED8',
  water: '#0E7490',
  temperature: '#C2410C',
  storage: '#7E22CE',
  neutral: '#4B5563',
};

export type SummaryVariant = 'brand' | 'critical' | 'neutral';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** Opaque, so that a tone's contrast is the same on every surface. */
  tints: Record<Tone, string>;
  gradients: Record<SummaryVariant, readonly [string, string]>;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: {
    scheme: 'dark',
    colors: darkColors,
    tints: {
      success: '#163237',
      warning: '#322F27',
      critical: '#312431',
      info: '#1C2C45',
      water: '#133243',
      temperature: '#32292A',
      storage: '#2A2745',
      neutral: '#242B3A',
    },
    gradients: {
      brand: ['#0F3A30', '#041D17'],
      critical: ['#3F1517', '#1C0A0B'],
      neutral: ['#1F2937', '#111827'],
    },
  },
  light: {
    scheme: 'light',
    colors: lightColors,
    tints: {
      success: '#E2F6F0',
      warning: '#FAF0DE',
      critical: '#FBE7E7',
      info: '#E4EAFA',
      water: '#E2F3F6',
      temperature: '#FEEFE5',
      storage: '#F2E8FB',
      neutral: '#EEF0F3',
    },
    gradients: {
      brand: ['#047857', '#064E3B'],
      critical: ['#B91C1C', '#7F1D1D'],
      neutral: ['#4B5563', '#374151'],
    },
  },
};

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
  value: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  readout: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { icon: 12, tile: 16, card: 20, sheet: 28, full: 999 } as const;

/** `touchTarget` is Android's minimum, which also covers the 44 points of iOS. */
export const sizes = { gutter: 16, cardGap: 12, control: 52, touchTarget: 48 } as const;

export const motion = { normalMs: 220, slowMs: 320, pressedScale: 0.97 } as const;
