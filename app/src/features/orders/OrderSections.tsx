import { useNavigation } from '@react-navigation/native';
import { type OrderStatus, toMinor } from '@reseller/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Truck from 'lucide-react-native/icons/truck';
import { openPage } from '../../device/browser-sheet';
import { formatAmount, formatCount, formatDateTime, t } from '../../i18n/index.ts';
import {
  Amount,
  AmountRow,
  CopyRow,
  ProductImage,
  Row,
  Section,
  Spread,
  Stack,
  StatusPill,
  Text,
  toastError,
} from '../../ui/index.ts';
import { type Order, variantName } from './order.ts';
import { Timeline } from './Timeline.tsx';

const USUAL_PATH: readonly OrderStatus[] = ['awaiting_balance', 'new', 'preparing', 'shipped', 'delivered'];
const RETURN_TONES = { requested: 'warning', confirmed: 'positive', rejected: 'negative' } as const;

export function Progress({ events, status, cancelling }: Order) {
  const past = events.map(({ kind, status: reached, note, at }) => ({
    text: t(kind === 'status' ? `orders.statuses.${reached}` : `orders.events.${kind}`),
    note,
    at,
  }));
  const ahead = USUAL_PATH.includes(status) && !cancelling ? USUAL_PATH.slice(USUAL_PATH.indexOf(status) + 1) : [];
  return (
    <Section padded title={t('orders.timeline')}>
      <Timeline steps={[...past, ...ahead.map((next) => ({ text: t(`orders.statuses.${next}`) }))]} />
    </Section>
  );
}

export function Shipment({ carrier, trackingNo, trackingUrl, trackingEvents }: Order) {
  if (!carrier && !trackingNo && !trackingUrl && trackingEvents.length === 0) return null;
  return (
    <Section title={t('orders.shipment')}>
      {carrier && <Row icon={Truck} title={carrier} />}
      {trackingNo && <CopyRow label={t('orders.trackingNo')} value={trackingNo} />}
      {trackingEvents.length > 0 && (
        <Stack padding="lg">
          <Timeline
            steps={trackingEvents.map(({ step, text, at }) => ({
              text: step ? t(`orders.statuses.${step}`) : text,
              at,
            }))}
          />
        </Stack>
      )}
      {trackingUrl && (
        <Row
          icon={ExternalLink}
          color="accent"
          strong
          title={t('orders.track')}
          onPress={() => openPage(trackingUrl).catch(toastError)}
        />
      )}
    </Section>
  );
}

export function Goods({ lines, goods, shipping, amount, debited, refunded }: Order) {
  const { navigate } = useNavigation();
  return (
    <Section>
      {lines.map((line) => (
        <Row
          key={line.id}
          leading={<ProductImage url={line.thumbnailUrl} />}
          title={line.name}
          subtitle={[
            variantName(line),
            `${formatCount(line.qty)} × ${formatAmount(line.unitCost)}`,
            ...(line.cancelledQty > 0 ? [`${t('orders.statuses.cancelled')}: ${formatCount(line.cancelledQty)}`] : []),
          ].join('\n')}
          onPress={() => navigate('Product', { id: line.productId })}
        />
      ))}
      <Stack gap="sm" padding="lg">
        <AmountRow label={t('orders.goods')} value={goods} />
        <AmountRow label={t('reports.shipping')} value={shipping} />
        <AmountRow label={t('orders.total')} value={amount} strong />
        {toMinor(debited) > 0n && <AmountRow label={t('orders.debited')} value={-toMinor(debited)} kind="movement" />}
        {toMinor(refunded) > 0n && <AmountRow label={t('statement.types.refund')} value={refunded} kind="movement" />}
      </Stack>
    </Section>
  );
}

export function Recipient({ recipient: { name, phone, address, district, city } }: Order) {
  return (
    <Section padded title={t('orders.recipient')}>
      <Stack gap="xs">
        <Text strong selectable>
          {name}
        </Text>
        <Text color="muted" selectable>
          {/* The mark keeps the number's plus at its head in right-to-left text. */}
          {[address, [district, city].filter(Boolean).join(' / '), phone && `\u200e${phone}`]
            .filter(Boolean)
            .join('\n')}
        </Text>
      </Stack>
    </Section>
  );
}

export function Returns({ returns }: Order) {
  if (returns.length === 0) return null;
  return (
    <Section title={t('orders.returns')}>
      {returns.map(({ id, status, lines, reason, note, refund, createdAt }) => (
        <Stack key={id} gap="xs" padding="lg">
          <Spread>
            <StatusPill label={t(`orders.events.return_${status}`)} tone={RETURN_TONES[status]} />
            {status === 'confirmed' && <Amount value={refund} kind="movement" strong />}
          </Spread>
          <Text>{lines.map(({ name, qty }) => `${formatCount(qty)} × ${name}`).join('\n')}</Text>
          <Text variant="caption" color="muted">
            {formatDateTime(createdAt)} · {reason}
          </Text>
          {note && <Text variant="caption">{note}</Text>}
        </Stack>
      ))}
    </Section>
  );
}
