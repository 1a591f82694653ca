import { Alert, Anchor, Grid, Group, Stack, Text, Timeline } from '@mantine/core';
import { useParams } from 'react-router';
import { api, LIVE, useRead } from '../../api/index.ts';
import { OneTextForm } from '../../forms/index.ts';
import { common, formatAmount, formatMoment, formatOptions } from '../../i18n/index.ts';
import {
  ActionButton,
  type Column,
  DataTable,
  DialogButton,
  Facts,
  IN_ROW,
  memberColumn,
  Pictured,
  RecordPage,
  Sheet,
  TextLink,
  TwoLines,
} from '../../ui/index.ts';
import { type Order, OrderState, sourceOf } from './columns.tsx';
import { OrderMoves } from './OrderMoves.tsx';
import { PlatformLabelButton, PrintButton } from './packing/buttons.tsx';
import { RETURN_COLUMNS } from './ReturnTable.tsx';
import { t } from './words.ts';

const LINE_COLUMNS: Column<Order['lines'][number]>[] = [
  {
    header: common('product'),
    cell: (line) => (
      <Pictured url={line.thumbnailUrl} below={formatOptions(line.options)}>
        <TextLink to={`/products/${line.productId}`}>{line.name}</TextLink>
      </Pictured>
    ),
  },
  { header: common('sku'), cell: (line) => <TwoLines below={line.barcode}>{line.sku}</TwoLines> },
  {
    header: t('qty'),
    kind: 'figure',
    cell: (line) => (
      <TwoLines below={line.cancelledQty > 0 && t('cancelledQty', { count: line.cancelledQty })}>{line.qty}</TwoLines>
    ),
  },
  { header: t('unitCost'), kind: 'figure', cell: (line) => formatAmount(line.unitCost) },
];

function History({ order }: { order: Order }) {
  const entries = [
    ...order.events.map(({ kind, status, note, at }) => ({ text: t(kind === 'status' ? status : kind), note, at })),
    ...order.trackingEvents.map(({ step, text, at }) => ({
      text: step ? t(step) : text,
      note: step && t('saidByPlatform'),
      at,
    })),
  ].sort((a, b) => a.at.localeCompare(b.at));
  const send = (text: string) =>
    api('POST /admin/orders/{id}/tracking-events', { params: { id: order.id }, body: { text } });
  const addEvent = ['shipped', 'delivered'].includes(order.status) && (
    <DialogButton {...IN_ROW} label={t('addEvent')}>
      <OneTextForm
        field="text"
        label={t('eventText')}
        hint={t('shownToMember')}
        send={send}
        submitLabel={common('save')}
      />
    </DialogButton>
  );
  return (
    <Sheet title={t('timeline')} actions={addEvent}>
      <Timeline bulletSize={12} lineWidth={2} active={entries.length}>
        {entries.map(({ text, note, at }, index) => (
          <Timeline.Item key={at + text + note} title={text} mt={index && 'md'}>
            <Text size="xs" c="dimmed">
              {[formatMoment(at), note].filter(Boolean).join(' · ')}
            </Text>
          </Timeline.Item>
        ))}
      </Timeline>
    </Sheet>
  );
}

function Parcel({ order }: { order: Order }) {
  const { recipient, trackingNo, trackingUrl } = order;
  return (
    <Sheet title={t('recipient')}>
      <Stack gap="sm">
        <div>
          <Text fw={600}>{recipient.name}</Text>
          <Text>{recipient.address}</Text>
          <Text>
            {recipient.district} / {recipient.city}
          </Text>
          <Text>{recipient.phone}</Text>
        </div>
        <Facts
          facts={[
            [t('shipBy'), order.shipBy && formatMoment(order.shipBy)],
            [t('carrier'), order.carrier],
            [
              t('trackingNo'),
              trackingUrl ? (
                <Anchor key="link" href={trackingUrl} target="_blank" rel="noreferrer">
                  {trackingNo}
                </Anchor>
              ) : (
                trackingNo
              ),
            ],
          ]}
        />
        {['new', 'preparing', 'shipped'].includes(order.status) && !order.cancelling && (
          <Group gap={6}>
            <PrintButton paper="slips" ids={[order.id]} />
            <PrintButton paper="labels" ids={[order.id]} />
            <PlatformLabelButton order={order} />
          </Group>
        )}
      </Stack>
    </Sheet>
  );
}

function Details({ order }: { order: Order }) {
  const { id: orderId, number: orderNumber, userId, username, waiting, flag } = order;
  return (
    <>
      {order.cancelling && <Alert color="negative">{t('cancellingHelp')}</Alert>}
      {flag && (
        <Alert color="warning" py="xs">
          <Group justify="space-between">
            {t(`${flag}.help`)}
            <ActionButton size="xs" act={() => api('DELETE /admin/orders/{id}/flag', { params: { id: orderId } })}>
              {t('clearFlag')}
            </ActionButton>
          </Group>
        </Alert>
      )}
      <Grid>
        <Grid.Col span={{ base: 12, md: 8 }}>
          <Stack>
            <Sheet title={t('goods')} flush>
              <DataTable rows={order.lines} columns={LINE_COLUMNS} />
            </Sheet>
            {order.returns.length > 0 && (
              <Sheet title={t('returns')} flush>
                <DataTable
                  rows={order.returns.map((item) => ({ ...item, orderId, orderNumber, userId, username }))}
                  columns={RETURN_COLUMNS}
                />
              </Sheet>
            )}
            <History order={order} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 4 }}>
          <Stack>
            <Parcel order={order} />
            <Sheet title={t('details')}>
              <Facts
                facts={[
                  [common('member'), memberColumn.cell(order, 0)],
                  [t('source'), sourceOf(order)],
                  ...(['goods', 'shipping', 'debited', 'refunded'] as const).map((part): [string, string] => [
                    t(part),
                    formatAmount(order[part]),
                  ]),
                  [t('topUpNeeded'), waiting && formatAmount(waiting.topUpNeeded)],
                  [t('waitsUntil'), waiting && formatMoment(waiting.deadline)],
                ]}
              />
            </Sheet>
          </Stack>
        </Grid.Col>
      </Grid>
    </>
  );
}

export default function OrderPage() {
  const { id = '' } = useParams();
  const query = useRead('GET /admin/orders/{id}', { params: { id } }, LIVE);
  return (
    <RecordPage
      query={query}
      parent={{ to: '/orders', label: t('orders') }}
      head={(order) => ({
        title: t('orderNamed', { number: order.number }),
        badges: <OrderState order={order} />,
        actions: <OrderMoves order={order} />,
      })}
    >
      {(order) => <Details order={order} />}
    </RecordPage>
  );
}
