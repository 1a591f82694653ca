import type { ErrorCode } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { secureStorage } from '../device/secure-storage';
import { setAccountCurrency } from '../i18n/index.ts';
import { locked } from '../state/locked.ts';
import { savePreferences } from '../state/preferences.ts';
import { createStore } from '../state/store.ts';
import { openOfflineCache, wipeOfflineCache } from './offline-cache.ts';

const STORAGE_KEY = 'session';

export type Session = ReplyOf<'POST /sessions'>;
export type Account = Session['user'];

/** It holds the account too, so that a cold start works offline. */
export const session = createStore<Session | null>(null);

/** Why the server ended the last session, for the sign-in screen to say. */
export const signOutReason = createStore<ErrorCode | null>(null);

async function enter(opened: Session): Promise<void> {
  setAccountCurrency(opened.user.currency);
  await openOfflineCache(opened.user.id);
  signOutReason.set(null);
  session.set(opened);
}

export async function restoreSession(): Promise<void> {
  const saved = await secureStorage.get(STORAGE_KEY);
  if (saved) await enter(JSON.parse(saved));
}

export async function startSession(opened: Session): Promise<void> {
  await secureStorage.set(STORAGE_KEY, JSON.stringify(opened));
  await enter(opened);
}

export async function updateAccount(user: Account): Promise<void> {
  const current = session.get();
  if (current?.user.id !== user.id) return;
  session.set({ ...current, user });
  await secureStorage.set(STORAGE_KEY, JSON.stringify(session.get()));
}

/** Forgets everything about the account that is on this device. */
export async function endSession(reason: ErrorCode | null): Promise<void> {
  signOutReason.set(reason);
  session.set(null);
  locked.set(false);
  await Promise.all([secureStorage.remove(STORAGE_KEY), wipeOfflineCache(), savePreferences({ biometric: false })]);
}

/** The signed-in account; undefined only while the screens of an ended session are leaving. */
export const useAccount = (): Account | undefined => session.use()?.user;

export const useIsReseller = (): boolean => useAccount()?.role === 'reseller';
