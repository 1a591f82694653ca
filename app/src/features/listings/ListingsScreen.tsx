import { PLATFORM_NAMES } from '@reseller/core';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { usePagedQuery } from '../../api/index.ts';
import { t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Chips, PagedList, Screen, Stack, space, Tabs } from '../../ui/index.ts';
import { hasKeys, useIntegrations } from '../integrations/queries.ts';
import { ListingRow, STATE_TONES } from './ListingRow.tsx';

type State = keyof typeof STATE_TONES;

const STATES = Object.keys(STATE_TONES) as State[];

export function ListingsScreen({ route, navigation }: ScreenProps<'Listings'>) {
  const platform = route.params?.platform;
  const [state, setState] = useState<State>();
  const platforms = useIntegrations().data?.items.filter(hasKeys) ?? [];
  const listings = usePagedQuery('GET /listings', { topic: 'listing', query: { platform, state } });
  const publish = { label: t('publishing.title'), onPress: () => navigation.navigate('Publish') };
  return (
    <Screen list title={t('account.listings')}>
      <Tabs
        label={t('listings.state')}
        options={[undefined, ...STATES].map((value) => ({
          value,
          label: value ? t(`listings.states.${value}`) : t('catalog.all'),
        }))}
        value={state}
        onChange={setState}
      />
      {(platforms.length > 1 || platform) && (
        <Stack style={{ paddingVertical: space.xs }}>
          <Chips
            label={t('publishing.marketplaces')}
            options={[
              { value: undefined, label: t('catalog.all') },
              ...platforms.map((one) => ({ value: one.platform, label: PLATFORM_NAMES[one.platform] })),
            ]}
            value={platform}
            onChange={(next) => navigation.setParams({ platform: next })}
          />
        </Stack>
      )}
      <PagedList
        key={`${platform} ${state}`}
        query={listings}
        keyOf={(listing) => listing.id}
        empty={{
          icon: Tags,
          title: t('listings.empty'),
          ...(!state && { text: t('listings.emptyHint'), action: publish }),
        }}
        renderItem={(listing) => (
          <ListingRow listing={listing} onPress={() => navigation.navigate('Product', { id: listing.productId })} />
        )}
      />
    </Screen>
  );
}
