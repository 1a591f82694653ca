import { StyleSheet, useColorScheme } from 'react-native';
import type { DateInputProps } from './DateInput.tsx';

export function DateInput({ label, day, textStyle, onChange }: DateInputProps) {
  const { color, fontFamily, fontSize, paddingHorizontal } = StyleSheet.flatten(textStyle) ?? {};
  return (
    <input
      type="date"
      aria-label={label}
      value={day}
      max="9999-12-31"
      onChange={(event) => onChange(event.target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        border: 0,
        borderRadius: 10,
        background: 'none',
        colorScheme: useColorScheme() ?? 'light',
        color: String(color),
        fontFamily,
        fontSize,
        paddingInline: Number(paddingHorizontal),
      }}
    />
  );
}
