import { addDays, today } from '@reseller/core';
import sharp from 'sharp';

export const receiptPhoto = (format = 'png') =>
  sharp({ create: { width: 60, height: 80, channels: 3, background: 'ivory' } })
    .withExif({ IFD0: { Artist: 'Hidden Name' } })
    .toFormat(format)
    .toBuffer();

/** Dated yesterday, with a receipt, unless told otherwise. */
export async function sendTransferNotice(member, { photo = undefined, idempotencyKey = undefined, ...query } = {}) {
  return member.api('POST /top-ups/transfers', {
    query: { amount: '250.00', senderName: 'Ayşe Yılmaz', transferDate: addDays(today(), -1), ...query },
    upload: new Blob([photo ?? (await receiptPhoto())]),
    ...(idempotencyKey && { idempotencyKey }),
  });
}

export const startCardTopUp = (member, amount, input = {}) =>
  member.api('POST /top-ups/cards', { body: { amount }, ...input });

export const readTopUp = (member, { id }) => member.api('GET /top-ups/{id}', { params: { id } });

/** Submits a form as a browser does, and answers the page that it ends on. */
export const submitForm = async (url, fields) =>
  (await fetch(url, { method: 'POST', body: new URLSearchParams(fields) })).text();

/** Starts a card top-up and presses "Pay" on the test page. */
export async function topUpByCard(member, amount) {
  const topUp = await startCardTopUp(member, amount);
  await submitForm(topUp.paymentUrl, { success: 'true' });
  return topUp;
}
