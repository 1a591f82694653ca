import type { ComponentProps } from 'react';
import { Amount } from './Amount.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

type AmountRowProps = Pick<ComponentProps<typeof Amount>, 'value' | 'kind' | 'maskable' | 'strong'> & { label: string };

/** One line of a sum. A screen reader says its label and figure together. */
export function AmountRow({ label, ...amount }: AmountRowProps) {
  return (
    <Stack accessible row gap="md" justify="space-between">
      <Text color={amount.strong ? 'ink' : 'muted'} strong={amount.strong} style={{ flexShrink: 1 }}>
        {label}
      </Text>
      <Amount {...amount} align="end" />
    </Stack>
  );
}
