import { amountToType, formatAmount, parseAmount, t } from '../../i18n/index.ts';
import { AmountField, AmountRow, Chips, Section } from '../../ui/index.ts';
import { useDashboard } from '../dashboard/index.ts';
import type { useCardForm } from './forms.ts';

const USUAL_AMOUNTS = [1_000_00n, 2_500_00n, 5_000_00n];

export function CardFields({ form }: { form: ReturnType<typeof useCardForm> }) {
  const balance = useDashboard().data?.balance;
  return (
    <Section padded note={t('topups.cardHint')}>
      <AmountField {...form.field('amount')} large label={t('topups.amount')} />
      <Chips
        wrap
        label={t('topups.usualAmounts')}
        options={USUAL_AMOUNTS.map((value) => ({ value, label: formatAmount(value) }))}
        value={parseAmount(form.values.amount) ?? 0n}
        onChange={(amount) => form.set('amount', amountToType(amount))}
      />
      {balance !== undefined && <AmountRow label={t('dashboard.balance')} value={balance} maskable />}
    </Section>
  );
}
