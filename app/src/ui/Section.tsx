import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spread } from './Spread.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { makeStyles, radius, size, space } from './theme.ts';

interface SectionProps {
  title?: string;
  /** A link beside the title, such as "See all". */
  action?: { label: string; onPress: () => void };
  /** A caption under the sheet. */
  note?: string;
  /** For fields and free content: padding and gaps instead of hairlines. */
  padded?: boolean;
  children: ReactNode;
}

/** Related rows on one white sheet, with a hairline between each child and the next. */
export function Section({ title, action, note, padded, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title !== undefined && (
        <Spread>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {action && (
            <Touchable onPress={() => action.onPress()} style={styles.action}>
              <Text strong color="accent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </Spread>
      )}
      <View style={[styles.sheet, padded && styles.padded]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && !padded && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
      {note !== undefined && (
        <Text variant="caption" color="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles((colors) => ({
  action: {
    minHeight: size.target,
    minWidth: size.target,
    marginVertical: -10,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  sheet: { backgroundColor: colors.surface, borderRadius: radius.sheet, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.lg },
  note: { paddingHorizontal: space.xs },
  divider: { height: StyleSheet.hairlineWidth, marginStart: space.lg, backgroundColor: colors.line },
}));
