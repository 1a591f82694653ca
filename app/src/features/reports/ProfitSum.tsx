import { toMinor } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { t } from '../../i18n/index.ts';
import { AmountRow, Stack } from '../../ui/index.ts';

/** From revenue down to net profit, for one order or a whole period. */
export function ProfitSum({ totals }: { totals: ReplyOf<'GET /reports'>['totals'] }) {
  return (
    <Stack gap="sm">
      <AmountRow label={t('reports.revenue')} value={totals.revenue} />
      {(['cost', 'commission', 'shipping'] as const).map((part) => (
        <AmountRow key={part} label={t(`reports.${part}`)} value={-toMinor(totals[part])} />
      ))}
      <AmountRow label={t('reports.net')} value={totals.net} kind="profit" strong />
    </Stack>
  );
}
