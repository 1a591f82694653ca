import type { Minor } from '@reseller/core';
import { formatCount } from '../i18n/index.ts';
import { Amount } from './Amount.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import type { ColorName } from './theme.ts';

interface Figure {
  label: string;
  /** A number is a count; anything else is an amount, or null where there is none. */
  value: number | Minor | string | null;
  color?: ColorName;
}

/** A few labelled figures side by side. One that does not fit moves down whole, so an amount never breaks. */
export function Figures({ figures, large }: { figures: readonly Figure[]; large?: boolean }) {
  const variant = large ? 'heading' : 'body';
  return (
    <Stack row wrap gap="md" align="flex-end">
      {figures.map(({ label, value, color }) => (
        <Stack key={label} accessible style={{ flexGrow: 1, minWidth: 88 }}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          {typeof value === 'number' || value === null ? (
            <Text strong variant={variant} color={color}>
              {value === null ? '–' : formatCount(value)}
            </Text>
          ) : (
            <Amount strong variant={variant} color={color} value={value} />
          )}
        </Stack>
      ))}
    </Stack>
  );
}
