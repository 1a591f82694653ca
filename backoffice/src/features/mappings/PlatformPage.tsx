import { Alert } from '@mantine/core';
import { PLATFORM_IDS, PLATFORM_NAMES, type PlatformId } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import { useState } from 'react';
import { Navigate, useParams } from 'react-router';
import { api, useRead } from '../../api/index.ts';
import { Form, useWriteForm } from '../../forms/index.ts';
import { common, formatCount } from '../../i18n/index.ts';
import { type Column, DataTable, DialogButton, Empty, IN_ROW, Loaded, Page, Pill, Sheet } from '../../ui/index.ts';
import { type Category, CategoryForm } from './CategoryForm.tsx';
import { Readiness } from './Readiness.tsx';
import { type Remote, RemotePicker } from './RemotePicker.tsx';
import { t } from './words.ts';

type Brand = ItemOf<'GET /admin/mappings/{platform}/brands'>;

const remoteColumn: Column<{ remote: Remote | null }> = {
  header: t('onPlatform'),
  cell: ({ remote }) => remote?.name ?? <Pill tone="warning">{t('unmapped')}</Pill>,
};

const mapButton = (remote: Remote | null) => ({
  ...IN_ROW,
  label: t(remote ? 'change' : 'map'),
  color: remote ? 'muted' : undefined,
});

function BrandForm({ platform, brand, remote }: Brand & { platform: PlatformId }) {
  const [q, setQ] = useState('');
  const matches = useRead('GET /admin/mappings/{platform}/remote-brands', {
    params: { platform },
    query: { q: q || brand },
  });
  const form = useWriteForm({
    initialValues: { remote },
    toBody(read, values) {
      if (!values.remote) read.refuse('remote', t('choose'));
      return values.remote ?? { id: '', name: '' };
    },
    send: (chosen) =>
      api('PUT /admin/mappings/{platform}/brands', { params: { platform }, body: { brand, remote: chosen } }),
    done: common('saved'),
  });
  return (
    <Form form={form}>
      <RemotePicker
        matches={matches}
        isSuggestion={!q}
        onSearch={setQ}
        value={form.values.remote}
        onChange={(chosen) => form.setFieldValue('remote', chosen)}
        error={form.errors.remote}
      />
    </Form>
  );
}

function Categories({ platform }: { platform: PlatformId }) {
  const query = useRead('GET /admin/mappings/{platform}/categories', { params: { platform } });
  const columns: Column<Category>[] = [
    { header: t('ourCategory'), cell: ({ path }) => path },
    remoteColumn,
    { header: t('ready'), kind: 'short', cell: ({ ready, products }) => <Readiness ready={ready} total={products} /> },
    {
      cell: (category) => (
        <DialogButton key={category.categoryId} {...mapButton(category.remote)} title={category.path} width={760}>
          <CategoryForm platform={platform} category={category} />
        </DialogButton>
      ),
    },
  ];
  return (
    <Sheet title={t('categories')} flush>
      <Loaded query={query}>
        {({ items }) => <DataTable rows={items} columns={columns} empty={t('noProducts')} />}
      </Loaded>
    </Sheet>
  );
}

function Brands({ platform }: { platform: PlatformId }) {
  const query = useRead('GET /admin/mappings/{platform}/brands', { params: { platform } });
  const columns: Column<Brand>[] = [
    { header: t('ourBrand'), cell: ({ brand }) => brand },
    remoteColumn,
    { header: common('products'), kind: 'figure', cell: ({ products }) => formatCount(products) },
    {
      cell: (row) => (
        <DialogButton key={row.brand} {...mapButton(row.remote)} title={row.brand}>
          <BrandForm platform={platform} {...row} />
        </DialogButton>
      ),
    },
  ];
  return (
    <Sheet title={t('brands')} flush>
      <Loaded query={query}>
        {({ items }) => <DataTable rows={items} columns={columns} empty={t('noProducts')} />}
      </Loaded>
    </Sheet>
  );
}

function Lists({ platform, needsCategory, needsBrand, hasConnection }: ItemOf<'GET /admin/mappings'>) {
  if (!needsCategory && !needsBrand) return <Empty>{t('nothingToMap')}</Empty>;
  return (
    <>
      {!hasConnection && <Alert color="warning">{t('noConnectionHint')}</Alert>}
      {needsCategory && <Categories platform={platform} />}
      {needsBrand && <Brands platform={platform} />}
    </>
  );
}

export default function PlatformPage() {
  const params = useParams();
  const platform = PLATFORM_IDS.find((id) => id === params.platform);
  const query = useRead('GET /admin/mappings', {});
  if (!platform) return <Navigate to="/mappings" replace />;
  const state = query.data?.items.find((item) => item.platform === platform);
  return (
    <Page
      title={PLATFORM_NAMES[platform]}
      parent={{ to: '/mappings', label: t('mappings') }}
      actions={state && <Readiness {...state} />}
    >
      <Loaded query={query}>{() => state && <Lists {...state} />}</Loaded>
    </Page>
  );
}
