import { useNavigation } from '@react-navigation/native';
import { ORDER_STATUSES } from '@reseller/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useApiQuery, usePagedQuery } from '../../api/index.ts';
import { formatCount, formatDateTime, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  Amount,
  Divider,
  PagedList,
  ProductImage,
  Row,
  Screen,
  SearchField,
  Spread,
  Stack,
  StatusPill,
  Tabs,
  Text,
  useSettled,
} from '../../ui/index.ts';
import { type OrderItem, pillOf, sourceOf } from './order.ts';

export function OrdersScreen({ navigation, route }: ScreenProps<'Orders'>) {
  const status = ORDER_STATUSES.find((known) => known === route.params?.status) ?? 'new';
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim()).value;
  const counts = useApiQuery('GET /orders/counts', { topic: 'order', keepOffline: true }).data;
  // Whoever looks for an order seldom knows its status, so a search covers every tab.
  const orders = usePagedQuery('GET /orders', {
    topic: 'order',
    query: q ? { q } : { status },
    keepOffline: !q,
    keepPrevious: q !== '',
  });

  // The last tab is off the screen's edge, and is the one that needs the member.
  const waitingRow = !q && status === 'new' && counts && counts.awaiting_balance > 0 && (
    <>
      <Row
        icon={Hourglass}
        color="warning"
        strong
        title={t('orders.statuses.awaiting_balance')}
        accessory={<StatusPill tone="warning" label={formatCount(counts.awaiting_balance)} />}
        onPress={() => navigation.setParams({ status: 'awaiting_balance' })}
      />
      <Divider />
    </>
  );
  const search = <SearchField onBand label={t('orders.search')} value={typed} onChange={setTyped} />;
  return (
    <Screen list variant="band" title={t('common.tabs.orders')} band={search}>
      {!q && (
        <Tabs
          label={t('common.tabs.orders')}
          options={ORDER_STATUSES.map((value) => ({
            value,
            label: t(`orders.statuses.${value}`),
            count: counts?.[value],
          }))}
          value={status}
          onChange={(next) => navigation.setParams({ status: next })}
        />
      )}
      <PagedList
        key={q ? 'search' : status}
        query={orders}
        keyOf={({ id }) => id}
        renderItem={(order) => <OrderRow {...order} />}
        header={waitingRow}
        empty={
          q
            ? { icon: SearchX, title: t('orders.noMatch'), text: t('orders.noMatchHint') }
            : { icon: Package, title: t('orders.empty'), text: t('orders.emptyHint') }
        }
      />
    </Screen>
  );
}

function OrderRow(order: OrderItem) {
  const { navigate } = useNavigation();
  const details = (
    <Stack gap="xs">
      <Spread>
        <Text variant="caption" color="muted">
          {order.number} · {sourceOf(order)}
        </Text>
        <Amount value={order.amount} strong />
      </Spread>
      <Spread>
        <Text variant="caption" color="muted">
          {formatDateTime(order.createdAt)}
        </Text>
        <StatusPill {...pillOf(order)} />
      </Spread>
      {order.flag && <StatusPill tone="negative" label={t('orders.attention')} />}
    </Stack>
  );
  return (
    <Row
      leading={<ProductImage url={order.thumbnailUrl} />}
      title={order.productName}
      titleLines={1}
      subtitle={details}
      chevron={false}
      onPress={() => navigate('Order', { id: order.id })}
    />
  );
}
