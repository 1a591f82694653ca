import { Radio, type RadioGroupProps, Stack } from '@mantine/core';
import { t } from './words.ts';

const MODES = ['partial', 'full'] as const;
export type Mode = (typeof MODES)[number];

export function ModeChoice(input: Omit<RadioGroupProps, 'children'>) {
  return (
    <Radio.Group label={t('mode')} {...input}>
      <Stack gap="xs" mt={4}>
        {MODES.map((mode) => (
          <Radio key={mode} value={mode} label={t(mode)} description={t(`${mode}.hint`)} />
        ))}
      </Stack>
    </Radio.Group>
  );
}
