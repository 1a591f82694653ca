import { View } from 'react-native';
import { formatDateTime } from '../../i18n/index.ts';
import { makeStyles, Stack, space, Text, useLineHeight } from '../../ui/index.ts';

interface Step {
  text: string;
  note?: string | null;
  /** Absent for a step that is still to come. */
  at?: string;
}

const DOT_SIZE = 12;

/** Oldest first. The latest step that has happened stands out. */
export function Timeline({ steps }: { steps: Step[] }) {
  const styles = useStyles();
  const dotInset = (useLineHeight() - DOT_SIZE) / 2;
  const latest = steps.filter(({ at }) => at).length - 1;
  return (
    <View role="list">
      {steps.map(({ text, note, at }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Stack key={index} role="listitem" accessible row gap="md" align="stretch">
            <Stack align="center" style={{ top: dotInset }}>
              <View style={[styles.dot, at !== undefined && styles.reached]} />
              {!isLast && <View style={[styles.rail, index < latest && styles.reached]} />}
            </Stack>
            <Stack grow style={!isLast && styles.spaced}>
              <Text strong={index === latest} color={at ? 'ink' : 'muted'}>
                {text}
              </Text>
              {at !== undefined && (
                <Text variant="caption" color="muted">
                  {note ? `${formatDateTime(at)} · ${note}` : formatDateTime(at)}
                </Text>
              )}
            </Stack>
          </Stack>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 2, borderColor: colors.idle },
  rail: { flex: 1, width: 2, backgroundColor: colors.line },
  reached: { borderColor: colors.accent, backgroundColor: colors.accent },
  spaced: { paddingBottom: space.md },
}));
