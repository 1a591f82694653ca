import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { errorText } from '../api/index.ts';
import { createStore } from '../state/store.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { makeStyles, radius, space } from './theme.ts';

const SHOWN_FOR_MS = 4000;
/** Clear of the tab bar or a pinned button. */
const BOTTOM_MARGIN = 88;

const current = createStore<{ text: string; failed: boolean } | null>(null);

export const toast = (text: string): void => current.set({ text, failed: false });

/** For a failed action that has no form to show its error in. */
export const toastError = (error: unknown): void => current.set({ text: errorText(error), failed: true });

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const shown = current.use();
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.text);
    const timer = setTimeout(() => current.set(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;
  return (
    <View role={shown.failed ? 'alert' : 'status'} style={[styles.toast, { bottom: bottom + BOTTOM_MARGIN }]}>
      <Icon icon={shown.failed ? CircleAlert : CircleCheck} color="ground" />
      <Text color="ground" style={styles.text}>
        {shown.text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
}));
