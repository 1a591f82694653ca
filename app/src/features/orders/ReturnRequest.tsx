import { useState } from 'react';
import { useApiMutation } from '../../api/index.ts';
import { rules, type, useDiscardGuard, useForm } from '../../forms/index.ts';
import { t } from '../../i18n/index.ts';
import { BottomSheet, Button, ErrorNotice, Stack, Text, TextField, toast } from '../../ui/index.ts';
import { type Order, variantName } from './order.ts';
import { QuantityField } from './QuantityField.tsx';

const schema = type({ reason: rules.text(500) });

/** Each line that can come back, with the quantity typed for it. All of it comes back unless the member says less. */
function readQuantities(lines: Order['lines'], typed: Record<string, string>) {
  return lines
    .filter(({ returnableQty }) => returnableQty > 0)
    .map((line) => {
      const text = typed[line.id] ?? String(line.returnableQty);
      const read = rules.wholeNumber({ min: 0, max: line.returnableQty })(text);
      return typeof read === 'number'
        ? { line, text, qty: read }
        : { line, text, qty: 0, error: read.issues[0]?.message };
    });
}

/** The button and its sheet. What was typed outlives closing the sheet. */
export function ReturnRequest({ id, lines }: Order) {
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState<Record<string, string>>({});
  const request = useApiMutation('POST /orders/{id}/returns', { refreshes: ['order'] });
  const quantities = readQuantities(lines, typed);
  const chosen = quantities.flatMap(({ line, qty }) => (qty > 0 ? [{ id: line.id, qty }] : []));
  const form = useForm({
    schema,
    initial: { reason: '' },
    async onSubmit({ reason }) {
      await request.mutateAsync({ params: { id }, body: { reason, lines: chosen } });
      setOpen(false);
      toast(t('orders.events.return_requested'));
    },
  });
  useDiscardGuard(form.dirty);
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button
        writes
        label={t('orders.return.send')}
        disabled={chosen.length === 0 || quantities.some(({ error }) => error)}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <>
      <Button writes variant="tinted" label={t('orders.return.title')} onPress={() => setOpen(true)} />
      <BottomSheet visible={open} title={t('orders.return.title')} onClose={() => setOpen(false)} footer={footer}>
        {quantities.map(({ line, text, error }) => (
          <Stack key={line.id} role="group" aria-label={line.name} gap="sm">
            <Text strong>
              {line.name} · {variantName(line)}
            </Text>
            <QuantityField
              label={t('orders.quantity')}
              min={0}
              max={line.returnableQty}
              value={text}
              error={error}
              onChange={(next) => setTyped({ ...typed, [line.id]: next })}
            />
          </Stack>
        ))}
        <TextField {...form.field('reason')} multiline label={t('orders.reason')} hint={t('orders.return.hint')} />
      </BottomSheet>
    </>
  );
}
