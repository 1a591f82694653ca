import { Checkbox, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { ReplyOf } from '@reseller/core/api';
import type { ComponentProps } from 'react';
import { FigureInput, type Reader, RowList } from '../../forms/index.ts';
import { common, problemWords, toTyped } from '../../i18n/index.ts';
import { SearchSelect } from '../../ui/index.ts';
import { useCategories } from './use-categories.ts';
import { t } from './words.ts';

export type Product = ReplyOf<'GET /products/{id}'>;
export type Variant = Product['variants'][number];

type Pairs = { name: string; value: string }[];
type AnyForm = ComponentProps<typeof RowList>['form'] & {
  getInputProps(path: string, options?: { type: 'checkbox' }): { value?: unknown } & object;
};

const pairsOf = (dictionary: Record<string, string> = {}): Pairs =>
  Object.entries(dictionary).map(([name, value]) => ({ name, value }));

function readPairs(read: Reader, path: string, pairs: Pairs): Record<string, string> {
  const dictionary = new Map<string, string>();
  for (const [index, pair] of pairs.entries()) {
    if (!(pair.name + pair.value).trim()) continue;
    const name = read.text(`${path}.${index}.name`);
    if (dictionary.has(name)) read.refuse(`${path}.${index}.name`, problemWords('taken'));
    dictionary.set(name, read.text(`${path}.${index}.value`));
  }
  return Object.fromEntries(dictionary);
}

const inputsOf =
  (form: AnyForm, prefix = '') =>
  (path: string): object =>
    form.getInputProps(prefix + path);

function PairList({ form, path, ...labels }: { form: AnyForm; path: string; label: string; addLabel: string }) {
  const field = inputsOf(form);
  return (
    <RowList
      form={form}
      path={path}
      rows={form.getInputProps(path).value as Pairs}
      blank={{ name: '', value: '' }}
      {...labels}
    >
      {(row, labelled) =>
        (['name', 'value'] as const).map((part) => (
          <TextInput key={part} {...labelled(t(part))} {...field(`${row}.${part}`)} />
        ))
      }
    </RowList>
  );
}

export const typedProduct = (product: Partial<Product>) => ({
  name: product.name ?? '',
  categoryId: product.categoryId ?? null,
  brand: product.brand ?? '',
  description: product.descriptionHtml || product.description || '',
  shippingCost: toTyped(product.shippingCost),
  vatPct: toTyped(product.vatPct),
  desi: toTyped(product.desi),
  weightKg: toTyped(product.weightKg),
  attributes: pairsOf(product.attributes),
  active: product.active ?? true,
});

export const readProduct = (read: Reader, values: ReturnType<typeof typedProduct>) => ({
  name: read.text('name'),
  categoryId: read.text('categoryId'),
  brand: read.optional(read.text, 'brand') ?? null,
  description: values.description,
  shippingCost: read.amount('shippingCost'),
  vatPct: read.optional(read.count, 'vatPct'),
  desi: read.optional(read.measure, 'desi'),
  weightKg: read.optional(read.measure, 'weightKg'),
  attributes: readPairs(read, 'attributes', values.attributes),
  active: values.active,
});

export function ProductFields({ form }: { form: AnyForm }) {
  const categories = useCategories().data;
  const field = inputsOf(form);
  const isActive: object = form.getInputProps('active', { type: 'checkbox' });
  return (
    <>
      <TextInput label={t('name')} {...field('name')} />
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <SearchSelect
          label={t('category')}
          data={categories}
          allowDeselect={false}
          description={categories?.length === 0 && t('noCategories')}
          {...field('categoryId')}
        />
        <TextInput label={t('brand')} {...field('brand')} />
      </SimpleGrid>
      <SimpleGrid cols={{ base: 2, sm: 4 }}>
        <FigureInput unit="₺" label={t('shippingCost')} {...field('shippingCost')} />
        <FigureInput unit="%" label={t('vatPct')} {...field('vatPct')} />
        <FigureInput label={t('desi')} {...field('desi')} />
        <FigureInput label={t('weightKg')} {...field('weightKg')} />
      </SimpleGrid>
      <Textarea
        label={t('description')}
        description={t('descriptionHint')}
        rows={4}
        resize="vertical"
        {...field('description')}
      />
      <PairList form={form} path="attributes" label={t('attributes')} addLabel={t('addAttribute')} />
      <Checkbox label={t('active')} {...isActive} />
    </>
  );
}

export const typedVariant = (variant: Partial<Variant>) => ({
  sku: variant.sku ?? '',
  stock: '',
  barcode: variant.barcode ?? '',
  resellerPrice: toTyped(variant.resellerPrice),
  customerPrice: toTyped(variant.customerPrice),
  options: pairsOf(variant.options),
});

/** Where a new variant sits in a form, as in the request. */
const NEW_VARIANT = 'variants.0.';

export const readVariant = (read: Reader, options: Pairs, prefix = '') => ({
  resellerPrice: read.amount(`${prefix}resellerPrice`),
  customerPrice: read.optional(read.amount, `${prefix}customerPrice`) ?? null,
  barcode: read.optional(read.text, `${prefix}barcode`),
  options: readPairs(read, `${prefix}options`, options),
});

export const readNewVariants = (read: Reader, variants: ReturnType<typeof typedVariant>[]) =>
  variants.map(({ options }) => ({
    sku: read.text(`${NEW_VARIANT}sku`),
    stock: read.count(`${NEW_VARIANT}stock`),
    ...readVariant(read, options, NEW_VARIANT),
  }));

export function VariantFields({ form, isNew }: { form: AnyForm; isNew?: boolean }) {
  const prefix = isNew ? NEW_VARIANT : '';
  const field = inputsOf(form, prefix);
  return (
    <>
      <SimpleGrid cols={2} verticalSpacing="sm">
        {isNew && <TextInput label={common('sku')} data-autofocus {...field('sku')} />}
        {isNew && <FigureInput label={t('stock')} {...field('stock')} />}
        <FigureInput unit="₺" label={t('resellerPrice')} data-autofocus {...field('resellerPrice')} />
        <FigureInput
          unit="₺"
          label={t('customerPrice')}
          description={t('customerPriceHint')}
          {...field('customerPrice')}
        />
        <TextInput label={common('barcode')} description={isNew && t('barcodeHint')} {...field('barcode')} />
      </SimpleGrid>
      <PairList form={form} path={`${prefix}options`} label={t('options')} addLabel={t('addOption')} />
    </>
  );
}
