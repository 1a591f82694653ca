import { useNavigation } from '@react-navigation/native';
import { toMinor } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { formatDateTime, t } from '../../i18n/index.ts';
import { Amount, IconBadge, Row } from '../../ui/index.ts';

const ICONS = { topup: ArrowDownLeft, order_debit: ShoppingBag, refund: Undo2, adjustment: Scale };

interface TransactionRowProps {
  transaction: ItemOf<'GET /statement'>;
  maskable?: boolean;
  showBalance?: boolean;
}

export function TransactionRow({ transaction, maskable, showBalance }: TransactionRowProps) {
  const { navigate } = useNavigation();
  const { type, ref, orderId, at, credit, debit, balanceAfter } = transaction;
  const change = toMinor(credit) - toMinor(debit);
  const kind = t(`statement.types.${type}`);
  return (
    <Row
      leading={<IconBadge icon={ICONS[type]} tone={change > 0n ? 'positive' : 'neutral'} />}
      title={orderId ? `${kind} · ${ref}` : kind}
      // An adjustment's reason is free text, which may well name the amount that is hidden.
      subtitle={orderId || maskable ? formatDateTime(at) : `${formatDateTime(at)}\n${ref}`}
      trailing={
        <>
          <Amount value={change} kind="movement" strong maskable={maskable} />
          {showBalance && <Amount value={balanceAfter} variant="caption" color="muted" />}
        </>
      }
      chevron={false}
      onPress={orderId ? () => navigate('Order', { id: orderId }) : undefined}
    />
  );
}
