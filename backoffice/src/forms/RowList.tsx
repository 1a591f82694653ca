import { ActionIcon, Button, Group, Input, Stack } from '@mantine/core';
import { Plus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { common } from '../i18n/index.ts';

interface RowListProps {
  form: { insertListItem(path: string, item: never): void; removeListItem(path: string, index: number): void };
  path: string;
  rows: unknown[];
  blank: object;
  label: string;
  addLabel: string;
  fewest?: number;
  /** Is given the row's path, such as `variants.0`. Only the first row shows its labels. */
  children(rowPath: string, labelled: (label: string) => object): ReactNode;
}

/** A list in a form, whose rows can be added and removed. */
export function RowList({ form, path, rows, blank, label, addLabel, fewest = 0, children }: RowListProps) {
  return (
    <Stack gap={6} role="group" aria-label={label}>
      <Input.Label labelElement="div">{label}</Input.Label>
      {[...rows.keys()].map((index) => (
        <Group key={index} gap="xs" align="start" wrap="nowrap">
          <Group gap="xs" align="start" flex={1} grow>
            {children(`${path}.${index}`, (name) =>
              index === 0 ? { label: name, labelProps: { c: 'dimmed', fz: 'xs' } } : { 'aria-label': name },
            )}
          </Group>
          <ActionIcon
            variant="subtle"
            color="muted"
            size={36}
            mt={index === 0 ? 23 : 0}
            aria-label={common('remove')}
            disabled={rows.length <= fewest}
            onClick={() => form.removeListItem(path, index)}
          >
            <X size={16} />
          </ActionIcon>
        </Group>
      ))}
      <Button
        variant="subtle"
        size="compact-sm"
        w="fit-content"
        leftSection={<Plus size={14} />}
        onClick={() => form.insertListItem(path, { ...blank } as never)}
      >
        {addLabel}
      </Button>
    </Stack>
  );
}
