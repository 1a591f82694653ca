import type { PlatformId } from '@reseller/core';
import type { ColumnType, Generated } from 'kysely';
import type { Json } from '../../infra/db.ts';
import type { OrderPart, RemoteReturn } from '../../platforms/orders.ts';

declare module '../../infra/db.ts' {
  interface Tables {
    orderPolls: {
      integrationId: string;
      leasedUntil: Date;
      lease: string;
      dueAt: Generated<Date>;
      keysVersion: Generated<number>;
      readUpTo: Date | null;
      returnsReadUpTo: Date | null;
      deepReadAt: Generated<Date>;
    };
    platformOrders: {
      id: Generated<string>;
      platform: PlatformId;
      shopId: string;
      number: string;
      userId: string;
      parts: Buffer;
      recipient: ColumnType<OrderPart['recipient'] | null, string | null, string | null>;
      isOpen: boolean;
      movedVariantIds: Generated<string[]>;
      changedAt: Date | null;
      recheckAt: Date | null;
      placedAt: Date;
    };
    orderLinks: {
      orderId: string;
      platformOrderId: string;
      isHeld: Generated<boolean>;
      cancelledByPlatform: Generated<boolean>;
      raisedFlags: Generated<string[]>;
      told: string | null;
      attempts: Generated<number>;
      retryAt: Generated<Date>;
      awaitsErasure: boolean;
    };
    platformReturns: {
      platformOrderId: string;
      claimId: string;
      platform: PlatformId;
      shopId: string;
      claim: Json<RemoteReturn>;
      returnId: string | null;
      isDone: Generated<boolean>;
      attempts: Generated<number>;
      retryAt: Generated<Date>;
    };
    unreadableOrders: {
      id: Generated<string>;
      integrationId: string;
      platformNumber: string | null;
      problem: string;
      dealtWith: Generated<boolean>;
      at: Date;
    };
  }
}
