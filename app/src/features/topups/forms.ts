import { DECIMAL_PATTERN, highestOf, TOP_UP_RANGE, today, toMinor } from '@reseller/core';
import { useState } from 'react';
import { useApiMutation } from '../../api/index.ts';
import { openPaymentPage } from '../../device/browser-sheet';
import type { PickedPhoto } from '../../device/photo-picker';
import { Refusal, rule, rules, type, useForm } from '../../forms/index.ts';
import { amountToType, t } from '../../i18n/index.ts';
import { toastError } from '../../ui/index.ts';

const UPLOAD_RETRIES = 3;

interface TopUpFormOptions {
  amount: string;
  onCreated: (topUpId: string) => void;
}

/** What the amount field starts with. A link may hold anything, and a shortfall may be under the least top-up. */
export const startingAmount = (missing = ''): string =>
  DECIMAL_PATTERN.test(missing) ? amountToType(highestOf(toMinor(missing), TOP_UP_RANGE.min)) : '';

const cardSchema = type({ amount: rules.amount(TOP_UP_RANGE) });

export function useCardForm({ amount, onCreated }: TopUpFormOptions) {
  const start = useApiMutation('POST /top-ups/cards', { refreshes: ['topup'] });
  return useForm({
    schema: cardSchema,
    initial: { amount },
    async onSubmit(body) {
      const { id, paymentUrl } = await start.mutateAsync({ body });
      // The result screen waits under the page, so however the page is left, the server's word is what shows.
      onCreated(id);
      await openPaymentPage(paymentUrl).catch(toastError);
    },
  });
}

export function useTransferForm({ amount, onCreated }: TopUpFormOptions) {
  const send = useApiMutation('POST /top-ups/transfers', { refreshes: ['topup'], retries: UPLOAD_RETRIES });
  const [photo, setPhoto] = useState<PickedPhoto>();
  const form = useForm({
    schema: type({
      amount: rules.amount(TOP_UP_RANGE),
      senderName: rules.text(100),
      transferDate: rules.day({ notInFuture: true }),
      receipt: rule(() => {
        if (!photo) throw new Refusal(t('topups.receiptMissing'));
        return photo;
      }),
    }),
    initial: { amount, senderName: '', transferDate: today(), receipt: '' },
    async onSubmit({ receipt, ...query }) {
      const { id } = await send.mutateAsync({ query, upload: receipt.file });
      onCreated(id);
    },
  });
  function attach(picked: PickedPhoto) {
    setPhoto(picked);
    form.set('receipt', picked.uri);
  }
  return { ...form, attach };
}
