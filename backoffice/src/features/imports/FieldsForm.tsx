import { MultiSelect, NativeSelect, SimpleGrid, Text, TextInput, Title } from '@mantine/core';
import { api } from '../../api/index.ts';
import { FigureInput, Form, RowList, useWriteForm } from '../../forms/index.ts';
import { common } from '../../i18n/index.ts';
import { type Column, DataTable, ignoringAccents, TwoLines } from '../../ui/index.ts';
import type { Preview } from './status.tsx';
import { FIELDS, fieldName } from './terms.ts';
import { readMapping, typedMapping } from './typed-mapping.ts';
import { t } from './words.ts';

const FIELD_ROWS = FIELDS.map((id) => ({ id }));

const DECIMAL_MARKS = [
  { value: '', label: t('decimalMark.auto') },
  { value: ',', label: t('decimalMark.comma') },
  { value: '.', label: t('decimalMark.point') },
];
const VAT_RULES = [
  { value: '', label: t('vat.auto') },
  { value: 'included', label: t('vat.included') },
  { value: 'add', label: t('vat.add') },
];

export function FieldsForm({ id, mapping, columns }: Preview) {
  const form = useWriteForm({
    initialValues: typedMapping(mapping),
    toBody: readMapping,
    send: (body) => api('PUT /admin/imports/{id}/mapping', { params: { id }, body }),
  });
  const samples = new Map(columns.map((column) => [column.name, column.samples]));
  const chosenFor = (field: string) => form.values.fields[field] ?? [];
  const samplesOf = (names: string[]) => (
    <Text size="xs" c="dimmed" lineClamp={1} style={{ overflowWrap: 'anywhere' }}>
      {names.flatMap((name) => samples.get(name) ?? []).join(' · ')}
    </Text>
  );
  const table: Column<{ id: string }>[] = [
    { header: t('field'), kind: 'short', width: 150, cell: (field) => fieldName(field.id) },
    {
      header: t('column'),
      width: 360,
      cell: (field) => (
        <MultiSelect
          searchable
          hidePickedOptions
          aria-label={fieldName(field.id)}
          placeholder={chosenFor(field.id).length > 0 ? undefined : t('notRead')}
          data={[...samples.keys()]}
          filter={ignoringAccents}
          nothingFoundMessage={common('noMatch')}
          renderOption={({ option }) => <TwoLines below={samplesOf([option.value])}>{option.value}</TwoLines>}
          {...form.getInputProps(`fields.${field.id}`)}
        />
      ),
    },
    { header: t('samples'), cell: (field) => samplesOf(chosenFor(field.id)) },
  ];
  return (
    <Form form={form} submitLabel={t('previewAgain')}>
      <Text c="dimmed">{t('fieldsHint')}</Text>
      <DataTable rows={FIELD_ROWS} columns={table} />
      <Title order={2}>{t('values')}</Title>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <NativeSelect label={t('decimalMark')} data={DECIMAL_MARKS} {...form.getInputProps('decimalMark')} />
        <NativeSelect label={t('vat')} data={VAT_RULES} {...form.getInputProps('vat')} />
        <FigureInput label={t('inStockCount')} description={t('inStockHint')} {...form.getInputProps('inStockCount')} />
        <FigureInput
          unit="₺"
          label={t('fallbackShipping')}
          description={t('fallbackShippingHint')}
          {...form.getInputProps('shippingCost')}
        />
      </SimpleGrid>
      <RowList
        form={form}
        path="rates"
        rows={form.values.rates}
        blank={{ code: '', rate: '' }}
        label={t('rates')}
        addLabel={t('addRate')}
      >
        {(row, labelled) => (
          <>
            <TextInput {...labelled(t('currencyCode'))} {...form.getInputProps(`${row}.code`)} />
            <FigureInput unit="₺" {...labelled(t('rate'))} {...form.getInputProps(`${row}.rate`)} />
          </>
        )}
      </RowList>
    </Form>
  );
}
