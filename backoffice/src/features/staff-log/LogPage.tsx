import { Text } from '@mantine/core';
import { ERROR_STATUSES, type ErrorCode } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import { usePages } from '../../api/index.ts';
import { common, errorWords, formatAmount } from '../../i18n/index.ts';
import { type Column, momentColumn, Page, PagedTable, Pill, Sheet, TextLink, TwoLines } from '../../ui/index.ts';
import { inWords, t } from './words.ts';

type Entry = ItemOf<'GET /admin/log'>;
type Input = Partial<Record<'params' | 'query' | 'body', Record<string, unknown>>>;

const PAGES: Record<string, string> = { users: 'members', orders: 'orders', products: 'products' };

/** Null for a long input, which the log cuts short. */
function parsed(input: string): Input | null {
  try {
    return JSON.parse(input);
  } catch {
    return null;
  }
}

function valueInWords(name: string, value: unknown): string {
  if (typeof value === 'boolean') return common(value ? 'yes' : 'no');
  if (Array.isArray(value)) return String(value.length);
  if (value === null) return '—';
  if (typeof value === 'object') return 'name' in value ? String(value.name) : JSON.stringify(value);
  if (/^amount$|Price$|Cost$|Fee$/.test(name)) return formatAmount(String(value));
  return name === 'status' || name === 'role' ? inWords(String(value)) : String(value);
}

function What({ action, input, subjects }: Entry) {
  const parts = parsed(input);
  const details = Object.entries({ ...parts?.params, ...parts?.query, ...parts?.body })
    .filter(([name]) => !/^id$|Id$/.test(name))
    .map(([name, value]) => `${inWords(name)}: ${valueInWords(name, value)}`);
  const page = PAGES[action.split('/')[2] ?? ''];
  const id = parts?.params?.id;
  const title = subjects.length > 0 ? `${inWords(action)}: ${subjects.join(', ')}` : inWords(action);
  return (
    <TwoLines
      below={
        <Text inherit lineClamp={3} style={{ overflowWrap: 'anywhere' }}>
          {parts ? details.join(' · ') : input}
        </Text>
      }
    >
      {page && id ? <TextLink to={`/${page}/${id}`}>{title}</TextLink> : title}
    </TwoLines>
  );
}

function Outcome({ outcome }: Entry) {
  if (outcome === 'ok') return <Pill tone="positive">{t('ok')}</Pill>;
  if (!outcome) return <Pill tone="warning">{t('unknown')}</Pill>;
  return (
    <TwoLines below={outcome in ERROR_STATUSES ? errorWords(outcome as ErrorCode) : outcome}>
      <Pill tone="negative">{t('refused')}</Pill>
    </TwoLines>
  );
}

const COLUMNS: Column<Entry>[] = [
  momentColumn(({ at }) => at),
  { header: t('who'), cell: ({ username }) => username },
  { header: t('what'), cell: (entry) => <What {...entry} /> },
  { header: t('outcome'), cell: (entry) => <Outcome {...entry} /> },
];

export default function LogPage() {
  const entries = usePages('GET /admin/log', {});
  return (
    <Page title={t('log')}>
      <Sheet flush>
        <PagedTable query={entries} columns={COLUMNS} empty={t('none')} />
      </Sheet>
    </Page>
  );
}
