import { toMinor } from '@reseller/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useApiMutation, useApiQuery } from '../../api/index.ts';
import { formatAmount, formatDateTime, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  Button,
  confirm,
  IconBadge,
  PlatformMark,
  QueryView,
  Screen,
  Section,
  Spread,
  Stack,
  StatusPill,
  Text,
  toastError,
} from '../../ui/index.ts';
import { ProfitSum } from '../reports/index.ts';
import { OrderAlerts, TopUpButton } from './OrderAlerts.tsx';
import { Goods, Progress, Recipient, Returns, Shipment } from './OrderSections.tsx';
import { type Order, pillOf, sourceOf } from './order.ts';
import { ReturnRequest } from './ReturnRequest.tsx';

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  // What a waiting order needs changes with the balance.
  const query = useApiQuery('GET /orders/{id}', {
    topic: ['order', 'wallet'],
    params: { id: route.params.id },
    keepOffline: true,
  });
  const { number, waiting } = query.data ?? {};
  return (
    <Screen
      title={number ? t('orders.numbered', { number }) : t('statement.types.order_debit')}
      onRefresh={query.refetch}
      footer={waiting && <TopUpButton amount={waiting.topUpNeeded} />}
    >
      <QueryView query={query}>
        {(order) => (
          <>
            <Heading {...order} />
            <OrderAlerts order={order} />
            <Goods {...order} />
            <Progress {...order} />
            <Shipment {...order} />
            <Returns {...order} />
            <Recipient {...order} />
            {order.earnings && (
              <Section padded title={t('orders.earnings')}>
                <ProfitSum totals={order.earnings} />
              </Section>
            )}
            {order.canCancel && <CancelButton {...order} />}
            {order.lines.some(({ returnableQty }) => returnableQty > 0) && (
              <ReturnRequest key={order.returns.length} {...order} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Heading(order: Order) {
  const { platform, platformNumber, createdAt } = order;
  return (
    <Stack row gap="md" align="flex-start">
      {platform ? <PlatformMark platform={platform} /> : <IconBadge icon={Smartphone} />}
      <Stack grow>
        <Spread>
          <Text strong>{sourceOf(order)}</Text>
          <StatusPill {...pillOf(order)} />
        </Spread>
        <Text variant="caption" color="muted" selectable>
          {[platformNumber, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Stack>
  );
}

function consequenceOfCancelling(order: Order): string {
  if (order.platform) return t('orders.cancel.marketplace', { platform: sourceOf(order) });
  const refund = toMinor(order.debited) - toMinor(order.refunded);
  return refund > 0n ? t('orders.cancel.refund', { amount: formatAmount(refund) }) : t('orders.cancel.unpaid');
}

function CancelButton(order: Order) {
  const cancel = useApiMutation('POST /orders/{id}/cancel', { refreshes: ['order', 'wallet', 'catalog'] });
  async function ask() {
    const sure = await confirm({
      title: t('orders.cancel.title'),
      message: consequenceOfCancelling(order),
      action: t('orders.cancel.action'),
      cancel: t('orders.cancel.keep'),
      destructive: true,
    });
    if (sure) await cancel.mutateAsync({ params: { id: order.id } }).catch(toastError);
  }
  return <Button writes variant="danger" label={t('orders.cancel.action')} loading={cancel.isPending} onPress={ask} />;
}
