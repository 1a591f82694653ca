import { Stack } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import type { ReplyOf } from '@reseller/core/api';
import {
  Boxes,
  CalendarCheck,
  FileUp,
  Landmark,
  ListOrdered,
  type LucideIcon,
  Megaphone,
  PackageCheck,
  Plug,
  Scale,
  ScrollText,
  Settings,
  Undo2,
  Users,
  Waypoints,
} from 'lucide-react';
import { NavLink, useNavigate } from 'react-router';
import { LIVE, useRead } from '../api/index.ts';
import classes from './shell.module.css';
import { t } from './words.ts';

interface Destination {
  name: Parameters<typeof t>[0];
  Icon: LucideIcon;
  count?: keyof ReplyOf<'GET /admin/today'>;
}

const GROUPS: Destination[][] = [
  [
    { name: 'today', Icon: CalendarCheck },
    { name: 'packing', Icon: PackageCheck, count: 'toPack' },
    { name: 'orders', Icon: ListOrdered, count: 'flaggedOrders' },
    { name: 'returns', Icon: Undo2, count: 'returns' },
    { name: 'transfers', Icon: Landmark, count: 'transfers' },
  ],
  [
    { name: 'products', Icon: Boxes },
    { name: 'imports', Icon: FileUp, count: 'heldImports' },
    { name: 'mappings', Icon: Waypoints },
  ],
  [
    { name: 'members', Icon: Users },
    { name: 'connections', Icon: Plug, count: 'failingConnections' },
    { name: 'announcements', Icon: Megaphone },
  ],
  [
    { name: 'summary', Icon: Scale },
    { name: 'log', Icon: ScrollText },
    { name: 'settings', Icon: Settings },
  ],
];

const pathOf = ({ name }: Destination) => (name === 'today' ? '/' : `/${name}`);

/** With Alt, since a scanner that finds no field types bare digits. */
const SHORTCUTS = new Map(
  GROUPS.flat()
    .slice(0, 9)
    .map((destination, index) => [destination, `Alt+${index + 1}`]),
);

export function Navigation({ onLeave }: { onLeave(): void }) {
  const counts = useRead('GET /admin/today', {}, LIVE).data;
  const navigate = useNavigate();
  useHotkeys(
    [...SHORTCUTS].map(([destination, keys]) => [keys, () => navigate(pathOf(destination))]),
    [],
  );
  return GROUPS.map((group) => (
    <Stack key={group[0]?.name} gap={2} mb="md">
      {group.map((destination) => {
        const { name, Icon, count } = destination;
        const waiting = count && counts?.[count];
        const keys = SHORTCUTS.get(destination);
        return (
          <NavLink
            key={name}
            to={pathOf(destination)}
            className={classes.link}
            title={keys}
            aria-keyshortcuts={keys}
            onClick={onLeave}
          >
            <Icon size={18} strokeWidth={1.75} />
            {t(name)}
            {waiting ? <span className={classes.count}>{waiting}</span> : null}
          </NavLink>
        );
      })}
    </Stack>
  ));
}
