import { View } from 'react-native';
import { formatDateTime } from '../../i18n/index.ts';
import { makeStyles, Stack, space, Text } from '../../ui/index.ts';

interface Step {
  text: string;
  note?: string | null;
  /** Absent for a step that is still to come. */
  at?: string;
}

/** Oldest first. The latest step that has happened stands out. */
export function Timeline({ steps }: { steps: Step[] }) {
  const styles = useStyles();
  const latest = steps.filter(({ at }) => at).length - 1;
  return (
    <View role="list">
      {steps.map(({ text, note, at }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Stack key={index} role="listitem" accessible row gap="md" align="stretch">
            <Stack align="center">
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
  dot: { width: 12, height: 12, marginTop: 5, borderRadius: 6, borderWidth: 2, borderColor: colors.line },
  rail: { flex: 1, width: 2, marginBottom: -5, backgroundColor: colors.line },
  reached: { borderColor: colors.accent, backgroundColor: colors.accent },
  spaced: { paddingBottom: space.md },
}));
