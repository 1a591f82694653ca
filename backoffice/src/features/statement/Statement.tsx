import { Group, Text, TextInput } from '@mantine/core';
import { isDay, monthOf, today, toMinor } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import { useState } from 'react';
import { api, usePages } from '../../api/index.ts';
import { common, defineWords, formatAmount, locale } from '../../i18n/index.ts';
import { ActionButton, type Column, Figures, momentColumn, PagedTable, saveFile, TextLink } from '../../ui/index.ts';

const t = defineWords({
  from: ['From', 'Başlangıç'],
  to: ['To', 'Bitiş'],
  csv: ['Download CSV', 'CSV indir'],
  entry: ['Entry', 'Hareket'],
  ref: ['Reference', 'Açıklama'],
  balance: ['Balance', 'Bakiye'],
  opening: ['Opening', 'Devir'],
  credits: ['In', 'Giren'],
  debits: ['Out', 'Çıkan'],
  closing: ['Closing', 'Kapanış'],
  topup: ['Top-up', 'Bakiye yükleme'],
  order_debit: ['Order', 'Sipariş'],
  refund: ['Refund', 'Geri ödeme'],
  adjustment: ['Adjustment', 'Düzeltme'],
  none: ['No entries on these days.', 'Bu tarihlerde hareket yok.'],
});

const COLUMNS: Column<ItemOf<'GET /admin/users/{id}/statement'>>[] = [
  momentColumn((entry) => entry.at),
  { header: t('entry'), cell: (entry) => t(entry.type) },
  {
    header: t('ref'),
    cell: ({ orderId, ref }) => (orderId ? <TextLink to={`/orders/${orderId}`}>{ref}</TextLink> : ref),
  },
  {
    header: common('amount'),
    kind: 'figure',
    cell(entry) {
      const change = toMinor(entry.credit) - toMinor(entry.debit);
      return <Text c={change > 0n ? 'positive' : undefined}>{formatAmount(change, { signed: true })}</Text>;
    },
  },
  { header: t('balance'), kind: 'figure', cell: (entry) => formatAmount(entry.balanceAfter) },
];

export function Statement({ id, username }: { id: string; username: string }) {
  const [period, setPeriod] = useState({ from: monthOf(today()).from, to: today() });
  const statement = usePages('GET /admin/users/{id}/statement', { params: { id }, query: period });
  const totals = statement.data?.first;
  async function download() {
    const csv = await api('GET /admin/users/{id}/statement.csv', { params: { id }, query: { ...period, locale } });
    saveFile(csv, `${username}_${period.from}_${period.to}.csv`);
  }
  return (
    <>
      <Group p="md" align="end" justify="space-between">
        <Group gap="xs" align="end">
          {(['from', 'to'] as const).map((end) => (
            <TextInput
              key={end}
              type="date"
              label={t(end)}
              defaultValue={period[end]}
              onChange={({ currentTarget: { value } }) => isDay(value) && setPeriod({ ...period, [end]: value })}
            />
          ))}
          <ActionButton act={download}>{t('csv')}</ActionButton>
        </Group>
        {totals && (
          <Figures
            figures={(['opening', 'credits', 'debits', 'closing'] as const).map((part) => [
              t(part),
              formatAmount(totals[part]),
            ])}
          />
        )}
      </Group>
      <PagedTable query={statement} columns={COLUMNS} empty={t('none')} />
    </>
  );
}
