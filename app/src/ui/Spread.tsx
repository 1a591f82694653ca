import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme.ts';

/** Holds its children at the two ends of a line. One that does not fit moves down whole, so no word breaks. */
export function Spread({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.spread, style]} />;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: 2,
  },
});
