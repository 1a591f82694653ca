import { useApiQuery } from '../../api/index.ts';
import { t } from '../../i18n/index.ts';
import { Chips } from '../../ui/index.ts';

interface CategoryChipsProps {
  /** The chosen category's id, after those of its ancestors. */
  path: readonly string[];
  onChange: (path: string[]) => void;
  /** What choosing no category means. */
  noneLabel: string;
}

/** A row of chips for each level of the category tree, down to the one under the chosen category. */
export function CategoryChips({ path, onChange, noneLabel }: CategoryChipsProps) {
  const categories = useApiQuery('GET /categories', { topic: 'catalog', keepOffline: true }).data?.items ?? [];
  return [null, ...path].map((parentId, depth) => {
    const children = categories.filter((category) => category.parentId === parentId);
    if (parentId && children.length === 0) return null;
    const above = path.slice(0, depth);
    return (
      <Chips
        key={parentId ?? 'top'}
        label={t('catalog.category')}
        options={[
          { value: '', label: parentId ? t('catalog.all') : noneLabel },
          ...children.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={path[depth] ?? ''}
        onChange={(id) => onChange(id ? [...above, id] : above)}
      />
    );
  });
}
