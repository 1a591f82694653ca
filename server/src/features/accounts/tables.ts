import type { Generated } from 'kysely';
import type { Role } from '../../http/handlers.ts';

declare module '../../infra/db.ts' {
  interface Tables {
    users: {
      id: Generated<string>;
      number: Generated<number>;
      username: string;
      email: string;
      usernameKey: string;
      emailKey: string;
      passwordHash: string;
      role: Role;
      status: Generated<'active' | 'disabled'>;
      currency: string;
      locale: Generated<string>;
      notifyOrders: Generated<boolean>;
      notifyAnnouncements: Generated<boolean>;
      createdAt: Generated<Date>;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      deviceName: string;
      platform: string;
      pushToken: string | null;
      revoked: Generated<boolean>;
      createdAt: Generated<Date>;
      lastSeenAt: Generated<Date>;
    };
    secondFactors: { userId: string; sealedSecret: Buffer; enabled: Generated<boolean>; lastStep: Generated<number> };
  }
}
