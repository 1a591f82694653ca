import { usePagedQuery } from '../../api/index.ts';
import { t } from '../../i18n/index.ts';
import { Button, ErrorNotice, Section } from '../../ui/index.ts';
import { ListingRow } from './ListingRow.tsx';

/** Where one product is listed. Draws nothing until it is listed somewhere. */
export function ProductListings({ productId }: { productId: string }) {
  const listings = usePagedQuery('GET /listings', { topic: 'listing', query: { productId } });
  if (!listings.items?.length) return <ErrorNotice error={listings.error} />;
  return (
    <Section title={t('account.listings')}>
      {listings.items.map((listing) => (
        <ListingRow key={listing.id} listing={listing} />
      ))}
      {listings.hasMore && (
        <Button
          variant="plain"
          label={t('listings.showMore')}
          loading={listings.loadingMore}
          onPress={listings.loadMore}
        />
      )}
    </Section>
  );
}
