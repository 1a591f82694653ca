import { Anchor, Avatar, Badge, Group, Stack, Text } from '@mantine/core';
import { Package } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { common, formatMoment } from '../i18n/index.ts';
import type { Column } from './DataTable.tsx';
import type { Tone } from './theme.ts';

export function Pill({ tone, children }: { tone: Tone; children: ReactNode }) {
  return <Badge color={tone}>{children}</Badge>;
}

export function TextLink({ to, children }: { to: string; children: ReactNode }) {
  return (
    <Anchor component={Link} to={to} fw={600} inherit>
      {children}
    </Anchor>
  );
}

export function TwoLines({ children, below }: { children: ReactNode; below?: ReactNode }) {
  return (
    <div>
      <div>{children}</div>
      <Text component="div" size="xs" c="dimmed">
        {below}
      </Text>
    </div>
  );
}

export function Pictured({ url, children, below }: { url: string | null; children: ReactNode; below?: ReactNode }) {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar src={url} alt="" radius="md" size={36} color="muted" bg="var(--wash)" aria-hidden>
        <Package size={18} />
      </Avatar>
      <TwoLines below={below}>{children}</TwoLines>
    </Group>
  );
}

/** Labelled values, one a line. Those without a value are left out. */
export function Facts({ facts }: { facts: [label: string, value: ReactNode][] }) {
  return (
    <Stack component="dl" gap={6} m={0}>
      {facts
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <Group key={label} justify="space-between" align="baseline" wrap="nowrap">
            <Text component="dt" c="dimmed">
              {label}
            </Text>
            <Text component="dd" ta="end" style={{ overflowWrap: 'anywhere' }}>
              {value}
            </Text>
          </Group>
        ))}
    </Stack>
  );
}

/** A few key values side by side. */
export function Figures({ figures }: { figures: [label: string, value: string][] }) {
  return (
    <Group component="dl" gap="xs" m={0} style={{ columnGap: 40 }}>
      {figures.map(([label, value]) => (
        <div key={label}>
          <Text component="dt" size="xs" c="dimmed">
            {label}
          </Text>
          <Text component="dd" size="lg" fw={600}>
            {value}
          </Text>
        </div>
      ))}
    </Group>
  );
}

export const memberColumn: Column<{ userId: string; username: string }> = {
  header: common('member'),
  cell: ({ userId, username }) => <TextLink to={`/members/${userId}`}>{username}</TextLink>,
};

export const momentColumn = <Row,>(momentOf: (row: Row) => string | null, header = common('date')): Column<Row> => ({
  header,
  kind: 'short',
  cell: (row) => {
    const moment = momentOf(row);
    return moment ? formatMoment(moment) : '—';
  },
});
