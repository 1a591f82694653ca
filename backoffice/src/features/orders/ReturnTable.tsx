import { Checkbox, Group, TextInput } from '@mantine/core';
import type { ItemOf } from '@reseller/core/api';
import { api, LIVE, usePages } from '../../api/index.ts';
import { Form, OneTextForm, useWriteForm } from '../../forms/index.ts';
import { common, formatAmount } from '../../i18n/index.ts';
import {
  type Column,
  DialogButton,
  IN_ROW,
  memberColumn,
  momentColumn,
  PagedTable,
  Pill,
  TextLink,
  TwoLines,
} from '../../ui/index.ts';
import { t } from './words.ts';

type Return = ItemOf<'GET /admin/returns'>;

const TONES = { requested: 'warning', confirmed: 'positive', rejected: 'muted' } as const;

const goodsOf = ({ lines }: Return) => lines.map(({ qty, name, sku }) => `${qty} × ${name} (${sku})`).join(', ');

function ConfirmForm({ item }: { item: Return }) {
  const form = useWriteForm({
    initialValues: { restock: false, note: '' },
    toBody: (read, { restock }) => ({ restock, note: read.optional(read.text, 'note') }),
    send: (body) => api('POST /admin/returns/{id}/confirm', { params: { id: item.id }, body }),
    done: t('return_confirmed'),
  });
  return (
    <Form form={form} submitLabel={t('refundTo', { amount: formatAmount(item.refund), username: item.username })}>
      <TwoLines below={item.reason}>{goodsOf(item)}</TwoLines>
      <Checkbox label={t('restock')} data-autofocus {...form.getInputProps('restock', { type: 'checkbox' })} />
      <TextInput label={t('note')} description={t('shownToMember')} {...form.getInputProps('note')} />
    </Form>
  );
}

function Decision({ item }: { item: Return }) {
  if (item.status !== 'requested') return <Pill tone={TONES[item.status]}>{t(item.status)}</Pill>;
  const title = t('returnOf', { number: item.orderNumber });
  const reject = (note: string) => api('POST /admin/returns/{id}/reject', { params: { id: item.id }, body: { note } });
  return (
    <Group gap={6} justify="end" wrap="nowrap">
      <DialogButton {...IN_ROW} color="muted" label={t('reject')} title={title}>
        <OneTextForm
          field="note"
          label={common('reason')}
          hint={t('shownToMember')}
          send={reject}
          submitLabel={t('reject')}
          done={t('return_rejected')}
          danger
        />
      </DialogButton>
      <DialogButton {...IN_ROW} label={t('confirm')} title={title} width={520}>
        <ConfirmForm item={item} />
      </DialogButton>
    </Group>
  );
}

export const RETURN_COLUMNS: Column<Return>[] = [
  {
    header: t('goods'),
    cell: (item) => <TwoLines below={[item.reason, item.note].filter(Boolean).join(' · ')}>{goodsOf(item)}</TwoLines>,
  },
  momentColumn((item) => item.createdAt),
  { header: t('refund'), kind: 'figure', cell: (item) => formatAmount(item.refund) },
  { cell: (item) => <Decision item={item} /> },
];

const COLUMNS: Column<Return>[] = [
  { header: t('order'), cell: (item) => <TextLink to={`/orders/${item.orderId}`}>{item.orderNumber}</TextLink> },
  memberColumn,
  ...RETURN_COLUMNS,
];

export function ReturnTable({ status, limit }: { status?: Return['status']; limit?: number }) {
  const returns = usePages('GET /admin/returns', { query: { status } }, LIVE);
  return <PagedTable query={returns} columns={COLUMNS} limit={limit} empty={t('noReturns')} />;
}
