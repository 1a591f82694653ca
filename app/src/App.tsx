import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient, restoreSession, useLiveUpdates, watchConnection } from './api/index.ts';
import { AppFrame } from './device/AppFrame';
import { loadWords } from './i18n/index.ts';
import { Navigation } from './navigation/Navigation.tsx';
import { loadPreferences } from './state/preferences.ts';
import { ConfirmHost, ToastHost } from './ui/index.ts';

export function App() {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    watchConnection();
    const fonts = loadFonts({ SourceSans3_400Regular, SourceSans3_600SemiBold });
    void Promise.allSettled([fonts, loadWords(), loadPreferences(), restoreSession()]).then(() => setStarted(true));
  }, []);
  useLiveUpdates();
  if (!started) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <AppFrame>
          <Navigation onReady={() => undefined} />
          <ToastHost />
          <ConfirmHost />
        </AppFrame>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
