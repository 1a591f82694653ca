import { PLATFORM_NAMES } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import { formatAge, formatCount, t } from '../../i18n/index.ts';
import { Amount, PlatformMark, ProductImage, Row, Spread, Stack, StatusPill, Text, type Tone } from '../../ui/index.ts';
import { variantName } from './variant-name.ts';

type Listing = ItemOf<'GET /listings'>;

export const STATE_TONES = {
  live: 'positive',
  in_review: 'info',
  rejected: 'negative',
  paused: 'warning',
} as const satisfies Record<Listing['state'], Tone>;

/** Why something failed or is not on sale, followed by the platform's own words. */
export function Reason({ reason, detail }: Pick<Listing, 'reason' | 'detail'>) {
  return (
    <>
      {reason && <Text variant="caption">{t(`listings.reasons.${reason}`)}</Text>}
      {detail ? (
        <Text variant="caption" color="muted" selectable>
          {detail}
        </Text>
      ) : null}
    </>
  );
}

/** Without `onPress` it is on its own product's page, where the platform is what tells rows apart. */
export function ListingRow({ listing, onPress }: { listing: Listing; onPress?: () => void }) {
  const { platform, state, pricedBy, syncedAt } = listing;
  const isSoldOut = state === 'live' && listing.reason === 'out_of_stock';
  const facts = [
    onPress && PLATFORM_NAMES[platform],
    Object.keys(listing.options).length > 0 && variantName(listing),
    t('catalog.stockIs', { stock: formatCount(listing.stock) }),
  ];
  return (
    <Row
      title={onPress ? listing.name : PLATFORM_NAMES[platform]}
      titleLines={2}
      leading={onPress ? <ProductImage url={listing.thumbnailUrl} /> : <PlatformMark platform={platform} />}
      chevron={false}
      onPress={onPress}
      subtitle={
        <Stack gap="xs">
          <Spread>
            <Text variant="caption" color="muted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
            <Amount strong value={listing.price} />
          </Spread>
          <Spread>
            <Stack row wrap gap="xs" style={{ maxWidth: '100%' }}>
              {isSoldOut ? (
                <StatusPill tone="warning" label={t('catalog.outOfStock')} />
              ) : (
                <StatusPill tone={STATE_TONES[state]} label={t(`listings.states.${state}`)} />
              )}
              {pricedBy !== 'rule' && <StatusPill tone="info" label={t(`listings.pricedBy.${pricedBy}`)} />}
              {state === 'live' && !listing.inSync && <StatusPill label={t('listings.updating')} />}
            </Stack>
            {syncedAt && (
              <Text variant="caption" color="muted">
                {t('listings.lastSync', { age: formatAge(syncedAt) })}
              </Text>
            )}
          </Spread>
          <Reason reason={isSoldOut ? null : listing.reason} detail={listing.detail} />
        </Stack>
      }
    />
  );
}
