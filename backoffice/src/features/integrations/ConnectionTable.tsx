import { PLATFORM_NAMES } from '@reseller/core';
import type { ItemOf, QueryOf } from '@reseller/core/api';
import { LIVE, usePages } from '../../api/index.ts';
import { common } from '../../i18n/index.ts';
import { type Column, memberColumn, momentColumn, PagedTable, Pill } from '../../ui/index.ts';
import { t } from './words.ts';

const TONES = {
  none: 'muted',
  untested: 'warning',
  ok: 'positive',
  failed: 'negative',
  syncing: 'info',
  removing: 'muted',
} as const;

const COLUMNS: Column<ItemOf<'GET /admin/connections'>>[] = [
  memberColumn,
  { header: common('platform'), cell: ({ platform }) => PLATFORM_NAMES[platform] },
  { header: common('status'), cell: ({ status }) => <Pill tone={TONES[status]}>{t(status)}</Pill> },
  { header: t('lastError'), cell: ({ lastError }) => lastError ?? '—' },
  momentColumn(({ lastSyncAt }) => lastSyncAt, t('lastSync')),
];

export function ConnectionTable({ limit, ...query }: QueryOf<'GET /admin/connections'> & { limit?: number }) {
  const connections = usePages('GET /admin/connections', { query }, LIVE);
  return <PagedTable query={connections} columns={COLUMNS} limit={limit} empty={t('empty')} />;
}
