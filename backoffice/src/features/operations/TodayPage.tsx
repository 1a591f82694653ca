import { Paper, SimpleGrid, Text, UnstyledButton } from '@mantine/core';
import { today } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { LIVE, useRead } from '../../api/index.ts';
import { defineWords, formatCount, formatDay } from '../../i18n/index.ts';
import { Empty, Loaded, Page, Sheet, TextLink, type Tone } from '../../ui/index.ts';
import { ProductTable } from '../catalog/index.ts';
import { RunTable } from '../imports/index.ts';
import { ConnectionTable } from '../integrations/index.ts';
import { UnreadableOrderTable } from '../order-sync/index.ts';
import { OrderTable, ReturnTable } from '../orders/index.ts';
import { TransferTable } from '../topups/index.ts';

const t = defineWords({
  today: ['Today', 'Bugün'],
  toPack: ['Parcels to pack', 'Paketlenecekler'],
  dueToday: ['({{count}} due today)', '({{count}} tanesi bugün)'],
  transfers: ['Transfers to approve', 'Onay bekleyen havaleler'],
  returns: ['Returns to decide', 'Karar bekleyen iadeler'],
  flaggedOrders: ['Flagged orders', 'İşaretli siparişler'],
  unreadableOrders: ['Unreadable orders', 'Okunamayan siparişler'],
  failingConnections: ['Failing connections', 'Hatalı bağlantılar'],
  heldImports: ['Held imports', 'Bekletilen aktarımlar'],
  lowStock: ['Low stock', 'Stoğu azalanlar'],
  seeAll: ['See all', 'Tümünü gör'],
  allDone: [
    'Nothing needs doing. This page refreshes by itself.',
    'Bekleyen iş yok. Bu sayfa kendiliğinden yenilenir.',
  ],
});

type Counts = ReplyOf<'GET /admin/today'>;

const FIRST_ROWS = 5;

const DUTIES: { name: Exclude<keyof Counts, 'dueToday'>; to: string; tone: Tone; rows: ReactNode }[] = [
  { name: 'toPack', to: '/packing', tone: 'accent', rows: <OrderTable show="to_pack" limit={FIRST_ROWS} /> },
  { name: 'transfers', to: '/transfers', tone: 'accent', rows: <TransferTable status="pending" limit={FIRST_ROWS} /> },
  { name: 'returns', to: '/returns', tone: 'accent', rows: <ReturnTable status="requested" limit={FIRST_ROWS} /> },
  {
    name: 'flaggedOrders',
    to: '/orders?show=flagged',
    tone: 'negative',
    rows: <OrderTable show="flagged" limit={FIRST_ROWS} />,
  },
  {
    name: 'unreadableOrders',
    to: '/orders/unreadable',
    tone: 'negative',
    rows: <UnreadableOrderTable limit={FIRST_ROWS} />,
  },
  {
    name: 'failingConnections',
    to: '/connections?show=failed',
    tone: 'negative',
    rows: <ConnectionTable failing limit={FIRST_ROWS} />,
  },
  { name: 'heldImports', to: '/imports?show=held', tone: 'warning', rows: <RunTable show="held" limit={FIRST_ROWS} /> },
  {
    name: 'lowStock',
    to: '/products?show=low_stock',
    tone: 'warning',
    rows: <ProductTable show="low_stock" limit={FIRST_ROWS} />,
  },
];

function Duties({ counts }: { counts: Counts }) {
  const open = DUTIES.filter(({ name }) => counts[name] > 0);
  return (
    <>
      <Paper radius="lg" p="md">
        <SimpleGrid cols={{ base: 2, md: 4 }}>
          {DUTIES.map(({ name, to, tone }) => (
            <UnstyledButton key={name} component={Link} to={to}>
              <Text fz={28} lh={1.15} fw={600} c={counts[name] > 0 ? tone : 'dimmed'}>
                {formatCount(counts[name])}{' '}
                {name === 'toPack' && counts.dueToday > 0 && (
                  <Text span size="sm" fw={600} c="warning">
                    {t('dueToday', { count: counts.dueToday })}
                  </Text>
                )}
              </Text>
              <Text>{t(name)} ›</Text>
            </UnstyledButton>
          ))}
        </SimpleGrid>
      </Paper>
      {open.map(({ name, to, rows }) => (
        <Sheet key={name} title={t(name)} actions={<TextLink to={to}>{t('seeAll')}</TextLink>} flush>
          {rows}
        </Sheet>
      ))}
      {open.length === 0 && <Empty>{t('allDone')}</Empty>}
    </>
  );
}

export default function TodayPage() {
  const query = useRead('GET /admin/today', {}, LIVE);
  return (
    <Page title={t('today')} actions={<Text c="dimmed">{formatDay(today())}</Text>}>
      <Loaded query={query}>{(counts) => <Duties counts={counts} />}</Loaded>
    </Page>
  );
}
