export type ColorScheme = 'light' | 'dark';

export type Tone =
  'accent' | 'success' | 'info' | 'warning' | 'danger' | 'neutral';

export interface ToneColors {
  foreground: string;
  background: string;
}

const SHARED_COLORS = {
  switchThumb: '#ffffff',
  logoBackground: '#ed4b00',
  logoForeground: '#ffffff',
  // Many scanners cannot read an inverted QR code, so both schemes share these.
  qrCodeBackground: '#ffffff',
  qrCodeForeground: '#0c0d10',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0c0d10',
  surface: '#131418',
  surfaceRaised: '#1a1c21',
  surfacePressed: '#23262d',
  border: '#2d3037',
  borderInput: '#64748b',
  textPrimary: '#f1f5f9',
  textSecondary: '#94a3b8',
  accent: '#ed4b00',
  onAccent: '#0c0d10',
  accentText: '#ff5c0a',
  success: '#22c55e',
  warning: '#f59e0b',
  danger: '#f87171',
  onDanger: '#0c0d10',
  info: '#60a5fa',
  scrim: '#000000b3',
};

export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  ...SHARED_COLORS,
  background: '#f8f9fa',
  surface: '#ffffff',
  surfaceRaised: '#ffffff',
  surfacePressed: '#f6f8fa',
  border: '#e2e6eb',
  borderInput: '#64748b',
  textPrimary: '#0f172a',
  textSecondary: '#475569',
  accent: '#d43e00',
  onAccent: '#ffffff',
  accentText: '#c73800',
  success: '#047857',
  warning: '#b45309',
  danger: '#dc2626',
  onDanger: '#ffffff',
  info: '#0052cc',
  scrim: '#0f172a80',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** Colour pairs of badges, banners and icon tiles. */
  tones: Record<Tone, ToneColors>;
  /** CSS `box-shadow` values. */
  shadows: Record<'raised' | 'floating' | 'accentGlow', string>;
}

const TEN_PERCENT_ALPHA_HEX = '1a';

function createTintedTone(foreground: string): ToneColors {
  return { foreground, background: foreground + TEN_PERCENT_ALPHA_HEX };
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    tones: {
      accent: createTintedTone(DARK_COLORS.accentText),
      success: createTintedTone(DARK_COLORS.success),
      info: createTintedTone(DARK_COLORS.info),
      warning: createTintedTone(DARK_COLORS.warning),
      danger: createTintedTone(DARK_COLORS.danger),
      neutral: createTintedTone(DARK_COLORS.textSecondary),
    },
    shadows: {
      raised: '0 0 0 #00000000',
      floating: '0 8px 24px #00000099',
      accentGlow: '0 4px 24px #ed4b0066',
    },
  },
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    tones: {
      accent: { foreground: LIGHT_COLORS.accentText, background: '#fff0e8' },
      success: { foreground: '#065f46', background: '#d1fae5' },
      info: { foreground: '#1d4ed8', background: '#eff6ff' },
      warning: { foreground: '#92400e', background: '#fef3c7' },
      danger: { foreground: '#991b1b', background: '#fee2e2' },
      neutral: { foreground: '#475569', background: '#f1f5f9' },
    },
    shadows: {
      raised: '0 1px 3px #0f172a0f',
      floating: '0 8px 24px #0f172a29',
      accentGlow: '0 6px 20px #d43e0052',
    },
  },
};
