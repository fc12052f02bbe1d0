import type { TextStyle } from 'react-native';

export const colors = {
  screenBackground: '#161826',
  cardBackground: '#232532',
  insetBackground: '#1c1e2c',
  brandBackground: '#2b2741',
  cardBorder: '#3f424d',
  progressTrack: '#3f424d',
  controlBorder: '#ffffff2b',
  divider: '#ffffff1a',
  backdrop: '#000000b3',
  textPrimary: '#e9e9ed',
  textSecondary: '#a1a5b8',
  textPlaceholder: '#888ca0',
  textOnBrand: '#161826',
  brand: '#9f93e4',
  brandText: '#d2cefd',
  brandMuted: '#5d5294',
  statusOk: '#7cbf8e',
  statusDue: '#d8a657',
  statusCritical: '#e8877d',
  white: '#ffffff',
  // Strava's orange, darkened until white text reaches a contrast of 4.5.
  strava: '#cf4300',
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'brand' | 'ok' | 'due' | 'critical';

export const toneColors = {
  neutral: 'textSecondary',
  brand: 'brand',
  ok: 'statusOk',
  due: 'statusDue',
  critical: 'statusCritical',
} as const satisfies Record<Tone, ColorName>;

/** The tone's colour at 13% opacity. */
export function getToneBackground(tone: Tone): string {
  return `${colors[toneColors[tone]]}21`;
}

/** The tone's colour at 45% opacity. */
export function getToneBorder(tone: Tone): string {
  return `${colors[toneColors[tone]]}73`;
}

export const spacing = { tiny: 4, small: 8, medium: 12, card: 15, page: 16, large: 24 } as const;

export const radii = { tag: 6, control: 8, card: 10, sheet: 18 } as const;

export const sizes = { control: 48, touchTarget: 44 } as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const glow = { borderColor: colors.brand, boxShadow: `0 0 14px ${colors.brand}47` } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const typography = {
  counter: {
    fontFamily: fonts.medium,
    fontSize: 40,
    lineHeight: 46,
    fontVariant: ['tabular-nums'],
  },
  headline: { fontFamily: fonts.medium, fontSize: 32, lineHeight: 39, letterSpacing: -0.6 },
  cardCounter: {
    fontFamily: fonts.medium,
    fontSize: 26,
    lineHeight: 32,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodySemibold: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  figure: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21, fontVariant: ['tabular-nums'] },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.regular,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
