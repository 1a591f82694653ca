import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { t } from '../i18n/index.ts';
import { IconButton } from './Button.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { space } from './theme.ts';
import { toast, toastError } from './toast.tsx';

/** A value that is needed in another app. `shown` is how it reads best, when that differs from what is copied. */
export function CopyRow({ label, value, shown = value }: { label: string; value: string; shown?: string }) {
  const copy = () => setStringAsync(value).then(() => toast(t('topups.copied')), toastError);
  return (
    <Stack row style={{ paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.md }}>
      <Stack grow>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text strong selectable>
          {shown}
        </Text>
      </Stack>
      <IconButton icon={Copy} color="accent" label={t('topups.copy', { label })} onPress={copy} />
    </Stack>
  );
}
