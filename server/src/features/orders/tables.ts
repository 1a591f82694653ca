import type { Minor, OrderStatus, ParcelStep, PlatformId } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import type { Generated } from 'kysely';
import type { Json } from '../../infra/db.ts';

export type OrderDetail = ReplyOf<'GET /orders/{id}'>;
export type Recipient = OrderDetail['recipient'];
export type OrderFlag = NonNullable<OrderDetail['flag']>;
export type OrderEventKind = OrderDetail['events'][number]['kind'];

export interface TrackingEvent {
  at: Date;
  text: string;
  /** Null for words that staff typed. */
  step: ParcelStep | null;
}

declare module '../../infra/db.ts' {
  interface Tables {
    orders: {
      id: string;
      number: Generated<number>;
      userId: string;
      requestKey: string | null;
      requestHash: string | null;
      platform: PlatformId | null;
      platformNumber: string | null;
      status: OrderStatus;
      flag: OrderFlag | null;
      cancelling: Generated<boolean>;
      wasOverdue: Generated<boolean>;
      unsentToPlatform: Generated<boolean>;
      goods: Minor;
      shipping: Minor;
      parcelCost: Minor;
      debited: Generated<Minor>;
      refunded: Generated<Minor>;
      recipient: Json<Recipient>;
      goodsText: string;
      carrier: string | null;
      trackingNo: string | null;
      trackingUrl: string | null;
      shipBy: Date | null;
      createdAt: Date;
      movedAt: Date;
    };
    orderLines: {
      id: string;
      orderId: string;
      variantId: string;
      productId: string;
      name: string;
      qty: number;
      cancelledQty: Generated<number>;
      claimedQty: Generated<number>;
      unitCost: Minor;
      revenue: Minor;
      commission: Minor;
    };
    orderEvents: {
      orderId: string;
      position: Generated<bigint>;
      kind: OrderEventKind;
      status: OrderStatus;
      note: string | null;
      at: Date;
    };
    trackingEvents: TrackingEvent & { orderId: string };
    orderReturns: {
      id: string;
      orderId: string;
      userId: string;
      platformId: string | null;
      status: Generated<'requested' | 'confirmed' | 'rejected'>;
      reason: string;
      note: string | null;
      createdAt: Date;
      decidedAt: Date | null;
    };
    returnLines: {
      returnId: string;
      lineId: string;
      qty: number;
      revenue: Generated<Minor>;
      commission: Generated<Minor>;
    };
  }
}
