import type { ReplyOf } from '@reseller/core/api';
import { t } from '../../i18n/index.ts';
import { AmountField, CopyRow, DateField, Notice, Section, TextField } from '../../ui/index.ts';
import type { useTransferForm } from './forms.ts';
import { ReceiptField } from './ReceiptField.tsx';

interface TransferFieldsProps {
  account: ReplyOf<'GET /top-ups/methods'>['transfer'];
  form: ReturnType<typeof useTransferForm>;
}

const inFours = (iban: string) => iban.replace(/\s/g, '').replace(/.{4}(?!$)/g, '$& ');

export function TransferFields({ account, form }: TransferFieldsProps) {
  return (
    <>
      {account ? (
        <Section title={t('topups.sendMoney')} note={t('topups.referenceHint')}>
          <CopyRow label={t('orders.recipient')} value={account.accountName} />
          <CopyRow label="IBAN" value={account.iban} shown={inFours(account.iban)} />
          <CopyRow label={t('topups.reference')} value={account.reference} />
        </Section>
      ) : (
        <Notice text={t('topups.noAccount')} />
      )}
      <Section padded title={t('topups.notice')}>
        <AmountField {...form.field('amount')} label={t('topups.amount')} />
        <TextField
          {...form.field('senderName')}
          label={t('topups.sender')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <DateField {...form.field('transferDate')} label={t('topups.date')} />
        <ReceiptField uri={form.values.receipt} error={form.field('receipt').error} onPick={form.attach} />
      </Section>
    </>
  );
}
