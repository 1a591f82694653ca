import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@reseller/core';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useIsReseller, usePagedQuery } from '../../api/index.ts';
import { formatCount, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button, IconButton, PagedList, Screen, SearchField, Stack, space, Tabs, useSettled } from '../../ui/index.ts';
import { CategoryChips } from './CategoryChips.tsx';
import { ProductRow } from './ProductRow.tsx';

const RESELLER_TABS = ['all', 'favorites', 'store'] as const;
const CUSTOMER_TABS = ['all', 'favorites'] as const;

type Tab = (typeof RESELLER_TABS)[number];

export function CatalogScreen({ route, navigation }: ScreenProps<'Catalog'>) {
  const isReseller = useIsReseller();
  const tabs: readonly Tab[] = isReseller ? RESELLER_TABS : CUSTOMER_TABS;
  const tab = tabs.find((name) => name === route.params?.tab) ?? 'all';
  const [search, setSearch] = useState('');
  const [categoryPath, setCategoryPath] = useState<string[]>([]);
  const [selection, setSelection] = useState<readonly string[] | null>(null);

  const q = useSettled(search.trim()).value || undefined;
  const categoryId = categoryPath.at(-1);
  const products = usePagedQuery('GET /products', {
    topic: 'catalog',
    query: { q, categoryId, tab },
    keepOffline: !q,
    keepPrevious: q !== undefined,
  });

  function toggle(id: string) {
    const ids = selection ?? [];
    setSelection(
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id].slice(0, LIMITS.selectedProducts),
    );
  }

  function emptyState() {
    if (q || categoryId || tab === 'all') {
      return { icon: SearchX, title: t('catalog.noMatch'), text: t('catalog.noMatchHint') };
    }
    if (tab === 'favorites') return { icon: Heart, title: t('catalog.noMatch'), text: t('catalog.noFavoritesHint') };
    const action = { label: t('store.title'), onPress: () => navigation.navigate('BulkPrice') };
    return { icon: Store, title: t('catalog.noMatch'), text: t('catalog.emptyStoreHint'), action };
  }

  const showsWholeStore = tab === 'store' && !q && !categoryId && Boolean(products.items?.length);
  return (
    <Screen
      list
      variant="band"
      title={selection ? t('catalog.selected', { total: formatCount(selection.length) }) : t('common.tabs.catalog')}
      band={<SearchField onBand label={t('catalog.search')} value={search} onChange={setSearch} />}
      actions={isReseller && <HeaderActions selecting={selection !== null} onSelect={setSelection} />}
      footer={(selection || showsWholeStore) && <BulkActions selection={selection} />}
    >
      <Tabs
        label={t('common.tabs.catalog')}
        options={tabs.map((value) => ({ value, label: t(`catalog.${value}`) }))}
        value={tab}
        onChange={(next) => navigation.setParams({ tab: next })}
      />
      <Stack style={{ paddingVertical: space.xs }}>
        <CategoryChips path={categoryPath} onChange={setCategoryPath} noneLabel={t('catalog.allCategories')} />
      </Stack>
      <PagedList
        // Another list starts at its top.
        key={`${tab} ${categoryId} ${q}`}
        query={products}
        keyOf={(product) => product.id}
        empty={emptyState()}
        renderItem={(product) => (
          <ProductRow
            product={product}
            selected={selection?.includes(product.id)}
            onOpen={() => navigation.navigate('Product', { id: product.id })}
            onToggle={isReseller ? () => toggle(product.id) : undefined}
          />
        )}
      />
    </Screen>
  );
}

function HeaderActions({ selecting, onSelect }: { selecting: boolean; onSelect: (ids: string[] | null) => void }) {
  const { navigate } = useNavigation();
  if (selecting)
    return <IconButton icon={X} color="onHeader" label={t('common.done')} onPress={() => onSelect(null)} />;
  return (
    <>
      <IconButton icon={Tags} color="onHeader" label={t('store.title')} onPress={() => navigate('BulkPrice')} />
      <IconButton icon={ListChecks} color="onHeader" label={t('catalog.select')} onPress={() => onSelect([])} />
    </>
  );
}

/** Without a selection, they act on the whole of My Store. */
function BulkActions({ selection }: { selection: readonly string[] | null }) {
  const { navigate } = useNavigation();
  const params = selection ? { productIds: [...selection] } : undefined;
  const shared = { grow: true, compact: true, writes: true, disabled: selection?.length === 0 };
  return (
    <Stack row wrap gap="sm">
      <Button
        {...shared}
        variant="tinted"
        label={t('catalog.setPrices')}
        onPress={() => navigate('BulkPrice', params)}
      />
      <Button
        {...shared}
        label={t(selection ? 'publishing.title' : 'catalog.publishAll')}
        onPress={() => navigate('Publish', params)}
      />
    </Stack>
  );
}
