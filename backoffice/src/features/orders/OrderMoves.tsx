import { TextInput } from '@mantine/core';
import { canMove, type OrderStatus, sumOf, toMinor } from '@reseller/core';
import { api } from '../../api/index.ts';
import { Confirm, FigureInput, Form, OneTextForm, useWriteForm } from '../../forms/index.ts';
import { common, formatAmount } from '../../i18n/index.ts';
import { ActionButton, DialogButton } from '../../ui/index.ts';
import type { Order } from './columns.tsx';
import { move, ShipForm } from './ShipForm.tsx';
import { t } from './words.ts';

function OpenReturnForm({ order }: { order: Order }) {
  const lines = order.lines.filter((line) => line.returnableQty > 0);
  const form = useWriteForm({
    initialValues: { reason: '', units: lines.map((line) => String(line.returnableQty)) },
    toBody(read) {
      const typed = lines.map(({ id, returnableQty }, index) => {
        const qty = read.optional(read.count, `units.${index}`) ?? 0;
        if (qty < 0 || qty > returnableQty) read.refuse(`units.${index}`, t('atMost', { count: returnableQty }));
        return { id, qty };
      });
      if (!typed.some(({ qty }) => qty > 0)) read.refuse('units.0', t('chooseUnits'));
      return { reason: read.text('reason'), lines: typed.filter(({ qty }) => qty > 0) };
    },
    send: (body) => api('POST /admin/orders/{id}/returns', { params: { id: order.id }, body }),
    done: t('return_requested'),
  });
  return (
    <Form form={form} submitLabel={t('openReturn')}>
      <TextInput label={common('reason')} data-autofocus {...form.getInputProps('reason')} />
      {lines.map((line, index) => (
        <FigureInput
          key={line.id}
          label={`${line.name} (${line.sku})`}
          description={t('atMost', { count: line.returnableQty })}
          {...form.getInputProps(`units.${index}`)}
        />
      ))}
    </Form>
  );
}

function RefundButton({
  order,
  status,
  label,
  hint,
}: {
  order: Order;
  status: OrderStatus;
  label: string;
  hint: string;
}) {
  const send = (note: string) => move(order, { status, note: note || undefined, force: order.cancelling || undefined });
  return (
    <DialogButton label={label} c="negative">
      <OneTextForm field="note" label={t('note')} hint={hint} optional send={send} submitLabel={label} danger />
    </DialogButton>
  );
}

export function OrderMoves({ order }: { order: Order }) {
  const can = (to: OrderStatus) => canMove(order.status, to, 'staff');
  const held = toMinor(order.debited) - toMinor(order.refunded);
  const goodsOut =
    sumOf(order.lines.map((line) => BigInt(line.qty) * toMinor(line.unitCost))) -
    sumOf(order.returns.filter(({ status }) => status === 'confirmed').map(({ refund }) => toMinor(refund)));
  const cancel = can('cancelled') && (
    <RefundButton
      order={order}
      status="cancelled"
      label={t(order.cancelling ? 'cancelNow' : 'toCancelled')}
      hint={t('cancelHint', { amount: formatAmount(held) })}
    />
  );
  if (order.cancelling) {
    return (
      <>
        {cancel}
        {(can('preparing') || can('shipped')) && (
          <DialogButton label={t('packAnyway')}>
            <Confirm send={() => move(order, { status: 'preparing', force: true })} submitLabel={t('packAnyway')}>
              {t('packAnywayHint')}
            </Confirm>
          </DialogButton>
        )}
      </>
    );
  }
  return (
    <>
      {cancel}
      {can('returned') && (
        <RefundButton
          order={order}
          status="returned"
          label={t('toReturned')}
          hint={t('returnedHint', { amount: formatAmount(goodsOut) })}
        />
      )}
      {can('returned') && order.lines.some((line) => line.returnableQty > 0) && (
        <DialogButton label={t('openReturn')}>
          <OpenReturnForm order={order} />
        </DialogButton>
      )}
      {order.status === 'shipped' && (
        <DialogButton label={t('editTracking')}>
          <ShipForm order={order} />
        </DialogButton>
      )}
      {can('preparing') && (
        <ActionButton variant="filled" act={() => move(order, { status: 'preparing' })}>
          {t('toPreparing')}
        </ActionButton>
      )}
      {can('shipped') && (
        <DialogButton variant="filled" label={t('toShipped')}>
          <ShipForm order={order} />
        </DialogButton>
      )}
      {can('delivered') && (
        <ActionButton variant="filled" act={() => move(order, { status: 'delivered' })}>
          {t('toDelivered')}
        </ActionButton>
      )}
    </>
  );
}
