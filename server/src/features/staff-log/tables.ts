import type { Generated } from 'kysely';

declare module '../../infra/db.ts' {
  interface Tables {
    staffLog: {
      id: string;
      userId: string;
      action: string;
      input: string;
      outcome: string | null;
      at: Generated<Date>;
    };
  }
}
