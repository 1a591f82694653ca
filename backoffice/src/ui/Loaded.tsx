import { Alert, Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { common, describeError } from '../i18n/index.ts';

export interface Reading<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

export function Failure({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  return (
    <Alert color="negative" py="xs">
      <Group justify="space-between">
        <Text c="negative" flex={1}>
          {describeError(error)}
        </Text>
        {onRetry && (
          <Button size="xs" variant="default" onClick={() => onRetry()}>
            {common('retry')}
          </Button>
        )}
      </Group>
    </Alert>
  );
}

export function Loading() {
  return (
    <Stack p="md" role="status" aria-label={common('loading')} aria-busy>
      <Skeleton h={18} w="40%" />
      <Skeleton h={18} />
      <Skeleton h={18} w="75%" />
    </Stack>
  );
}

export function Empty({ children }: { children: ReactNode }) {
  return (
    <Text c="dimmed" ta="center" p="xl">
      {children}
    </Text>
  );
}

/** What was read stays in view under the error of a later refresh. */
export function Loaded<Data>({ query, children }: { query: Reading<Data>; children: (data: Data) => ReactNode }) {
  return (
    <>
      {query.error ? <Failure error={query.error} onRetry={query.refetch} /> : null}
      {query.data === undefined ? !query.error && <Loading /> : children(query.data)}
    </>
  );
}
