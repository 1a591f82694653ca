import { Group, Text } from '@mantine/core';
import { type OrderStatus, PLATFORM_NAMES, type PlatformId } from '@reseller/core';
import type { ItemOf, ReplyOf } from '@reseller/core/api';
import { common, formatAmount, formatMoment } from '../../i18n/index.ts';
import {
  type Column,
  memberColumn,
  momentColumn,
  Pictured,
  Pill,
  TextLink,
  type Tone,
  TwoLines,
} from '../../ui/index.ts';
import { t } from './words.ts';

export type OrderRow = ItemOf<'GET /admin/orders'>;
export type Order = ReplyOf<'GET /admin/orders/{id}'>;

const TONES: Record<OrderStatus, Tone> = {
  new: 'accent',
  preparing: 'info',
  shipped: 'info',
  delivered: 'positive',
  returned: 'muted',
  cancelled: 'muted',
  awaiting_balance: 'warning',
};

export function OrderState({ order }: { order: OrderRow }) {
  return (
    <Group gap={4}>
      {order.cancelling ? (
        <Pill tone="negative">{t('cancelling')}</Pill>
      ) : (
        <Pill tone={TONES[order.status]}>{t(order.status)}</Pill>
      )}
      {order.flag && <Pill tone="negative">{t(order.flag)}</Pill>}
    </Group>
  );
}

export const sourceOf = ({
  platform,
  platformNumber,
}: {
  platform: PlatformId | null;
  platformNumber: string | null;
}): string => (platform ? `${PLATFORM_NAMES[platform]} ${platformNumber ?? ''}` : t('app'));

export const stoppedTone = ({ cancelling }: OrderRow) => (cancelling ? 'negative' : undefined);

const SHARED: Column<OrderRow>[] = [
  {
    header: t('order'),
    kind: 'short',
    cell: (order) => (
      <TwoLines below={sourceOf(order)}>
        <TextLink to={`/orders/${order.id}`}>{order.number}</TextLink>
      </TwoLines>
    ),
  },
  {
    header: common('product'),
    cell: (order) => (
      <Pictured url={order.thumbnailUrl} below={t('units', { count: order.units })}>
        {order.productName}
      </Pictured>
    ),
  },
  { header: t('recipient'), cell: (order) => <TwoLines below={order.carrier}>{order.recipientName}</TwoLines> },
  memberColumn,
  { header: common('status'), cell: (order) => <OrderState order={order} /> },
];

export const ORDER_COLUMNS: Column<OrderRow>[] = [
  ...SHARED,
  momentColumn((order) => order.createdAt),
  { header: common('amount'), kind: 'figure', cell: (order) => formatAmount(order.amount) },
];

function Deadline({ shipBy }: { shipBy: string }) {
  if (Date.parse(shipBy) > Date.now()) return formatMoment(shipBy);
  return (
    <TwoLines below={formatMoment(shipBy)}>
      <Text c="negative" fw={600}>
        {t('late')}
      </Text>
    </TwoLines>
  );
}

export const PACKING_COLUMNS: Column<OrderRow>[] = [
  ...SHARED,
  { header: t('shipBy'), kind: 'short', cell: ({ shipBy }) => (shipBy ? <Deadline shipBy={shipBy} /> : '—') },
];
