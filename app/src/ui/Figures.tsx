import type { Minor } from '@reseller/core';
import { formatCount } from '../i18n/index.ts';
import { Amount } from './Amount.tsx';
import { useIsCramped } from './large-text.ts';
import { Spread } from './Spread.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import type { ColorName } from './theme.ts';

interface Figure {
  label: string;
  /** A number is a count; anything else is an amount, or null where there is none. */
  value: number | Minor | string | null;
  color?: ColorName;
}

/** A few labelled figures side by side or, at large text, a line each. An amount never breaks. */
export function Figures({ figures, large }: { figures: readonly Figure[]; large?: boolean }) {
  const fits = !useIsCramped();
  const variant = large && fits ? 'heading' : 'body';
  const Cell = fits ? Stack : Spread;
  return (
    <Stack row={fits} wrap={fits} gap={fits ? 'md' : 'xs'} align={fits ? 'flex-end' : 'stretch'}>
      {figures.map(({ label, value, color }) => (
        <Cell key={label} accessible style={{ flexGrow: 1, minWidth: 88 }}>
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
        </Cell>
      ))}
    </Stack>
  );
}
