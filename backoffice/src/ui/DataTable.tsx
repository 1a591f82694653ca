import { Button, Center, Table, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { common } from '../i18n/index.ts';
import { Empty, Loaded, type Reading } from './Loaded.tsx';

export interface Column<Row> {
  /** Absent for a column of buttons. */
  header?: ReactNode;
  cell(row: Row, index: number): ReactNode;
  /** `figure` is end-aligned; it and `short` never wrap. */
  kind?: 'figure' | 'short';
  width?: number;
}

interface TableProps<Row> {
  columns: Column<Row>[];
  empty?: ReactNode;
  toneOf?(row: Row): 'negative' | 'accent' | undefined;
}

const layoutOf = <Row,>({ header, kind, width }: Column<Row>) =>
  ({
    width,
    textAlign: kind === 'figure' || !header ? 'end' : undefined,
    whiteSpace: kind || !header ? 'nowrap' : undefined,
    overflowWrap: 'break-word',
  }) as const;

export function DataTable<Row extends object>({ rows, columns, empty, toneOf }: TableProps<Row> & { rows: Row[] }) {
  if (rows.length === 0) return <Empty>{empty}</Empty>;
  const keyed = columns.map((column, key) => ({ ...column, key, style: layoutOf(column) }));
  return (
    <Table.ScrollContainer minWidth={0} type="native" pos="relative">
      <Table horizontalSpacing="md" verticalSpacing={7}>
        <Table.Thead>
          <Table.Tr>
            {keyed.map(({ key, style, header }) => (
              <Table.Th key={key} style={style}>
                {header ?? <VisuallyHidden>{common('actions')}</VisuallyHidden>}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, index) => (
            <Table.Tr key={'id' in row ? String(row.id) : index} data-tone={toneOf?.(row)}>
              {keyed.map(({ key, style, cell }) => (
                <Table.Td key={key} style={style}>
                  {cell(row, index)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

interface Pages<Row> extends Reading<{ rows: Row[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

/** With `limit` it is a glimpse of the list, which does not page. */
export function PagedTable<Row extends object>({
  query,
  limit,
  ...table
}: TableProps<Row> & { query: Pages<Row>; limit?: number }) {
  return (
    <Loaded query={query}>
      {({ rows }) => (
        <>
          <DataTable rows={rows.slice(0, limit)} {...table} />
          {!limit && query.hasNextPage && (
            <Center p="xs">
              <Button variant="subtle" loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
                {common('more')}
              </Button>
            </Center>
          )}
        </>
      )}
    </Loaded>
  );
}
