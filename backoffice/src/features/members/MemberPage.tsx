import { useParams } from 'react-router';
import { api, useRead } from '../../api/index.ts';
import { Confirm } from '../../forms/index.ts';
import { formatAmount } from '../../i18n/index.ts';
import {
  ActionButton,
  DialogButton,
  Figures,
  FilterChips,
  Pill,
  RecordPage,
  Sheet,
  useFilter,
} from '../../ui/index.ts';
import { ConnectionTable } from '../integrations/index.ts';
import { OrderTable } from '../orders/index.ts';
import { Statement } from '../statement/index.ts';
import { AdjustmentForm, type Member, ResetPasswordForm, STATUS_TONES } from './forms.tsx';
import { t } from './words.ts';

function Actions({ id, username, role, status }: Member) {
  const setStatus = (to: Member['status']) => api('PATCH /admin/users/{id}', { params: { id }, body: { status: to } });
  return (
    <>
      {status === 'active' ? (
        <DialogButton label={t('disable')} c="negative">
          <Confirm send={() => setStatus('disabled')} submitLabel={t('disable')} danger>
            {t('disableHint', { username })}
          </Confirm>
        </DialogButton>
      ) : (
        <ActionButton act={() => setStatus('active')}>{t('enable')}</ActionButton>
      )}
      <DialogButton label={t('resetPassword')}>
        <ResetPasswordForm id={id} />
      </DialogButton>
      {role !== 'staff' && (
        <DialogButton variant="filled" label={t('adjust')} title={`${t('adjust')}: ${username}`}>
          <AdjustmentForm id={id} />
        </DialogButton>
      )}
    </>
  );
}

function Activity({ id, username, role, balance, reference, email }: Member) {
  const tab = useFilter(
    'show',
    role === 'reseller' ? ['statement', 'orders', 'connections'] : ['statement', 'orders'],
    t,
  );
  if (role === 'staff')
    return (
      <Sheet>
        <Figures figures={[[t('email'), email]]} />
      </Sheet>
    );
  return (
    <>
      <Sheet>
        <Figures
          figures={[
            [t('balance'), formatAmount(balance)],
            [t('reference'), reference],
            [t('email'), email],
          ]}
        />
      </Sheet>
      <FilterChips {...tab} />
      <Sheet flush>
        {tab.value === 'statement' && <Statement id={id} username={username} />}
        {tab.value === 'orders' && <OrderTable userId={id} />}
        {tab.value === 'connections' && <ConnectionTable userId={id} />}
      </Sheet>
    </>
  );
}

export default function MemberPage() {
  const { id = '' } = useParams();
  const query = useRead('GET /admin/users/{id}', { params: { id } });
  return (
    <RecordPage
      query={query}
      parent={{ to: '/members', label: t('members') }}
      head={(member) => ({
        title: member.username,
        badges: (
          <>
            <Pill tone="muted">{t(member.role)}</Pill>
            <Pill tone={STATUS_TONES[member.status]}>{t(member.status)}</Pill>
          </>
        ),
        actions: <Actions {...member} />,
      })}
    >
      {(member) => <Activity {...member} />}
    </RecordPage>
  );
}
