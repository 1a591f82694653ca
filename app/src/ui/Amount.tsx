import { type Minor, toMinor } from '@reseller/core';
import { Text as NativeText } from 'react-native';
import { formatAmount, isRtl, splitAmount, t } from '../i18n/index.ts';
import { preferences } from '../state/preferences.ts';
import { Text, type TextProps } from './Text.tsx';
import { enlarged } from './text-scale';
import { type ColorName, TEXT_SCALE_LIMITS, TYPE } from './theme.ts';

interface AmountProps extends Omit<TextProps, 'children'> {
  /** Minor units, or the API's decimal text. */
  value: Minor | string;
  /** Both are green with a plus when positive. A negative `movement` is ink; a negative `profit` is red. */
  kind?: 'plain' | 'movement' | 'profit';
  /** Shown as dots while the member hides amounts. */
  maskable?: boolean;
}

function colorOf(amount: Minor, kind: AmountProps['kind']): ColorName {
  if (kind !== 'plain' && amount > 0n) return 'positive';
  return kind === 'profit' && amount < 0n ? 'negative' : 'ink';
}

/** Right-to-left languages write a plus or minus on the left of Latin digits too, which takes these invisible marks. */
const withSignOnLeft = (text: string) => (isRtl ? text.replace(/^([+−])\u200f?/, '\u200f\u200e$1') : text);

export function Amount({ value, kind = 'plain', maskable, color, ...props }: AmountProps) {
  const { hideAmounts } = preferences.use();
  if (maskable && hideAmounts) {
    return (
      <Text {...props} color={color} role="img" aria-label={t('common.amountHidden')}>
        ••••
      </Text>
    );
  }
  const amount = typeof value === 'string' ? toMinor(value) : value;
  const text = withSignOnLeft(formatAmount(amount, { plus: kind !== 'plain' }));
  const { variant } = props;
  return (
    <Text {...props} color={color ?? colorOf(amount, kind)}>
      {variant === 'display' || variant === 'title' ? <LargeFigure text={text} variant={variant} /> : text}
    </Text>
  );
}

function LargeFigure({ text, variant }: { text: string; variant: keyof typeof TYPE }) {
  const { before, whole, after } = splitAmount(text);
  const type = { fontSize: Math.round(TYPE[variant].fontSize * 0.64) };
  const small = [type, enlarged(type, TEXT_SCALE_LIMITS[variant])];
  return (
    <>
      <NativeText style={small}>{before}</NativeText>
      {whole}
      <NativeText style={small}>{after}</NativeText>
    </>
  );
}
