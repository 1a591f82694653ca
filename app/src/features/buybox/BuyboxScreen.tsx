import { PLATFORM_NAMES } from '@reseller/core';
import Percent from 'lucide-react-native/icons/percent';
import Trophy from 'lucide-react-native/icons/trophy';
import { useApiMutation } from '../../api/index.ts';
import { formatAge, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  Button,
  Divider,
  PagedList,
  ProductImage,
  Row,
  Screen,
  Stack,
  Text,
  Touchable,
  toastError,
} from '../../ui/index.ts';
import { isConnected, useIntegrations } from '../integrations/queries.ts';
import { CheckSummary } from './CheckSummary.tsx';
import { useBuybox } from './queries.ts';

export function BuyboxScreen({ navigation }: ScreenProps<'Buybox'>) {
  const listings = useBuybox();
  const sync = useApiMutation('POST /integrations/{platform}/sync', { refreshes: ['integration'] });
  const eligible = useIntegrations().data?.items.find(({ hasBuybox }) => hasBuybox);
  const connected = eligible && isConnected(eligible) ? eligible : undefined;
  const schedule = eligible && t('buybox.schedule', { platform: PLATFORM_NAMES[eligible.platform] });
  const connect = { label: t('account.integrations'), onPress: () => navigation.navigate('Integrations') };
  return (
    <Screen
      list
      title={t('account.buybox')}
      footer={
        connected && (
          <Button
            writes
            label={t('buybox.checkNow')}
            loading={sync.isPending || connected.status === 'syncing'}
            onPress={() => sync.mutateAsync({ params: { platform: connected.platform } }).catch(toastError)}
          />
        )
      }
    >
      <PagedList
        query={listings}
        keyOf={({ listingId }) => listingId}
        header={
          connected && (
            <>
              <Row
                icon={Percent}
                title={t('pricing.title', { platform: PLATFORM_NAMES[connected.platform] })}
                subtitle={schedule}
                onPress={() => navigation.navigate('PriceRule', { platform: connected.platform })}
              />
              <Divider />
            </>
          )
        }
        empty={{ icon: Trophy, title: t('buybox.empty'), ...(!connected && { text: schedule, action: connect }) }}
        renderItem={(listing) => (
          <Touchable onPress={() => navigation.navigate('BuyboxChecks', { listingId: listing.listingId })}>
            <Stack padding="edge" gap="md">
              <Stack row gap="md">
                <ProductImage url={listing.thumbnailUrl} size={44} />
                <Stack grow>
                  <Text numberOfLines={2}>{listing.name}</Text>
                  <Text variant="caption" color="muted">
                    {listing.sku}
                  </Text>
                </Stack>
              </Stack>
              <CheckSummary check={listing} when={t('buybox.lastCheck', { age: formatAge(listing.checkedAt) })} />
            </Stack>
          </Touchable>
        )}
      />
    </Screen>
  );
}
