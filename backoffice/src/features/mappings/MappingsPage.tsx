import { Text } from '@mantine/core';
import { PLATFORM_NAMES } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import { useRead } from '../../api/index.ts';
import { common } from '../../i18n/index.ts';
import { type Column, DataTable, Loaded, Page, Pill, Sheet, TextLink } from '../../ui/index.ts';
import { Readiness } from './Readiness.tsx';
import { t } from './words.ts';

const COLUMNS: Column<ItemOf<'GET /admin/mappings'>>[] = [
  {
    header: common('platform'),
    cell: ({ platform }) => <TextLink to={`/mappings/${platform}`}>{PLATFORM_NAMES[platform]}</TextLink>,
  },
  { header: t('ready'), kind: 'short', cell: (row) => <Readiness {...row} /> },
  {
    header: t('needs'),
    cell: (row) =>
      [row.needsCategory && t('categories'), row.needsBrand && t('brands')].filter(Boolean).join(', ') || t('nothing'),
  },
  {
    header: common('status'),
    cell: (row) =>
      row.hasConnection || !(row.needsCategory || row.needsBrand) ? '—' : <Pill tone="muted">{t('noConnection')}</Pill>,
  },
];

export default function MappingsPage() {
  const query = useRead('GET /admin/mappings', {});
  return (
    <Page title={t('mappings')}>
      <Text c="dimmed">{t('hint')}</Text>
      <Sheet flush>
        <Loaded query={query}>{({ items }) => <DataTable rows={items} columns={COLUMNS} />}</Loaded>
      </Sheet>
    </Page>
  );
}
