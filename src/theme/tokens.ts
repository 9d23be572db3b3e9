import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#FAF7F2',
  card: '#FFFFFF',
  inset: '#F3EDE4',
  /** The selected segment of a control that lies on `inset`. */
  raised: '#FFFFFF',
  divider: '#E6E0D6',
  text: '#26231F',
  muted: '#6B655C',
  /** Text and icons on a solid tone color. */
  onTone: '#FFFFFF',
  primary: '#C2412D',
  primaryTint: '#FDF0EC',
  ghost: '#25736A',
  ghostTint: '#E3F0ED',
  gold: '#85600A',
  goldTint: '#FBF0D2',
  success: '#27733F',
  successTint: '#E4F3E7',
  danger: '#A8122E',
  dangerTint: '#FBE7EA',
  water: '#1F5FA8',
  gridBackground: '#EFEBE0',
  gridLine: '#E0DACB',
  scrim: '#14120F8C',
  shadow: '#3C2D1414',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#151412',
  card: '#211F1C',
  inset: '#2C2925',
  raised: '#48433C',
  divider: '#38342F',
  text: '#F5F1EA',
  muted: '#ABA498',
  onTone: '#1A1210',
  primary: '#FF8A73',
  primaryTint: '#3A231E',
  ghost: '#6CC7B9',
  ghostTint: '#1B322F',
  gold: '#F0C65A',
  goldTint: '#382F16',
  success: '#74D191',
  successTint: '#1B3323',
  danger: '#FF8096',
  dangerTint: '#3B1C23',
  water: '#7DB7F5',
  gridBackground: '#191B19',
  gridLine: '#262925',
  scrim: '#000000A6',
  shadow: '#00000040',
};

/** The "New best!" card looks the same in both color schemes. */
export const CELEBRATION_COLORS = {
  gradient: ['#C2412D', '#A85A14'],
  trophy: '#FFE29A',
  text: '#FFFFFF',
} as const;

/** A color role that has a solid color for text and a tint for the surface behind it. */
export type Tone = 'primary' | 'ghost' | 'gold' | 'success' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { solid: ColorName; tint: ColorName }> = {
  primary: { solid: 'primary', tint: 'primaryTint' },
  ghost: { solid: 'ghost', tint: 'ghostTint' },
  gold: { solid: 'gold', tint: 'goldTint' },
  success: { solid: 'success', tint: 'successTint' },
  danger: { solid: 'danger', tint: 'dangerTint' },
  neutral: { solid: 'muted', tint: 'inset' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { inner: 12, control: 16, card: 20, sheet: 28, full: 999 } as const;

export const SIZE = { touchTarget: 44, button: 56 } as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  display: { ...TABULAR, fontFamily: FONTS.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  figure: { ...TABULAR, fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  section: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
