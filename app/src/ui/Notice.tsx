import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../api/index.ts';
import { type Glyph, Icon } from './Icon.tsx';
import { useLineHeight } from './large-text.ts';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { radius, size, space, TONES, type Tone, useColors } from './theme.ts';

const ICONS: Partial<Record<Tone, Glyph>> = { positive: CircleCheck, warning: TriangleAlert, negative: CircleAlert };

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ text, title, tone = 'info', icon = ICONS[tone] ?? Info, action }: NoticeProps) {
  const { strong, tint } = TONES[tone];
  const backgroundColor = useColors()[tint];
  return (
    <View role={tone === 'negative' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor }]}>
      <View style={{ height: useLineHeight(), justifyContent: 'center' }}>
        <Icon icon={icon} color={strong} />
      </View>
      <View style={styles.words}>
        {title !== undefined && (
          <Text strong color={strong}>
            {title}
          </Text>
        )}
        <Text>{text}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text strong color={strong} style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Words a failed request. Draws nothing without one. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="negative" text={errorText(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
  },
  words: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    justifyContent: 'center',
    minHeight: size.target,
    marginBottom: -space.sm,
  },
  link: { textDecorationLine: 'underline' },
});
