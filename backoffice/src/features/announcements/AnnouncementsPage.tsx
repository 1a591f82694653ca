import { Group, Text, Textarea, TextInput } from '@mantine/core';
import type { ItemOf } from '@reseller/core/api';
import { api, usePages } from '../../api/index.ts';
import { Confirm, Form, useWriteForm } from '../../forms/index.ts';
import { common, defineWords } from '../../i18n/index.ts';
import { type Column, DialogButton, IN_ROW, momentColumn, Page, PagedTable, Sheet } from '../../ui/index.ts';

const t = defineWords({
  announcements: ['Announcements', 'Duyurular'],
  announcement: ['Announcement', 'Duyuru'],
  add: ['New announcement', 'Yeni duyuru'],
  title: ['Title', 'Başlık'],
  body: ['Text', 'Metin'],
  post: ['Send to every member', 'Tüm üyelere gönder'],
  withdraw: ['Withdraw', 'Geri çek'],
  withdrawHint: ['“{{title}}” disappears from every member’s app.', '“{{title}}” tüm üyelerin uygulamasından kalkar.'],
  none: [
    'No announcements yet. Tell members about new goods, prices or holidays.',
    'Henüz duyuru yok. Üyelere yeni ürünleri, fiyatları veya tatilleri duyurun.',
  ],
});

type Announcement = ItemOf<'GET /announcements'>;

function AnnouncementForm({ id, title = '', body: text = '' }: Partial<Announcement>) {
  const form = useWriteForm({
    initialValues: { title, body: text },
    toBody: (read) => ({ title: read.text('title'), body: read.text('body') }),
    send: (body) =>
      id ? api('PUT /admin/announcements/{id}', { params: { id }, body }) : api('POST /admin/announcements', { body }),
    done: common('saved'),
  });
  return (
    <Form form={form} submitLabel={id ? undefined : t('post')}>
      <TextInput label={t('title')} data-autofocus {...form.getInputProps('title')} />
      <Textarea label={t('body')} rows={8} resize="vertical" {...form.getInputProps('body')} />
    </Form>
  );
}

const COLUMNS: Column<Announcement>[] = [
  {
    header: t('announcement'),
    cell: ({ title, body }) => (
      <>
        <Text fw={600}>{title}</Text>
        <Text c="dimmed" lineClamp={2}>
          {body}
        </Text>
      </>
    ),
  },
  momentColumn(({ publishedAt }) => publishedAt),
  {
    cell: (item) => (
      <Group gap={6} justify="end" wrap="nowrap">
        <DialogButton {...IN_ROW} color="muted" label={t('withdraw')}>
          <Confirm
            send={() => api('DELETE /admin/announcements/{id}', { params: { id: item.id } })}
            submitLabel={t('withdraw')}
            danger
          >
            {t('withdrawHint', { title: item.title })}
          </Confirm>
        </DialogButton>
        <DialogButton {...IN_ROW} label={common('edit')} width={600}>
          <AnnouncementForm {...item} />
        </DialogButton>
      </Group>
    ),
  },
];

export default function AnnouncementsPage() {
  const announcements = usePages('GET /announcements', {});
  return (
    <Page
      title={t('announcements')}
      actions={
        <DialogButton variant="filled" label={t('add')} width={600}>
          <AnnouncementForm />
        </DialogButton>
      }
    >
      <Sheet flush>
        <PagedTable query={announcements} columns={COLUMNS} empty={t('none')} />
      </Sheet>
    </Page>
  );
}
