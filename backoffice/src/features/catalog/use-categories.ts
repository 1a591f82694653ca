import { useMemo } from 'react';
import { useRead } from '../../api/index.ts';
import { locale } from '../../i18n/index.ts';

/** Every category with its whole path as `label`, in the order of those paths. */
export function useCategories() {
  const { data, error, refetch } = useRead('GET /categories', {});
  const categories = useMemo(() => {
    const byId = new Map(data?.items.map((category) => [category.id, category]));
    function pathOf(id: string | null): string[] {
      const category = id && byId.get(id);
      return category ? [...pathOf(category.parentId), category.name] : [];
    }
    return data?.items
      .map(({ id, name }) => ({ value: id, label: pathOf(id).join(' › '), name }))
      .sort((a, b) => a.label.localeCompare(b.label, locale));
  }, [data]);
  return { data: categories, error, refetch };
}
