import { type Minor, toMinor } from '@reseller/core';
import { Text as NativeText } from 'react-native';
import { formatAmount, splitAmount, t } from '../i18n/index.ts';
import { preferences } from '../state/preferences.ts';
import { Text, type TextProps } from './Text.tsx';
import { type ColorName, TYPE } from './theme.ts';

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
  const text = formatAmount(amount, { plus: kind !== 'plain' });
  const { variant } = props;
  return (
    <Text {...props} color={color ?? colorOf(amount, kind)}>
      {variant === 'display' || variant === 'title' ? <LargeFigure text={text} variant={variant} /> : text}
    </Text>
  );
}

function LargeFigure({ text, variant }: { text: string; variant: keyof typeof TYPE }) {
  const { before, whole, after } = splitAmount(text);
  const small = { fontSize: Math.round(TYPE[variant].fontSize * 0.64) };
  return (
    <>
      <NativeText style={small}>{before}</NativeText>
      {whole}
      <NativeText style={small}>{after}</NativeText>
    </>
  );
}
