import { Children, type ReactNode } from 'react';
import { useIsCramped } from './large-text.ts';
import { Stack } from './Stack.tsx';

/** Fields of equal width side by side or, at large text, one under another. */
export function Columns({ children }: { children: ReactNode }) {
  const fits = !useIsCramped();
  return (
    <Stack row={fits} gap="md" align="stretch">
      {Children.map(children, (child) => (
        <Stack grow={fits}>{child}</Stack>
      ))}
    </Stack>
  );
}
