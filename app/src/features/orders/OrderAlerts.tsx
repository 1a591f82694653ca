import { useNavigation } from '@react-navigation/native';
import { formatAmount, formatDateTime, t } from '../../i18n/index.ts';
import { Button, Notice } from '../../ui/index.ts';
import { type Order, sourceOf } from './order.ts';

/** Whatever the member has to do, or wait for. */
export function OrderAlerts({ order }: { order: Order }) {
  const { flag, cancelling, status, waiting } = order;
  const platform = sourceOf(order);
  return (
    <>
      {flag && <Notice tone="negative" title={t('orders.attention')} text={t(`orders.flags.${flag}`, { platform })} />}
      {cancelling && status !== 'cancelled' && <Notice text={t('orders.cancelling', { platform })} />}
      {waiting && (
        <Notice
          tone="warning"
          title={t('orders.waiting.title', { amount: formatAmount(waiting.topUpNeeded) })}
          text={t(`orders.waiting.${order.source}`, { deadline: formatDateTime(waiting.deadline) })}
        />
      )}
    </>
  );
}

export function TopUpButton({ amount }: { amount: string }) {
  const { navigate } = useNavigation();
  return (
    <Button
      writes
      label={`${t('topups.title')} · ${formatAmount(amount)}`}
      onPress={() => navigate('TopUp', { amount })}
    />
  );
}
