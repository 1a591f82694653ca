import { type OptionsFilter, Select, type SelectProps } from '@mantine/core';
import { fold } from '@reseller/core';
import { common } from '../i18n/index.ts';

const MOST_SHOWN = 100;

export const ignoringAccents: OptionsFilter = ({ options, search }) =>
  options
    .filter((option) => 'label' in option && fold(option.label).includes(fold(search.trim())))
    .slice(0, MOST_SHOWN);

export function SearchSelect(select: SelectProps) {
  return (
    <Select
      searchable
      filter={ignoringAccents}
      nothingFoundMessage={common('noMatch')}
      clearButtonProps={{ 'aria-label': common('remove') }}
      {...select}
    />
  );
}
