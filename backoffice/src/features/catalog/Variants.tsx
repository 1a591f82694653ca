import { Checkbox, Group } from '@mantine/core';
import { useState } from 'react';
import { api, isRefusal } from '../../api/index.ts';
import { FigureInput, Form, useWriteForm } from '../../forms/index.ts';
import { common, formatAmount, formatCount, formatOptions, parseAmount, WordedError } from '../../i18n/index.ts';
import { type Column, DataTable, DialogButton, IN_ROW, Sheet, TwoLines } from '../../ui/index.ts';
import { type Product, readNewVariants, readVariant, typedVariant, type Variant, VariantFields } from './fields.tsx';
import { SaleState } from './ProductTable.tsx';
import { t } from './words.ts';

function StockForm({ productId, variant }: { productId: string; variant: Variant }) {
  // What the person saw when they began. A refresh behind the dialog must not move it.
  const [expectedStock, setExpectedStock] = useState(variant.stock);
  async function explainChange(error: unknown): Promise<never> {
    if (!isRefusal(error, 'stock_changed')) throw error;
    const { variants } = await api('GET /products/{id}', { params: { id: productId } });
    const now = variants.find(({ id }) => id === variant.id)?.stock ?? 0;
    setExpectedStock(now);
    throw new WordedError(t('stockChanged', { before: expectedStock, now }), 'stock');
  }
  const form = useWriteForm({
    initialValues: { stock: String(variant.stock) },
    toBody: (read) => ({ stock: read.count('stock'), expectedStock }),
    send: (body) => api('PATCH /admin/variants/{id}', { params: { id: variant.id }, body }).catch(explainChange),
    done: common('saved'),
  });
  return (
    <Form form={form}>
      <FigureInput
        label={t('sellable')}
        description={variant.reserved ? t('sellableHint', { count: variant.reserved }) : undefined}
        data-autofocus
        {...form.getInputProps('stock')}
        onFocus={(event) => event.currentTarget.select()}
      />
    </Form>
  );
}

function EditForm({ variant }: { variant: Variant }) {
  const form = useWriteForm({
    initialValues: { ...typedVariant(variant), active: variant.active ?? true },
    toBody: (read, { options, active }) => ({ ...readVariant(read, options), active }),
    send: (body): Promise<unknown> =>
      api('PATCH /admin/variants/{id}', { params: { id: variant.id }, body: form.changedOf(body) }),
    done: common('saved'),
  });
  const newPrice = form.isDirty('resellerPrice') && parseAmount(form.values.resellerPrice);
  return (
    <Form form={form} submitLabel={newPrice ? t('saveAt', { amount: formatAmount(newPrice) }) : undefined}>
      <VariantFields form={form} />
      <Checkbox label={t('active')} {...form.getInputProps('active', { type: 'checkbox' })} />
    </Form>
  );
}

function AddForm({ product }: { product: Product }) {
  const [first] = product.variants;
  const options = Object.fromEntries(Object.keys(first?.options ?? {}).map((name) => [name, '']));
  const form = useWriteForm({
    initialValues: { variants: [typedVariant({ resellerPrice: first?.resellerPrice, options })] },
    // Without the null, the server would take a known sku as an edit.
    toBody: (read, { variants }) => ({
      variants: readNewVariants(read, variants).map((variant) => ({ ...variant, expectedStock: null })),
    }),
    send: (body) => api('PATCH /admin/products/{id}', { params: { id: product.id }, body }),
    done: common('saved'),
  });
  return (
    <Form form={form}>
      <VariantFields form={form} isNew />
    </Form>
  );
}

export function Variants({ product }: { product: Product }) {
  const columns: Column<Variant>[] = [
    { header: common('sku'), cell: ({ sku, barcode }) => <TwoLines below={barcode}>{sku}</TwoLines> },
    { header: t('options'), cell: ({ options }) => formatOptions(options) || '—' },
    {
      header: common('status'),
      cell: (variant) => <SaleState active={product.active && variant.active} stock={variant.stock} />,
    },
    { header: t('resellerPrice'), kind: 'figure', cell: ({ resellerPrice }) => formatAmount(resellerPrice) },
    {
      header: t('customerPrice'),
      kind: 'figure',
      cell: ({ customerPrice }) => (customerPrice ? formatAmount(customerPrice) : '—'),
    },
    { header: t('reserved'), kind: 'figure', cell: ({ reserved = 0 }) => formatCount(reserved) },
    { header: t('stock'), kind: 'figure', cell: ({ stock }) => <b>{formatCount(stock)}</b> },
    {
      cell: (variant) => (
        <Group gap={6} justify="end" wrap="nowrap">
          <DialogButton {...IN_ROW} label={t('setStock')} title={t('stockOf', { sku: variant.sku })}>
            <StockForm productId={product.id} variant={variant} />
          </DialogButton>
          <DialogButton {...IN_ROW} color="muted" label={common('edit')} title={variant.sku} width={560}>
            <EditForm variant={variant} />
          </DialogButton>
        </Group>
      ),
    },
  ];
  return (
    <Sheet
      title={t('variants')}
      actions={
        <DialogButton size="xs" label={t('addVariant')} width={560}>
          <AddForm product={product} />
        </DialogButton>
      }
      flush
    >
      <DataTable rows={product.variants} columns={columns} />
    </Sheet>
  );
}
