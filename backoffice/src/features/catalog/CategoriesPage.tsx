import { Group } from '@mantine/core';
import { api } from '../../api/index.ts';
import { OneTextForm } from '../../forms/index.ts';
import { common } from '../../i18n/index.ts';
import { type Column, DataTable, DialogButton, IN_ROW, Loaded, Page, Sheet, TextLink } from '../../ui/index.ts';
import { useCategories } from './use-categories.ts';
import { t } from './words.ts';

const NAME_FORM = { field: 'name', label: t('name'), submitLabel: common('save'), done: common('saved') };

const create = (parentId?: string) => (name: string) => api('POST /admin/categories', { body: { name, parentId } });

const COLUMNS: Column<{ value: string; label: string; name: string }>[] = [
  {
    header: t('category'),
    cell: ({ value, label }) => <TextLink to={`/products?category=${value}`}>{label}</TextLink>,
  },
  {
    cell: ({ value: id, label, name: initial }) => (
      <Group key={id} gap={6} justify="end" wrap="nowrap">
        <DialogButton {...IN_ROW} color="muted" label={t('addUnder')} title={`${t('newCategory')}: ${label} ›`}>
          <OneTextForm {...NAME_FORM} send={create(id)} />
        </DialogButton>
        <DialogButton {...IN_ROW} label={t('rename')}>
          <OneTextForm
            {...NAME_FORM}
            initial={initial}
            send={(name) => api('PATCH /admin/categories/{id}', { params: { id }, body: { name } })}
          />
        </DialogButton>
      </Group>
    ),
  },
];

export default function CategoriesPage() {
  const categories = useCategories();
  return (
    <Page
      title={t('categories')}
      parent={{ to: '/products', label: t('catalog') }}
      actions={
        <DialogButton variant="filled" label={t('newCategory')}>
          <OneTextForm {...NAME_FORM} send={create()} />
        </DialogButton>
      }
    >
      <Sheet flush>
        <Loaded query={categories}>
          {(rows) => <DataTable rows={rows} columns={COLUMNS} empty={t('noCategories')} />}
        </Loaded>
      </Sheet>
    </Page>
  );
}
