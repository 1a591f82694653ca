import { withLatinDigits } from '@reseller/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps } from 'react';
import { t } from '../../i18n/index.ts';
import { IconButton, Stack, TextField } from '../../ui/index.ts';

type QuantityFieldProps = ComponentProps<typeof TextField> & { min: number; max: number };

/** Lines the buttons up with the field's box, under its label. */
const BESIDE_BOX = { paddingTop: 28 };

export function QuantityField({ min, max, ...field }: QuantityFieldProps) {
  const qty = Number.parseInt(withLatinDigits(field.value), 10) || 0;
  const change = (by: number) => field.onChange(String(Math.max(min, Math.min(max, qty + by))));
  return (
    <Stack row gap="sm" align="flex-start">
      <Stack grow>
        <TextField inputMode="numeric" selectTextOnFocus {...field} />
      </Stack>
      <Stack row gap="sm" style={BESIDE_BOX}>
        <IconButton selected icon={Minus} label={t('orders.fewer')} disabled={qty <= min} onPress={() => change(-1)} />
        <IconButton selected icon={Plus} label={t('orders.more')} disabled={qty >= max} onPress={() => change(1)} />
      </Stack>
    </Stack>
  );
}
