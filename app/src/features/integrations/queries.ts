import type { PlatformId } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { useApiQuery } from '../../api/index.ts';

export type Integration = ReplyOf<'GET /integrations/{platform}'>;

export const useIntegrations = () => useApiQuery('GET /integrations', { topic: 'integration', keepOffline: true });

export const useIntegration = (platform: PlatformId) =>
  useApiQuery('GET /integrations/{platform}', { topic: 'integration', params: { platform } });

export const hasKeys = ({ status }: Integration): boolean => status !== 'none' && status !== 'removing';

/** Its keys have passed their test, so it can be published to. */
export const isConnected = ({ status }: Integration): boolean => status === 'ok' || status === 'syncing';
