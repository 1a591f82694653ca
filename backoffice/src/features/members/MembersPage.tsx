import { usePages } from '../../api/index.ts';
import { common, formatAmount } from '../../i18n/index.ts';
import {
  type Column,
  DialogButton,
  momentColumn,
  Page,
  PagedTable,
  Pill,
  SearchBox,
  Sheet,
  TextLink,
  useAddressValue,
} from '../../ui/index.ts';
import { type Member, NewMemberForm, STATUS_TONES } from './forms.tsx';
import { t } from './words.ts';

const COLUMNS: Column<Member>[] = [
  { header: t('username'), cell: (member) => <TextLink to={`/members/${member.id}`}>{member.username}</TextLink> },
  { header: t('email'), cell: (member) => member.email },
  { header: t('role'), cell: (member) => t(member.role) },
  { header: t('reference'), cell: (member) => member.role !== 'staff' && member.reference },
  { header: common('status'), cell: ({ status }) => <Pill tone={STATUS_TONES[status]}>{t(status)}</Pill> },
  momentColumn((member) => member.createdAt, t('since')),
  { header: t('balance'), kind: 'figure', cell: (member) => member.role !== 'staff' && formatAmount(member.balance) },
];

export default function MembersPage() {
  const [q] = useAddressValue('q');
  const members = usePages('GET /admin/users', { query: { q } });
  return (
    <Page
      title={t('members')}
      actions={
        <DialogButton variant="filled" label={t('add')}>
          <NewMemberForm />
        </DialogButton>
      }
    >
      <SearchBox label={t('search')} />
      <Sheet flush>
        <PagedTable query={members} columns={COLUMNS} empty={common('noMatch')} />
      </Sheet>
    </Page>
  );
}
