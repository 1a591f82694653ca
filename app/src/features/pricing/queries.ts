import type { PlatformId } from '@reseller/core';
import { useApiQuery } from '../../api/index.ts';

export const usePriceRule = (platform: PlatformId) =>
  useApiQuery('GET /integrations/{platform}/price-rule', { topic: 'integration', params: { platform } });
