import { PLATFORM_NAMES } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import { api, LIVE, usePages } from '../../api/index.ts';
import { common } from '../../i18n/index.ts';
import { ActionButton, type Column, IN_ROW, momentColumn, PagedTable, TwoLines } from '../../ui/index.ts';
import { t } from './words.ts';

const COLUMNS: Column<ItemOf<'GET /admin/unreadable-orders'>>[] = [
  {
    header: common('platform'),
    cell: (order) => <TwoLines below={order.platformNumber}>{PLATFORM_NAMES[order.platform]}</TwoLines>,
  },
  { header: common('member'), cell: (order) => order.username },
  { header: t('problem'), cell: (order) => order.problem },
  momentColumn((order) => order.at),
  {
    cell: ({ id }) => (
      <ActionButton {...IN_ROW} act={() => api('DELETE /admin/unreadable-orders/{id}', { params: { id } })}>
        {t('dismiss')}
      </ActionButton>
    ),
  },
];

export function UnreadableOrderTable({ limit }: { limit?: number }) {
  const orders = usePages('GET /admin/unreadable-orders', {}, LIVE);
  return <PagedTable query={orders} columns={COLUMNS} limit={limit} empty={t('none')} />;
}
