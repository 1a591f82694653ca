import Trophy from 'lucide-react-native/icons/trophy';
import { formatDateTime, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Divider, PagedList, ProductImage, Row, Screen, Stack } from '../../ui/index.ts';
import { CheckSummary } from './CheckSummary.tsx';
import { PriceChart } from './PriceChart.tsx';
import { useBuybox, useChecks } from './queries.ts';

export function BuyboxChecksScreen({ route, navigation }: ScreenProps<'BuyboxChecks'>) {
  const { listingId } = route.params;
  const checks = useChecks(listingId);
  const listing = useBuybox().items?.find((one) => one.listingId === listingId);
  const latest = checks.data?.items ?? [];
  return (
    <Screen list title={t('buybox.history')}>
      <PagedList
        query={checks}
        keyOf={(check) => check.id}
        empty={{ icon: Trophy, title: t('buybox.empty') }}
        header={
          <>
            {listing && (
              <Row
                leading={<ProductImage url={listing.thumbnailUrl} />}
                title={listing.name}
                subtitle={listing.sku}
                onPress={() => navigation.navigate('Product', { id: listing.productId })}
              />
            )}
            {latest.length > 1 && (
              <Stack padding="edge">
                <PriceChart checks={latest} />
              </Stack>
            )}
            <Divider />
          </>
        }
        renderItem={(check) => (
          <Stack padding="edge">
            <CheckSummary check={check} when={formatDateTime(check.checkedAt)} />
          </Stack>
        )}
      />
    </Screen>
  );
}
