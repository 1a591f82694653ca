import { Autocomplete, TextInput } from '@mantine/core';
import { CARRIERS } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import type { ReactNode } from 'react';
import { api } from '../../api/index.ts';
import { Form, useWriteForm } from '../../forms/index.ts';
import { common, WordedError } from '../../i18n/index.ts';
import type { Order } from './columns.tsx';
import { ordersWithCode } from './find-by-code.ts';
import { t } from './words.ts';

const LAST_CARRIER = 'backoffice.carrier';

export const move = ({ id }: Order, body: BodyOf<'POST /admin/orders/{id}/status'>) =>
  api('POST /admin/orders/{id}/status', { params: { id }, body });

async function ship(order: Order, tracking: { carrier: string; trackingNo?: string }) {
  const { trackingNo } = tracking;
  // The usual slip with a scanner is to read the same slip twice, or the next parcel too early.
  const [owner] = trackingNo && trackingNo !== order.trackingNo ? await ordersWithCode(trackingNo) : [];
  if (owner) throw new WordedError(t('notTracking', { number: owner.number }), 'trackingNo');
  if (order.status === 'new') await move(order, { status: 'preparing' });
  await move(order, { status: 'shipped', ...tracking });
  if (!order.carrier) localStorage.setItem(LAST_CARRIER, tracking.carrier);
}

interface ShipFormProps {
  order: Order;
  hint?: string;
  otherActions?: ReactNode;
  onShipped?(): void;
}

export function ShipForm({ order, hint, otherActions, onShipped }: ShipFormProps) {
  const isCorrection = order.status === 'shipped';
  const form = useWriteForm({
    initialValues: {
      carrier: order.carrier ?? localStorage.getItem(LAST_CARRIER) ?? '',
      trackingNo: order.trackingNo ?? '',
    },
    toBody: (read) => ({ trackingNo: read.text('trackingNo'), carrier: read.text('carrier') }),
    send: (tracking) => ship(order, tracking),
    done: isCorrection ? common('saved') : t('shippedOrder', { number: order.number }),
    onSaved: onShipped,
  });
  return (
    <Form form={form} submitLabel={isCorrection ? undefined : t('toShipped')} otherActions={otherActions}>
      <TextInput
        label={t('trackingNo')}
        description={hint}
        autoFocus
        data-autofocus
        autoComplete="off"
        {...form.getInputProps('trackingNo')}
        onFocus={(event) => event.currentTarget.select()}
      />
      <Autocomplete label={t('carrier')} data={CARRIERS} {...form.getInputProps('carrier')} />
    </Form>
  );
}
