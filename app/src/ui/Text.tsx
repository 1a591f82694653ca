import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { fontFamily, TEXT_ALIGN } from '../device/typography';
import { type ColorName, FONTS, TYPE, useColors } from './theme.ts';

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
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.5 : 2}
      {...props}
      style={[
        variants[variant],
        strong || isLarge ? fonts.strong : fonts.regular,
        { color: colors[color], textAlign: TEXT_ALIGN[align] },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(TYPE);

export const fonts = StyleSheet.create({
  regular: { fontFamily: fontFamily(FONTS.regular), fontVariant: ['tabular-nums'] },
  strong: { fontFamily: fontFamily(FONTS.strong), fontVariant: ['tabular-nums'] },
});
