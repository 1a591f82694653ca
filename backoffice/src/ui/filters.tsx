import { Chip, Group, Kbd, TextInput } from '@mantine/core';
import { useDebouncedCallback, useHotkeys } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useId, useRef } from 'react';
import { useSearchParams } from 'react-router';
import { common } from '../i18n/index.ts';

/** Filters live in the address, so that Back, a reload and a link from Today all find the same list. */
export function useAddressValue(name: string) {
  const [params, setParams] = useSearchParams();
  function set(value: string | null) {
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  }
  return [params.get(name) || undefined, set] as const;
}

/** The first choice is the default. */
export function useFilter<const Value extends string>(
  name: string,
  values: readonly [Value, ...Value[]],
  labelOf: (value: Value) => string,
) {
  const [chosen, onChange] = useAddressValue(name);
  const value = values.find((known) => known === chosen) ?? values[0];
  return { value, onChange, choices: values.map((choice) => ({ value: choice, label: labelOf(choice) })) };
}

export function FilterChips({ value, onChange, choices }: ReturnType<typeof useFilter<string>>) {
  const name = useId();
  return (
    <Chip.Group value={value} onChange={onChange}>
      <Group gap={6} role="radiogroup" aria-label={common('show')}>
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            name={name}
            value={choice.value}
            icon={null}
            variant={choice.value === value ? 'filled' : 'outline'}
            styles={{ label: { paddingInline: 14 } }}
          >
            {choice.label}
          </Chip>
        ))}
      </Group>
    </Chip.Group>
  );
}

export const TYPING_PAUSE_MS = 250;

/** Writes `q` in the address. */
export function SearchBox({ label }: { label: string }) {
  const [q, setQ] = useAddressValue('q');
  const search = useDebouncedCallback(setQ, TYPING_PAUSE_MS);
  const input = useRef<HTMLInputElement>(null);
  useHotkeys([['/', () => input.current?.select()]]);
  return (
    <TextInput
      ref={input}
      type="search"
      w={340}
      maw="100%"
      maxLength={200}
      aria-label={label}
      placeholder={label}
      defaultValue={q}
      onChange={(event) => search(event.currentTarget.value.trim())}
      leftSection={<Search size={16} />}
      rightSection={
        <Kbd size="xs" aria-hidden>
          /
        </Kbd>
      }
    />
  );
}
