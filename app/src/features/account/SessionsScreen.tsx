import type { ItemOf } from '@reseller/core/api';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useApiMutation, useApiQuery } from '../../api/index.ts';
import { formatAge, formatDate, t } from '../../i18n/index.ts';
import {
  Button,
  confirm,
  IconBadge,
  IconButton,
  QueryView,
  Row,
  Screen,
  Section,
  toast,
  toastError,
} from '../../ui/index.ts';

type Session = ItemOf<'GET /sessions'>;

async function askToRevoke(title: string, revoke: () => Promise<unknown>): Promise<void> {
  const question = { title, message: t('account.sessions.revokeText'), action: t('account.sessions.revoke') };
  if (!(await confirm({ ...question, destructive: true }))) return;
  await revoke().then(() => toast(t('account.sessions.revoked')), toastError);
}

export function SessionsScreen() {
  const sessions = useApiQuery('GET /sessions', { topic: 'account' });
  const revokeAll = useApiMutation('DELETE /sessions', { refreshes: ['account'] });
  const others = sessions.data?.items.filter(({ current }) => !current) ?? [];
  const footer = others.length > 1 && (
    <Button
      writes
      variant="danger"
      label={t('account.sessions.revokeAll')}
      loading={revokeAll.isPending}
      onPress={() => askToRevoke(t('account.sessions.revokeAllTitle'), () => revokeAll.mutateAsync({}))}
    />
  );
  return (
    <Screen title={t('account.sessions.title')} onRefresh={sessions.refetch} footer={footer}>
      <QueryView query={sessions}>
        {({ items }) => (
          <>
            <Section title={t('account.sessions.thisDevice')}>
              {items.map((session) => session.current && <SessionRow key={session.id} session={session} />)}
            </Section>
            <Section title={t('account.sessions.others')} note={others[0] && t('account.sessions.note')}>
              {others.length === 0 && <Row color="muted" title={t('account.sessions.none')} />}
              {others.map((session) => (
                <SessionRow key={session.id} session={session} />
              ))}
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function SessionRow({
  session: { id, deviceName: device, platform, current, createdAt, lastSeenAt },
}: {
  session: Session;
}) {
  const revoke = useApiMutation('DELETE /sessions/{id}', { refreshes: ['account'] });
  const button = (
    <IconButton
      writes
      mirrored
      icon={LogOut}
      color="negative"
      label={t('account.sessions.revokeDevice', { device })}
      disabled={revoke.isPending}
      onPress={() =>
        askToRevoke(t('account.sessions.revokeTitle', { device }), () => revoke.mutateAsync({ params: { id } }))
      }
    />
  );
  return (
    <Row
      strong
      leading={<IconBadge icon={platform === 'web' ? Monitor : Smartphone} tone={current ? 'positive' : 'neutral'} />}
      title={device}
      subtitle={
        current
          ? t('account.sessions.signedIn', { date: formatDate(createdAt) })
          : t('account.sessions.lastSeen', { age: formatAge(lastSeenAt) })
      }
      accessory={current ? undefined : button}
    />
  );
}
