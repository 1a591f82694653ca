import { Radio, Stack, Text, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { common } from '../../i18n/index.ts';
import { Loaded, type Reading, TYPING_PAUSE_MS } from '../../ui/index.ts';
import { t } from './words.ts';

export interface Remote {
  id: string;
  name: string;
}

interface RemotePickerProps {
  matches: Reading<{ items: Remote[] }>;
  isSuggestion: boolean;
  onSearch(q: string): void;
  value: Remote | null;
  onChange(remote: Remote): void;
  error: ReactNode;
}

export function RemotePicker({ matches, isSuggestion, onSearch, value, onChange, error }: RemotePickerProps) {
  const search = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);
  // What is chosen stays in view whatever is searched for next.
  const withChosen = (items: Remote[]) =>
    value && !items.some(({ id }) => id === value.id) ? [value, ...items] : items;
  return (
    <>
      <TextInput
        type="search"
        label={t('search')}
        maxLength={100}
        data-autofocus
        onChange={(event) => search(event.currentTarget.value.trim())}
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      />
      <Loaded query={matches}>
        {({ items }) => (
          <Radio.Group label={t(isSuggestion ? 'suggested' : 'found')} value={value?.id ?? null} error={error}>
            <Stack gap={8} p={4} mah={200} style={{ overflowY: 'auto' }}>
              {withChosen(items).map((remote) => (
                <Radio key={remote.id} value={remote.id} label={remote.name} onChange={() => onChange(remote)} />
              ))}
              {items.length === 0 && <Text c="dimmed">{common('noMatch')}</Text>}
            </Stack>
          </Radio.Group>
        )}
      </Loaded>
    </>
  );
}
