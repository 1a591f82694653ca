import DateTimePicker from '@react-native-community/datetimepicker';
import { BUSINESS_TIME_ZONE, dayOf, startOfDay, today } from '@reseller/core';
import { useState } from 'react';
import { Platform, Pressable, type StyleProp, Text, type TextStyle, View } from 'react-native';

export interface DateInputProps {
  label: string;
  day: string;
  /** The day in words, or a prompt when there is none. */
  text: string;
  textStyle: StyleProp<TextStyle>;
  onChange: (day: string) => void;
}

/** The system's calendar: a dialog on Android, and unfolded under the field on iOS. */
export function DateInput({ label, day, text, textStyle, onChange }: DateInputProps) {
  const [open, setOpen] = useState(false);
  return (
    <View style={{ flex: 1 }}>
      <Pressable role="button" aria-label={`${label}, ${text}`} aria-expanded={open} onPress={() => setOpen(!open)}>
        <Text style={[textStyle, { flex: 0, textAlign: 'left' }]}>{text}</Text>
      </Pressable>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          timeZoneName={BUSINESS_TIME_ZONE}
          value={startOfDay(day || today())}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(false);
            onChange(dayOf(date));
          }}
        />
      )}
    </View>
  );
}
