import { type OrderStatus, PLATFORM_NAMES } from '@reseller/core';
import type { ItemOf, ReplyOf } from '@reseller/core/api';
import { t } from '../../i18n/index.ts';
import type { Tone } from '../../ui/index.ts';

export type Order = ReplyOf<'GET /orders/{id}'>;
export type OrderItem = ItemOf<'GET /orders'>;

const TONES: Record<OrderStatus, Tone> = {
  new: 'accent',
  preparing: 'info',
  shipped: 'info',
  delivered: 'positive',
  returned: 'neutral',
  cancelled: 'neutral',
  awaiting_balance: 'warning',
};

export const pillOf = ({ status, cancelling }: OrderItem): { label: string; tone: Tone } =>
  cancelling && status !== 'cancelled'
    ? { label: t('orders.events.cancel_requested'), tone: 'neutral' }
    : { label: t(`orders.statuses.${status}`), tone: TONES[status] };

export const sourceOf = ({ platform }: OrderItem): string => (platform ? PLATFORM_NAMES[platform] : t('orders.app'));

export const variantName = ({ options, sku }: { options: Record<string, string>; sku: string }): string =>
  Object.values(options).join(' / ') || sku;
