import { Text } from '@mantine/core';
import { LIVE, usePages } from '../../api/index.ts';
import { common, formatCount } from '../../i18n/index.ts';
import { type Column, momentColumn, PagedTable, TextLink, TwoLines } from '../../ui/index.ts';
import { hasCounts, OUTCOMES, type Outcome, type Run, RunStatus } from './status.tsx';
import { t } from './words.ts';

const countColumn = (outcome: Outcome): Column<Run> => ({
  header: t(outcome),
  kind: 'figure',
  cell: (run) => (hasCounts(run) && run[outcome] > 0 ? formatCount(run[outcome]) : <Text c="dimmed">—</Text>),
});

const COLUMNS: Column<Run>[] = [
  {
    header: t('source'),
    cell: ({ id, filename, feedId, full }) => (
      <TwoLines below={`${t(feedId ? 'feed' : 'file')} · ${t(full ? 'full' : 'partial')}`}>
        <TextLink to={`/imports/${id}`}>{filename}</TextLink>
      </TwoLines>
    ),
  },
  momentColumn(({ createdAt }) => createdAt),
  {
    header: common('status'),
    cell: ({ status, heldFor }) => (
      <TwoLines below={status === 'held' && t(heldFor ?? 'unchecked')}>
        <RunStatus status={status} />
      </TwoLines>
    ),
  },
  ...OUTCOMES.map(countColumn),
];

export function RunTable({ show, limit }: { show: 'all' | 'held'; limit?: number }) {
  const runs = usePages('GET /admin/imports', { query: { show } }, LIVE);
  return <PagedTable query={runs} columns={COLUMNS} limit={limit} empty={t(show === 'held' ? 'noneHeld' : 'none')} />;
}
