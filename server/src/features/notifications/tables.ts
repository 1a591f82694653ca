import type { NoticeKind } from '@reseller/core';
import type { Generated } from 'kysely';
import type { Json } from '../../infra/db.ts';

interface NoticeColumns {
  kind: NoticeKind;
  params: Json<Record<string, string>>;
  targetId: string | null;
}

declare module '../../infra/db.ts' {
  interface Tables {
    notifications: NoticeColumns & { userId: string; id: string; read: Generated<boolean>; at: Date };
    pushes: NoticeColumns & {
      id: Generated<bigint>;
      sessionId: string;
      token: string;
      ticketId: string | null;
      attempts: Generated<number>;
      dueAt: Date;
      createdAt: Date;
    };
  }
}
