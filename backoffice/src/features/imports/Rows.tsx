import { Text } from '@mantine/core';
import type { ItemOf } from '@reseller/core/api';
import { usePages } from '../../api/index.ts';
import { common, formatAmount, formatCount } from '../../i18n/index.ts';
import { type Column, FilterChips, PagedTable, Sheet, TwoLines, useAddressValue } from '../../ui/index.ts';
import { OUTCOMES, type Outcome, type Run } from './status.tsx';
import { fieldName, reasonWords } from './terms.ts';
import { t } from './words.ts';

type Row = ItemOf<'GET /admin/imports/{id}/rows'>;

const AMOUNT_FIELDS = ['price', 'customerPrice', 'shippingCost'];

function Change({ field, old, new: next }: Row['changes'][number]) {
  const shown = (value: string) => (value && AMOUNT_FIELDS.includes(field) ? formatAmount(value) : value || '—');
  return (
    <Text lineClamp={2} style={{ overflowWrap: 'anywhere' }}>
      <Text span c="dimmed">
        {fieldName(field)}:
      </Text>{' '}
      {shown(old)} → <b>{shown(next)}</b>
    </Text>
  );
}

const line: Column<Row> = { header: t('line'), kind: 'figure', width: 70, cell: (row) => row.line };
const item: Column<Row> = {
  header: common('product'),
  cell: ({ name, sku }) => <TwoLines below={name && sku}>{name || sku || '—'}</TwoLines>,
};
const changes: Column<Row> = {
  header: t('changes'),
  cell: (row) => row.changes.map((change) => <Change key={change.field} {...change} />),
};

const COLUMNS: Record<Outcome, Column<Row>[]> = {
  added: [
    line,
    item,
    { header: fieldName('price'), kind: 'figure', cell: ({ price }) => (price ? formatAmount(price) : '—') },
    { header: fieldName('stock'), kind: 'figure', cell: ({ stock }) => formatCount(stock ?? 0) },
  ],
  changed: [line, item, changes],
  zeroed: [item, changes],
  skipped: [
    line,
    item,
    {
      header: common('reason'),
      cell: ({ reason, detail }) => (
        <TwoLines below={<span lang="en">{detail}</span>}>{reason && reasonWords(reason)}</TwoLines>
      ),
    },
  ],
};

/** A held run opens on what it was held for, and any other on the first list that has rows. */
function firstOutcome(run: Run): Outcome {
  if (run.heldFor) return run.heldFor === 'zeroes' && run.zeroed > 0 ? 'zeroed' : 'changed';
  return OUTCOMES.find((outcome) => run[outcome] > 0) ?? 'added';
}

export function Rows({ run }: { run: Run }) {
  const [chosen, choose] = useAddressValue('show');
  const outcome = OUTCOMES.find((known) => known === chosen) ?? firstOutcome(run);
  const rows = usePages('GET /admin/imports/{id}/rows', { params: { id: run.id }, query: { outcome } });
  const choices = OUTCOMES.map((value) => ({ value, label: `${t(value)}: ${formatCount(run[value])}` }));
  return (
    <>
      <FilterChips value={outcome} onChange={choose} choices={choices} />
      <Sheet flush>
        <PagedTable query={rows} columns={COLUMNS[outcome]} empty={t(run[outcome] > 0 ? 'rowsGone' : 'noRows')} />
      </Sheet>
    </>
  );
}
