import { Text as NativeText, type TextProps as NativeTextProps, Platform, StyleSheet } from 'react-native';
import { fontFamily, TEXT_ALIGN } from '../device/typography';
import { enlarged } from './text-scale';
import { type ColorName, FONTS, TEXT_SCALE_LIMITS, TYPE, useColors } from './theme.ts';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  /** Semibold. Display, title and heading always are. */
  strong?: boolean;
  align?: 'start' | 'center' | 'end';
}

export function Text({ variant = 'body', color = 'ink', strong, align = 'start', style, ...props }: TextProps) {
  const colors = useColors();
  const isLarge = variant !== 'body' && variant !== 'caption';
  const limit = props.maxFontSizeMultiplier ?? TEXT_SCALE_LIMITS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      {...props}
      style={[
        bounded,
        variants[variant],
        enlarged(TYPE[variant], limit),
        strong || isLarge ? fonts.strong : fonts.regular,
        { color: colors[color], textAlign: TEXT_ALIGN[align] },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(TYPE);
// In a row, a browser would let a long word widen its text past the row's end.
const { bounded } = StyleSheet.create({ bounded: { maxWidth: '100%' } });

/** A browser must be told the weight, or scripts that our face lacks, such as Arabic, are never semibold. */
const STRONG_FALLBACK = Platform.select<object>({ web: { fontWeight: '600', fontSynthesis: 'none' } });

export const fonts = StyleSheet.create({
  regular: { fontFamily: fontFamily(FONTS.regular), fontVariant: ['tabular-nums'] },
  strong: { fontFamily: fontFamily(FONTS.strong), fontVariant: ['tabular-nums'], ...STRONG_FALLBACK },
});
