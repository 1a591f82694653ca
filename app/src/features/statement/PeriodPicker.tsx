import { daysBetween, isDay, monthBefore, monthOf, type Period, today } from '@reseller/core';
import { useState } from 'react';
import { t } from '../../i18n/index.ts';
import { Columns, DateField, Segments, Stack } from '../../ui/index.ts';

const CHOICES = ['thisMonth', 'lastMonth', 'custom'] as const;

type Choice = (typeof CHOICES)[number];

function problemsOf({ from, to }: Period, maxDays: number): Partial<Period> | undefined {
  if (!isDay(from)) return { from: t('problems.invalid_date') };
  if (!isDay(to)) return { to: t('problems.invalid_date') };
  if (to < from) return { to: t('statement.period.reversed') };
  return daysBetween(from, to) < maxDays ? undefined : { to: t('statement.period.tooLong') };
}

/** `period` is undefined while the custom dates make none. */
export function usePeriod(maxDays = Number.POSITIVE_INFINITY) {
  const [choice, setChoice] = useState<Choice>('thisMonth');
  const [custom, setCustom] = useState<Period>({ from: monthOf(today()).from, to: today() });
  const chosen = { thisMonth: monthOf(today()), lastMonth: monthBefore(today()), custom }[choice];
  const problems = problemsOf(chosen, maxDays);
  return { period: problems ? undefined : chosen, picker: { choice, setChoice, custom, setCustom, problems } };
}

export function PeriodPicker({
  choice,
  setChoice,
  custom,
  setCustom,
  problems,
}: ReturnType<typeof usePeriod>['picker']) {
  const options = CHOICES.map((value) => ({ value, label: t(`statement.period.${value}`) }));
  return (
    <Stack gap="md">
      <Segments label={t('statement.period.title')} options={options} value={choice} onChange={setChoice} />
      {choice === 'custom' && (
        <Columns>
          {(['from', 'to'] as const).map((end) => (
            <DateField
              key={end}
              label={t(`statement.period.${end}`)}
              value={custom[end]}
              error={problems?.[end]}
              onChange={(day) => setCustom({ ...custom, [end]: day })}
            />
          ))}
        </Columns>
      )}
    </Stack>
  );
}
