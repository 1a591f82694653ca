import type { QueryOf } from '@reseller/core/api';
import { LIVE, usePages } from '../../api/index.ts';
import { common } from '../../i18n/index.ts';
import { PagedTable } from '../../ui/index.ts';
import { ORDER_COLUMNS, PACKING_COLUMNS, stoppedTone } from './columns.tsx';
import { t } from './words.ts';

export function OrderTable({ limit, ...query }: QueryOf<'GET /admin/orders'> & { limit?: number }) {
  const orders = usePages('GET /admin/orders', { query }, LIVE);
  const columns = query.show === 'to_pack' ? PACKING_COLUMNS : ORDER_COLUMNS;
  const empty = query.q || query.status || query.show ? common('noMatch') : t('none');
  return <PagedTable query={orders} columns={columns} toneOf={stoppedTone} limit={limit} empty={empty} />;
}
