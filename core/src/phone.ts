// Not in index.ts, because its 200 kB of numbering plans would then load before the app's first screen.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** `0532 123 45 67`, `(532) 1234567` and `+90 532…` all give `+905321234567`. Undefined when it is no number. */
export function normalizePhone(typed: string): string | undefined {
  const phone = parsePhoneNumberFromString(typed, 'TR');
  return phone?.isValid() ? phone.number : undefined;
}
