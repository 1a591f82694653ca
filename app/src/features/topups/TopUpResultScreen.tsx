import { useApiQuery } from '../../api/index.ts';
import { formatAmount, formatDateTime, formatDay, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Amount, Button, IconBadge, Notice, QueryView, Row, Screen, Section, Stack, Text } from '../../ui/index.ts';
import { STATUS_LOOKS, type TopUp } from './statuses.ts';

/** Shows only what the server holds. Nothing in the address that led here is believed, but the id. */
export function TopUpResultScreen({ navigation, route }: ScreenProps<'TopUpResult'>) {
  const topUp = useApiQuery('GET /top-ups/{id}', { topic: 'topup', params: { id: route.params.id } });
  const { status, amount } = topUp.data ?? {};
  const footer =
    status === 'failed' || status === 'rejected' ? (
      <Button writes label={t('common.retry')} onPress={() => navigation.replace('TopUp', { amount })} />
    ) : (
      <Button label={t('common.done')} onPress={navigation.goBack} />
    );
  return (
    <Screen title={t('statement.types.topup')} onRefresh={topUp.refetch} footer={status && footer}>
      <QueryView query={topUp}>{(data) => <Outcome {...data} />}</QueryView>
    </Screen>
  );
}

function explain({ method, status, credited }: TopUp): string {
  if (status === 'pending') return t(`topups.pending.${method}`);
  return t(credited ? 'notices.topup_credited' : 'topups.notCredited');
}

function Outcome(topUp: TopUp) {
  const { method, status, amount, credited, reason, senderName, transferDate, createdAt } = topUp;
  return (
    <>
      <Stack role="status" align="center" gap="sm" padding="lg">
        <IconBadge {...STATUS_LOOKS[status]} size={72} />
        <Text variant="heading" align="center">
          {t(`topups.statuses.${status}`)}
        </Text>
        <Amount value={credited ?? amount} kind={credited ? 'movement' : 'plain'} variant="display" />
        <Text color="muted" align="center">
          {explain(topUp)}
        </Text>
      </Stack>
      {reason && <Notice tone="negative" title={t('orders.reason')} text={reason} />}
      {credited && credited !== amount && <Notice text={t('topups.differs', { amount: formatAmount(amount) })} />}
      <Section>
        <Row title={t(`topups.methods.${method}`)} trailing={formatDateTime(createdAt)} />
        {senderName && <Row title={t('topups.sender')} trailing={senderName} />}
        {transferDate && <Row title={t('topups.date')} trailing={formatDay(transferDate)} />}
      </Section>
    </>
  );
}
