import { type CSSVariablesResolver, colorsTuple, createTheme, defaultVariantColorsResolver } from '@mantine/core';
import { common } from '../i18n/index.ts';

const LIGHT = {
  ground: '#F6F3F5',
  surface: '#FFFFFF',
  wash: '#EFE9EE',
  line: '#E4DCE3',
  ink: '#241826',
  header: '#3A1740',
  onTone: '#FFFFFF',
  tones: {
    accent: ['#7A2A7F', '#F3E4F4'],
    positive: ['#16683F', '#E0F2E7'],
    warning: ['#835000', '#FBEED5'],
    negative: ['#B0232D', '#FBE5E6'],
    info: ['#1F5694', '#E2EDFA'],
    muted: ['#675A6A', '#EFE9EE'],
  } satisfies Record<string, [strong: string, tint: string]>,
};

const DARK: typeof LIGHT = {
  ground: '#151016',
  surface: '#211A23',
  wash: '#2D2430',
  line: '#3A2F3D',
  ink: '#F4EEF4',
  header: '#2F1534',
  onTone: '#2A0F2E',
  tones: {
    accent: ['#DDA6E2', '#3D2442'],
    positive: ['#7AD6A2', '#173325'],
    warning: ['#F0C070', '#3A2B10'],
    negative: ['#FF9A9F', '#421C20'],
    info: ['#9CC5F5', '#1A2C42'],
    muted: ['#B4A6B7', '#2D2430'],
  },
};

export type Tone = keyof typeof LIGHT.tones;

const FONT = '"Source Sans 3", system-ui, sans-serif';
const hintBelow = { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } };

export const theme = createTheme({
  fontFamily: FONT,
  fontSizes: { xs: '0.8125rem', sm: '0.9375rem', md: '0.9375rem', lg: '1.125rem', xl: '1.375rem' },
  fontWeights: { regular: '400', medium: '600', bold: '600' },
  headings: {
    fontFamily: FONT,
    fontWeight: '600',
    sizes: { h1: { fontSize: '1.625rem' }, h2: { fontSize: '1.125rem' } },
  },
  primaryColor: 'accent',
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  colors: {
    ...Object.fromEntries(Object.entries(LIGHT.tones).map(([tone, [strong]]) => [tone, colorsTuple(strong)])),
    // Mantine draws its own borders, hovers and fields from these two scales.
    gray: [
      LIGHT.ground,
      LIGHT.wash,
      LIGHT.line,
      LIGHT.line,
      '#BDB0BE',
      '#8C7F8F',
      '#675A6A',
      '#514554',
      '#3A2F3D',
      LIGHT.ink,
    ],
    dark: [
      DARK.ink,
      '#D5CAD7',
      '#B4A6B7',
      '#8C7F8F',
      '#514554',
      DARK.line,
      DARK.wash,
      DARK.surface,
      DARK.ground,
      '#0E0A0F',
    ],
  },
  variantColorResolver: (input) => ({
    ...defaultVariantColorsResolver(input),
    ...(input.variant === 'filled' && { color: 'var(--on-tone)' }),
  }),
  components: {
    InputWrapper: hintBelow,
    Button: { defaultProps: { radius: 'xl' } },
    Checkbox: { defaultProps: { iconColor: 'var(--on-tone)', radius: 'sm' } },
    Radio: { defaultProps: { iconColor: 'var(--on-tone)' } },
    Badge: { defaultProps: { variant: 'light', tt: 'none', fz: 'xs', lts: 0, h: 22 } },
    Modal: { defaultProps: { radius: 'lg', padding: 'lg', closeButtonProps: { 'aria-label': common('close') } } },
    Notification: { defaultProps: { closeButtonProps: { 'aria-label': common('close') } } },
  },
});

function variablesOf({ tones, ...scheme }: typeof LIGHT) {
  const toneVariables = Object.entries(tones).flatMap(([tone, [strong, tint]]) =>
    Object.entries({
      text: strong,
      filled: strong,
      'filled-hover': `color-mix(in srgb, ${strong} 85%, ${scheme.ink})`,
      light: tint,
      'light-hover': `color-mix(in srgb, ${tint} 94%, ${strong})`,
      'light-color': strong,
    }).map(([role, value]) => [`--mantine-color-${tone}-${role}`, value]),
  );
  return {
    ...Object.fromEntries(toneVariables),
    '--ground': scheme.ground,
    '--wash': scheme.wash,
    '--line': scheme.line,
    '--header': scheme.header,
    '--on-tone': scheme.onTone,
    '--mantine-color-body': scheme.surface,
    '--mantine-color-text': scheme.ink,
    '--mantine-color-anchor': tones.accent[0],
    '--mantine-color-error': tones.negative[0],
    '--mantine-color-dimmed': tones.muted[0],
    '--mantine-color-placeholder': tones.muted[0],
  };
}

export const cssVariables: CSSVariablesResolver = () => ({
  variables: { '--on-header': '#FFFFFF', '--on-header-muted': '#D9C3DC' },
  light: variablesOf(LIGHT),
  dark: variablesOf(DARK),
});
