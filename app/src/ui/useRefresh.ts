import { useState } from 'react';
import { useOnline } from '../api/index.ts';

/** Pull to refresh. It spins only for the member's own pull, never for a refetch in the background. */
export function useRefresh(reload: (() => Promise<unknown>) | undefined) {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  if (!reload) return undefined;
  return {
    refreshing: pulled && online,
    onRefresh() {
      setPulled(true);
      void reload().finally(() => setPulled(false));
    },
  };
}
