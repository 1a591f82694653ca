import { QueryClientProvider } from '@tanstack/react-query';
import * as Splash from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  deliverSignOuts,
  queryClient,
  restoreSession,
  useAccount,
  useLiveUpdates,
  watchConnection,
} from './api/index.ts';
import { AppFrame } from './device/AppFrame';
import { loadFonts } from './device/fonts';
import { coverInAppSwitcher } from './device/privacy-cover';
import { useAccountSync } from './features/account/useAccountSync.ts';
import { LockGate, lockIfEnabled } from './features/lock/index.ts';
import { usePush } from './features/push/index.ts';
import { loadWords } from './i18n/index.ts';
import { LaterScreen } from './navigation/LaterScreen.tsx';
import { Navigation } from './navigation/Navigation.tsx';
import { ScreensAhead } from './navigation/useScreens';
import { loadPreferences } from './state/preferences.ts';
import { ConfirmHost, ToastHost } from './ui/index.ts';

void Splash.preventAutoHideAsync();

/** Nothing is drawn before this, so neither hidden amounts nor a locked app can flash on the screen. */
async function start(): Promise<void> {
  watchConnection();
  deliverSignOuts();
  // The app opens whichever of these fails: with the system's font, say, or at the sign-in screen.
  await Promise.allSettled([loadFonts(), loadWords(), loadPreferences().then(restoreSession), coverInAppSwitcher()]);
  lockIfEnabled();
}

function MemberServices() {
  useLiveUpdates();
  useAccountSync();
  usePush();
  return null;
}

export function App() {
  const [stage, setStage] = useState<'starting' | 'started' | 'navigable'>('starting');
  const account = useAccount();
  useEffect(() => void start().then(() => setStage('started')), []);
  if (stage === 'starting') return null;

  function reveal() {
    setStage('navigable');
    Splash.hide();
  }
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <AppFrame>
          <LockGate screen={<LaterScreen route={{ name: 'Lock' }} />}>
            <Navigation onReady={reveal} />
            <ToastHost />
          </LockGate>
          {stage === 'navigable' && account && account.role !== 'staff' && <MemberServices />}
          {stage === 'navigable' && <ScreensAhead />}
          <ConfirmHost />
        </AppFrame>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
