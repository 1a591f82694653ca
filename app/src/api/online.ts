import NetInfo from '@react-native-community/netinfo';
import { pathOf } from '@reseller/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { SERVER_ORIGIN } from '../device/server-origin';

/** "Online" means that our own server answers. While it does not, it is asked again every few seconds. */
export function watchConnection(): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: SERVER_ORIGIN + pathOf('GET /health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3000,
    reachabilityLongTimeout: 60_000,
    reachabilityRequestTimeout: 10_000,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) setOnline(false);
      else if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
    return () => subscription?.remove();
  });
}

export const recheckConnection = (): void => void NetInfo.refresh();

export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useInForeground = (): boolean =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
