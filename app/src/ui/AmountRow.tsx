import type { ComponentProps } from 'react';
import { Amount } from './Amount.tsx';
import { Spread } from './Spread.tsx';
import { Text } from './Text.tsx';

type AmountRowProps = Pick<ComponentProps<typeof Amount>, 'value' | 'kind' | 'maskable' | 'strong' | 'variant'> & {
  label: string;
};

/** One line of a sum. A screen reader says its label and figure together. */
export function AmountRow({ label, ...amount }: AmountRowProps) {
  return (
    <Spread accessible>
      <Text variant={amount.variant} color={amount.strong ? 'ink' : 'muted'} strong={amount.strong}>
        {label}
      </Text>
      <Amount {...amount} align="end" style={{ flexGrow: 1 }} />
    </Spread>
  );
}
