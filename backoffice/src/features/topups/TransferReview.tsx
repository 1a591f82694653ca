import { Button, Image, SimpleGrid, Stack } from '@mantine/core';
import type { ItemOf } from '@reseller/core/api';
import { useEffect, useState } from 'react';
import { api, useRead } from '../../api/index.ts';
import { FigureInput, Form, OneTextForm, useWriteForm } from '../../forms/index.ts';
import { common, formatAmount, formatDay, parseAmount, toTyped } from '../../i18n/index.ts';
import { Facts, Loaded } from '../../ui/index.ts';
import { t } from './words.ts';

export type Transfer = ItemOf<'GET /admin/top-ups'>;

/** A receipt needs the token, so it cannot be an ordinary picture address. */
function Receipt({ id }: { id: string }) {
  const receipt = useRead('GET /top-ups/{id}/receipt', { params: { id } }, { staleTime: Number.POSITIVE_INFINITY });
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    if (!receipt.data) return;
    const made = URL.createObjectURL(receipt.data);
    setUrl(made);
    return () => URL.revokeObjectURL(made);
  }, [receipt.data]);
  return (
    <div>
      <Loaded query={receipt}>
        {() =>
          url && (
            <a href={url} target="_blank" rel="noreferrer">
              <Image src={url} alt={t('receipt')} fit="contain" h="min(520px, 65vh)" radius="md" bg="var(--wash)" />
            </a>
          )
        }
      </Loaded>
    </div>
  );
}

function Decision({ transfer: { id, amount, username } }: { transfer: Transfer }) {
  const [isRejecting, setRejecting] = useState(false);
  const form = useWriteForm({
    initialValues: { amount: toTyped(amount) },
    toBody: (read) => ({ amount: read.amount('amount') }),
    send: (body) => api('POST /admin/top-ups/{id}/approve', { params: { id }, body }),
    done: ({ credited }) => t('done', { amount: formatAmount(credited ?? amount), username }),
  });
  if (isRejecting) {
    const reject = (reason: string) => api('POST /admin/top-ups/{id}/reject', { params: { id }, body: { reason } });
    return (
      <OneTextForm
        field="reason"
        label={common('reason')}
        hint={t('reasonHint')}
        send={reject}
        submitLabel={t('reject')}
        done={t('rejected')}
        danger
      />
    );
  }
  const received = parseAmount(form.values.amount);
  return (
    <Form
      form={form}
      submitLabel={received === null ? t('approve') : t('credit', { amount: formatAmount(received) })}
      otherActions={
        <Button variant="light" color="negative" me="auto" onClick={() => setRejecting(true)}>
          {t('reject')}
        </Button>
      }
    >
      <FigureInput
        unit="₺"
        label={t('received')}
        description={t('receivedHint')}
        data-autofocus
        {...form.getInputProps('amount')}
      />
    </Form>
  );
}

export function TransferReview({ transfer }: { transfer: Transfer }) {
  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl">
      {transfer.hasReceipt && <Receipt id={transfer.id} />}
      <Stack>
        <Facts
          facts={[
            [t('notified'), formatAmount(transfer.amount)],
            [t('sender'), transfer.senderName],
            [t('reference'), transfer.reference],
            [t('transferDate'), transfer.transferDate && formatDay(transfer.transferDate)],
            [t('credited'), transfer.credited && formatAmount(transfer.credited)],
            [common('reason'), transfer.reason],
          ]}
        />
        {transfer.status === 'pending' && <Decision transfer={transfer} />}
      </Stack>
    </SimpleGrid>
  );
}
