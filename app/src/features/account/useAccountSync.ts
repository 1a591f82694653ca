import { useEffect } from 'react';
import { api, updateAccount, useApiQuery } from '../../api/index.ts';
import { locale } from '../../i18n/index.ts';

/** Keeps the saved account current, and tells the server which language to write push messages in. */
export function useAccountSync(): void {
  const account = useApiQuery('GET /me', { topic: 'account' }).data;
  useEffect(() => {
    if (!account) return;
    void updateAccount(account);
    // If this fails, the next start tries again.
    if (account.locale !== locale) api('PATCH /me', { body: { locale } }).catch(() => undefined);
  }, [account]);
}
