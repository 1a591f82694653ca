import Inbox from 'lucide-react-native/icons/inbox';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button.tsx';
import { type Glyph, IconBadge } from './Icon.tsx';
import { Text } from './Text.tsx';
import { space, type Tone } from './theme.ts';

export interface EmptyStateProps {
  title: string;
  /** What to do next. */
  text?: string;
  icon?: Glyph;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ title, text, icon = Inbox, tone, action }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <IconBadge icon={icon} tone={tone} size={64} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {text !== undefined && (
        <Text color="muted" align="center">
          {text}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button variant="tinted" compact {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.xs, paddingHorizontal: 32, paddingVertical: 40 },
  badge: { marginBottom: space.md },
  action: { marginTop: space.lg },
});
