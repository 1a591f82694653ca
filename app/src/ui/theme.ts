import { type ImageStyle, StyleSheet, type TextStyle, useColorScheme, type ViewStyle } from 'react-native';

const light = {
  ground: '#F6F3F5',
  surface: '#FFFFFF',
  wash: '#EFE9EE',
  line: '#E4DCE3',
  ink: '#241826',
  muted: '#675A6A',
  idle: '#9A8F9D',
  header: '#3A1740',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#D9C3DC',
  headerWash: '#FFFFFF24',
  accent: '#7A2A7F',
  onAccent: '#FFFFFF',
  accentTint: '#F3E4F4',
  positive: '#16683F',
  positiveTint: '#E0F2E7',
  warning: '#835000',
  warningTint: '#FBEED5',
  negative: '#B0232D',
  negativeTint: '#FBE5E6',
  info: '#1F5694',
  infoTint: '#E2EDFA',
  scrim: '#15101699',
};

const dark: Colors = {
  ...light,
  ground: '#151016',
  surface: '#211A23',
  wash: '#2D2430',
  line: '#3A2F3D',
  ink: '#F4EEF4',
  muted: '#B4A6B7',
  idle: '#75677A',
  header: '#2F1534',
  accent: '#DDA6E2',
  onAccent: '#2A0F2E',
  accentTint: '#3D2442',
  positive: '#7AD6A2',
  positiveTint: '#173325',
  warning: '#F0C070',
  warningTint: '#3A2B10',
  negative: '#FF9A9F',
  negativeTint: '#421C20',
  info: '#9CC5F5',
  infoTint: '#1A2C42',
  scrim: '#000000B3',
};

type Colors = typeof light;
export type ColorName = keyof Colors;

/** Each meaning has a strong colour and a tint to put behind it. */
export const TONES = {
  neutral: { strong: 'muted', tint: 'wash' },
  accent: { strong: 'accent', tint: 'accentTint' },
  positive: { strong: 'positive', tint: 'positiveTint' },
  warning: { strong: 'warning', tint: 'warningTint' },
  negative: { strong: 'negative', tint: 'negativeTint' },
  info: { strong: 'info', tint: 'infoTint' },
} as const satisfies Record<string, { strong: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, section: 24 } as const;
export const radius = { picture: 12, field: 12, sheet: 16, page: 24, pill: 999 } as const;
export const size = { target: 44, button: 52, icon: 22, column: 480 } as const;
export const FONTS = { regular: 'SourceSans3_400Regular', strong: 'SourceSans3_600SemiBold' } as const;

export const TYPE = {
  display: { fontSize: 36, lineHeight: 42 },
  title: { fontSize: 26, lineHeight: 32 },
  heading: { fontSize: 19, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 18 },
} as const;

/** What is already large grows less with the phone's text size, as the system's own titles do. */
export const TEXT_SCALE_LIMITS = { display: 1.2, title: 1.25, heading: 1.5, body: 2, caption: 2 } as const;

export const useIsDark = (): boolean => useColorScheme() === 'dark';

export const useColors = (): Colors => (useIsDark() ? dark : light);

/** Builds a style sheet once for each colour scheme, and returns the hook that picks one. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return useIsDark() ? sheets.dark : sheets.light;
  };
}
