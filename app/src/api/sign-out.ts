import { createApiClient } from '@reseller/core';
import { onlineManager } from '@tanstack/react-query';
import { secureStorage } from '../device/secure-storage';
import { SERVER_ORIGIN } from '../device/server-origin';
import { meansSignedOut } from './errors.ts';
import { endSession, type Session, session } from './session.ts';

const STORAGE_KEY = 'leftSessions';

/** A session that this device has left, and the server may still send notifications for. */
type Left = Pick<Session, 'sessionId' | 'token'>;

const readLeft = async (): Promise<Left[]> => JSON.parse((await secureStorage.get(STORAGE_KEY)) ?? '[]');

let lastEdit = Promise.resolve();

/** One at a time, since each rewrites the whole list. */
function editLeft(edit: (left: Left[]) => Left[]): Promise<void> {
  const run = async () => {
    const left = edit(await readLeft());
    await (left.length > 0 ? secureStorage.set(STORAGE_KEY, JSON.stringify(left)) : secureStorage.remove(STORAGE_KEY));
  };
  lastEdit = lastEdit.then(run, run);
  return lastEdit;
}

async function endOnServer({ sessionId, token }: Left): Promise<void> {
  const send = createApiClient(SERVER_ORIGIN, () => token);
  const isEnded = await send('DELETE /sessions/{id}', { params: { id: sessionId } }).then(() => true, meansSignedOut);
  if (isEnded) await editLeft((left) => left.filter((other) => other.sessionId !== sessionId));
}

const endLeftSessions = () => void readLeft().then((left) => Promise.all(left.map(endOnServer)));

/** The device forgets the account at once, even offline. Only the token stays, until the server has been told. */
export async function signOut(): Promise<void> {
  const { sessionId, token } = session.get() ?? {};
  await Promise.all([endSession(null), sessionId && token && editLeft((left) => [...left, { sessionId, token }])]);
  endLeftSessions();
}

/** Tells the server of sign-outs that it missed: now, and whenever it comes back within reach. */
export function deliverSignOuts(): void {
  endLeftSessions();
  onlineManager.subscribe((isOnline) => isOnline && endLeftSessions());
}
