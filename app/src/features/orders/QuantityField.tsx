import { withLatinDigits } from '@reseller/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps } from 'react';
import { t } from '../../i18n/index.ts';
import { IconButton, TextField } from '../../ui/index.ts';

type QuantityFieldProps = ComponentProps<typeof TextField> & { min: number; max: number };

export function QuantityField({ min, max, ...field }: QuantityFieldProps) {
  const qty = Number.parseInt(withLatinDigits(field.value), 10) || 0;
  const change = (by: number) => field.onChange(String(Math.max(min, Math.min(max, qty + by))));
  const buttons = (
    <>
      <IconButton
        color="accent"
        icon={Minus}
        label={t('orders.fewer')}
        disabled={qty <= min}
        onPress={() => change(-1)}
      />
      <IconButton color="accent" icon={Plus} label={t('orders.more')} disabled={qty >= max} onPress={() => change(1)} />
    </>
  );
  return <TextField inputMode="numeric" selectTextOnFocus buttons={buttons} {...field} />;
}
