import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isRtl } from '../i18n/index.ts';

/** Direction follows the language that we show, which may not be the phone's first. */
export function AppFrame({ children }: { children: ReactNode }) {
  return <View style={{ flex: 1, direction: isRtl ? 'rtl' : 'ltr' }}>{children}</View>;
}
