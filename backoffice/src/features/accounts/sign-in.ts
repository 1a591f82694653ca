import { createApiClient } from '@reseller/core';
import { api, currentSession, setSession } from '../../api/index.ts';
import { common, WordedError } from '../../i18n/index.ts';
import { t } from './words.ts';

export async function signIn(credentials: { login: string; password: string; code?: string }): Promise<void> {
  const { token, sessionId, user } = await api('POST /sessions', {
    body: { ...credentials, deviceName: common('backOffice'), platform: 'web' },
  });
  if (user.role === 'staff') return setSession({ token, sessionId });
  // A member would otherwise find a session that they never used among their devices.
  await createApiClient('', () => token)('DELETE /sessions/{id}', { params: { id: sessionId } });
  throw new WordedError(t('staffOnly'));
}

export async function signOut(): Promise<void> {
  const session = currentSession();
  try {
    if (session) await api('DELETE /sessions/{id}', { params: { id: session.sessionId } });
  } finally {
    setSession(null);
  }
}
