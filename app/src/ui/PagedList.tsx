import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '../api/index.ts';
import { EmptyState, type EmptyStateProps } from './EmptyState.tsx';
import { LIST_WINDOW } from './list-window.ts';
import { NoDataYet, Spinner, StaleNotice } from './QueryView.tsx';
import { RowInset } from './Row.tsx';
import { Divider } from './Section.tsx';
import { Stack } from './Stack.tsx';
import { space } from './theme.ts';
import { useRefresh } from './useRefresh.ts';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Follows the last page. */
  footer?: ReactNode;
}

const AT_ONCE = { minimumViewTime: 0 };

/** An endless list that keeps a constant number of rows mounted. Put it in `<Screen list>`. */
export function PagedList<Item>({ query, keyOf, renderItem, empty, header, footer }: PagedListProps<Item>) {
  const refresh = useRefresh(query.refetch);
  const failure = query.items && query.error && (
    <Stack padding="lg">
      <StaleNotice query={query} />
    </Stack>
  );
  return (
    <RowInset value={space.edge}>
      <FlashList
        {...refresh}
        data={query.items}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            {header}
            {!query.moreFailed && failure}
          </>
        }
        ListEmptyComponent={query.items ? <EmptyState {...empty} /> : <NoDataYet query={query} />}
        ListFooterComponent={
          <>
            {query.loadingMore && <Spinner />}
            {query.moreFailed && failure}
            {query.items && !query.hasMore && footer}
          </>
        }
        onEndReached={query.loadMore}
        onEndReachedThreshold={1.5}
        viewabilityConfig={AT_ONCE}
        onViewableItemsChanged={({ viewableItems: [top] }) => top && query.scrolledTo(top.index ?? 0)}
        drawDistance={LIST_WINDOW.drawDistance}
        maxItemsInRecyclePool={LIST_WINDOW.spareRows}
        // New rows arrive at the top, and should be seen rather than pushed out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </RowInset>
  );
}
