import type { BodyOf, ReplyOf } from '@reseller/core/api';
import { queryClient, repliesOf, useApiMutation, useApiQuery } from '../../api/index.ts';
import { toastError } from '../../ui/index.ts';

export type Product = ReplyOf<'GET /products/{id}'>;
export type Variant = Product['variants'][number];
export type Terms = ReplyOf<'GET /products/{id}/terms'>;
export type StorePrices = Required<BodyOf<'PUT /store/{productId}'>>;

export const isInStore = (product: Product): boolean => product.variants.some((variant) => variant.salePrice);

export const useProduct = (id: string) =>
  useApiQuery('GET /products/{id}', { topic: 'catalog', params: { id }, keepOffline: true });

export const useTerms = (id: string) =>
  useApiQuery('GET /products/{id}/terms', { topic: ['catalog', 'integration'], params: { id }, keepOffline: true });

/** Shows a change before the server has answered, and takes it back if the write fails. */
async function optimistically<Field extends keyof Product>(
  product: Product,
  field: Field,
  value: Product[Field],
  write: () => Promise<unknown>,
): Promise<void> {
  const replies = repliesOf('GET /products/{id}');
  const show = (shown: Product[Field]) =>
    queryClient.setQueriesData<Product>(replies, (cached) =>
      cached?.id === product.id ? { ...cached, [field]: shown } : undefined,
    );
  // A reply on its way would overwrite the change.
  await queryClient.cancelQueries(replies);
  show(value);
  try {
    await write();
  } catch (error) {
    show(product[field]);
    throw error;
  }
}

export function useToggleFavorite(): (product: Product) => Promise<void> {
  const add = useApiMutation('PUT /favorites/{productId}', { refreshes: ['catalog'] });
  const remove = useApiMutation('DELETE /favorites/{productId}', { refreshes: ['catalog'] });
  return (product) =>
    optimistically(product, 'isFavorite', !product.isFavorite, () =>
      (product.isFavorite ? remove : add).mutateAsync({ params: { productId: product.id } }),
    ).catch(toastError);
}

export function useMyStore(product: Product) {
  const put = useApiMutation('PUT /store/{productId}', { refreshes: ['catalog', 'listing'] });
  const remove = useApiMutation('DELETE /store/{productId}', { refreshes: ['catalog', 'listing'] });
  const params = { productId: product.id };
  const pricedAt = (body?: StorePrices) =>
    product.variants.map((variant) => ({
      ...variant,
      salePrice: (body?.variants.find(({ id }) => id === variant.id) ?? body)?.salePrice ?? null,
    }));
  return {
    saving: put.isPending,
    saveError: put.error,
    save: (body: StorePrices) =>
      optimistically(product, 'variants', pricedAt(body), () => put.mutateAsync({ params, body })),
    remove: () => optimistically(product, 'variants', pricedAt(), () => remove.mutateAsync({ params })),
  };
}
