import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isRtl, language } from '../i18n/index.ts';
import { size, useColors } from '../ui/theme.ts';

// react-native-web mirrors styles below the nearest view that has `dir`, a prop that React Native's types lack.
const direction: object = { dir: isRtl ? 'rtl' : 'ltr' };
Object.assign(document.documentElement, direction, { lang: language });

/** A centred column, however wide the browser is. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <View {...direction} style={{ flex: 1, alignItems: 'center', backgroundColor: useColors().wash }}>
      <View role="main" style={{ flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden' }}>
        {children}
      </View>
    </View>
  );
}
