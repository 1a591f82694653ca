import { Anchor, Box, Group, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { common } from '../i18n/index.ts';
import { Loaded, type Reading } from './Loaded.tsx';

interface PageProps {
  title: string;
  parent?: { to: string; label: string };
  badges?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, parent, badges, actions, children }: PageProps) {
  return (
    <Stack maw={1400}>
      <title>{`${title} · ${common('backOffice')}`}</title>
      <div>
        {parent && (
          <Anchor component={Link} to={parent.to} size="sm">
            ‹ {parent.label}
          </Anchor>
        )}
        <Group justify="space-between" mih={36}>
          <Group gap="sm">
            <Title style={{ overflowWrap: 'anywhere' }}>{title}</Title>
            {badges}
          </Group>
          <Group gap="xs">{actions}</Group>
        </Group>
      </div>
      {children}
    </Stack>
  );
}

interface RecordPageProps<Data> {
  query: Reading<Data>;
  parent: { to: string; label: string };
  head(data: Data): Pick<PageProps, 'title' | 'badges' | 'actions'>;
  children(data: Data): ReactNode;
}

/** A page about one thing, which bears its list's name until that has loaded. */
export function RecordPage<Data>({ query, parent, head, children }: RecordPageProps<Data>) {
  return (
    <Page parent={parent} {...(query.data === undefined ? { title: parent.label } : head(query.data))}>
      <Loaded query={query}>{children}</Loaded>
    </Page>
  );
}

interface SheetProps {
  title?: string;
  hint?: string;
  actions?: ReactNode;
  /** For a table, which runs from edge to edge. */
  flush?: boolean;
  children: ReactNode;
}

export function Sheet({ title, hint, actions, flush, children }: SheetProps) {
  return (
    <Paper component="section" aria-label={title} radius="lg" miw={0} style={{ overflow: 'clip' }}>
      {(title || actions) && (
        <Group justify="space-between" px="md" pt="sm" pb={flush ? 4 : 0}>
          {title && (
            <Box flex={1} miw={160}>
              <Title order={2}>{title}</Title>
              {hint && <Text c="dimmed">{hint}</Text>}
            </Box>
          )}
          <Group gap="xs">{actions}</Group>
        </Group>
      )}
      <Box p={flush ? 0 : 'md'}>{children}</Box>
    </Paper>
  );
}
