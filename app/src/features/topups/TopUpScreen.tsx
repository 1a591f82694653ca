import type { ReplyOf } from '@reseller/core/api';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useApiQuery } from '../../api/index.ts';
import { useDiscardGuard } from '../../forms/index.ts';
import { formatAmount, parseAmount, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button, ErrorNotice, IconButton, Notice, QueryView, Screen, Segments } from '../../ui/index.ts';
import { CardFields } from './CardFields.tsx';
import { startingAmount, useCardForm, useTransferForm } from './forms.ts';
import { TransferFields } from './TransferFields.tsx';

const METHODS = ['card', 'transfer'] as const;

type Method = (typeof METHODS)[number];

const quickestOf = ({ card }: ReplyOf<'GET /top-ups/methods'>): Method => (card === 'available' ? 'card' : 'transfer');

export function TopUpScreen({ navigation, route }: ScreenProps<'TopUp'>) {
  const methods = useApiQuery('GET /top-ups/methods', { topic: 'topup', keepOffline: true });
  const [method, setMethod] = useState<Method>();
  // Chosen once, so that a gateway that comes or goes does not swap the form under the member's thumb.
  if (methods.data && (!method || (method === 'card' && methods.data.card === 'none')))
    setMethod(quickestOf(methods.data));

  const options = {
    amount: startingAmount(route.params?.amount),
    onCreated: (id: string) => navigation.replace('TopUpResult', { id }),
  };
  const card = useCardForm(options);
  const transfer = useTransferForm(options);
  const form = method === 'card' ? card : transfer;
  useDiscardGuard(!form.submitting && (card.dirty || transfer.dirty));

  function switchTo(next: Method) {
    if (next === 'card') card.set('amount', form.values.amount);
    else transfer.set('amount', form.values.amount);
    setMethod(next);
  }

  const cardIsDown = method === 'card' && methods.data?.card === 'unreachable';
  const footer = method && (
    <>
      {cardIsDown ? (
        <Notice
          tone="warning"
          text={t('errors.card_unavailable')}
          action={{ label: t('common.retry'), onPress: methods.refetch }}
        />
      ) : (
        <ErrorNotice error={form.error} />
      )}
      <Button
        writes
        label={submitLabel(method, form.values.amount)}
        disabled={cardIsDown}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
  const history = <IconButton icon={Clock} label={t('account.topUps')} onPress={() => navigation.navigate('TopUps')} />;
  return (
    <Screen title={t('topups.title')} actions={history} footer={footer}>
      <QueryView query={methods}>
        {(offered) => (
          <>
            {offered.card !== 'none' && method && (
              <Segments
                label={t('topups.method')}
                options={METHODS.map((value) => ({ value, label: t(`topups.methods.${value}`) }))}
                value={method}
                onChange={switchTo}
              />
            )}
            {method === 'card' ? (
              <CardFields form={card} />
            ) : (
              <TransferFields account={offered.transfer} form={transfer} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Echoes the amount as it was understood, so that `1.250` is never a surprise. */
function submitLabel(method: Method, typed: string): string {
  const amount = parseAmount(typed);
  const label = t(method === 'card' ? 'topups.pay' : 'topups.send');
  return amount && amount > 0n ? `${label} · ${formatAmount(amount)}` : label;
}
