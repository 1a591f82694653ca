import { Autocomplete, Checkbox, Stack } from '@mantine/core';
import type { PlatformId } from '@reseller/core';
import type { ItemOf, ReplyOf } from '@reseller/core/api';
import { useState } from 'react';
import { api, useRead } from '../../api/index.ts';
import { Form, useWriteForm } from '../../forms/index.ts';
import { common } from '../../i18n/index.ts';
import { type Column, DataTable, Loaded, SearchSelect, TwoLines } from '../../ui/index.ts';
import { type Remote, RemotePicker } from './RemotePicker.tsx';
import { t } from './words.ts';

export type Category = ItemOf<'GET /admin/mappings/{platform}/categories'>;
type Attributes = ReplyOf<'GET /admin/mappings/{platform}/remote-attributes'>;
type Attribute = Attributes['items'][number];

interface Mapping {
  platform: PlatformId;
  category: Category;
}

function AttributesForm({ platform, category, remote, items, sources }: Mapping & Attributes & { remote: Remote }) {
  const saved = remote.id === category.remote?.id ? category.attributes : undefined;
  const [showsOptional, setShowsOptional] = useState(false);
  const form = useWriteForm({
    initialValues: {
      choices: items.map(({ id, suggestedSource }) => {
        const choice = saved?.find((known) => known.id === id);
        return {
          id,
          source: choice ? choice.source : saved ? null : suggestedSource,
          fallback: choice?.fallback ?? '',
        };
      }),
    },
    toBody(read, { choices }) {
      for (const [index, { source, fallback }] of choices.entries()) {
        if (items[index]?.required && !source && !fallback)
          read.refuse(`choices.${index}.fallback`, t('sourceOrFallback'));
      }
      const made = choices.filter(({ source, fallback }) => source || fallback);
      return { remote, attributes: made.map((choice) => ({ ...choice, fallback: choice.fallback || null })) };
    },
    send: (body) =>
      api('PUT /admin/mappings/{platform}/categories/{categoryId}', {
        params: { platform, categoryId: category.categoryId },
        body,
      }),
    done: common('saved'),
  });
  const field = (row: Attribute, part: string) => form.getInputProps(`choices.${items.indexOf(row)}.${part}`);
  // A select shows only what it lists, and a saved choice may have left the list since.
  const withSaved = (listed: string[], row: Attribute, part: 'source' | 'fallback') => {
    const choice = saved?.find(({ id }) => id === row.id)?.[part];
    return [...new Set(choice ? [...listed, choice] : listed)];
  };
  const columns: Column<Attribute>[] = [
    {
      header: t('attribute'),
      cell: ({ name, required }) => <TwoLines below={required && t('required')}>{name}</TwoLines>,
    },
    {
      header: t('source'),
      cell: (row) => (
        <SearchSelect
          clearable
          aria-label={t('sourceOf', { name: row.name })}
          data={withSaved(sources, row, 'source')}
          {...field(row, 'source')}
        />
      ),
    },
    {
      header: t('fallback'),
      cell(row) {
        const input = {
          'aria-label': t('fallbackOf', { name: row.name }),
          data: withSaved(row.values, row, 'fallback'),
          ...field(row, 'fallback'),
        };
        return row.allowsCustom ? (
          <Autocomplete limit={100} {...input} />
        ) : (
          <SearchSelect clearable {...input} value={input.value || null} />
        );
      },
    },
  ];
  const started = form.getInitialValues().choices;
  const shown = items.filter(
    ({ required }, index) => required || showsOptional || started[index]?.source || started[index]?.fallback,
  );
  return (
    <Form
      form={form}
      otherActions={
        items.some(({ required }) => !required) && (
          <Checkbox
            me="auto"
            label={t('showOptional')}
            onChange={(event) => setShowsOptional(event.currentTarget.checked)}
          />
        )
      }
    >
      <DataTable rows={shown} columns={columns} empty={t('noAttributes')} />
    </Form>
  );
}

export function CategoryForm({ platform, category }: Mapping) {
  const { categoryId } = category;
  const [q, setQ] = useState('');
  const [remote, setRemote] = useState(category.remote);
  const matches = useRead('GET /admin/mappings/{platform}/remote-categories', {
    params: { platform },
    query: q ? { q } : { categoryId },
  });
  const attributes = useRead(
    'GET /admin/mappings/{platform}/remote-attributes',
    remote && { params: { platform }, query: { remoteId: remote.id, categoryId } },
  );
  return (
    <Stack gap="sm">
      <RemotePicker
        matches={matches}
        isSuggestion={!q}
        onSearch={setQ}
        value={remote}
        onChange={setRemote}
        error={null}
      />
      {remote && (
        <Loaded query={attributes}>
          {(reply) => (
            <AttributesForm key={remote.id} platform={platform} category={category} remote={remote} {...reply} />
          )}
        </Loaded>
      )}
    </Stack>
  );
}
