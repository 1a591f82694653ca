import { Group, Progress, Text } from '@mantine/core';
import { formatCount } from '../../i18n/index.ts';
import { t } from './words.ts';

export function Readiness({ ready, total }: { ready: number; total: number }) {
  return (
    <Group gap="sm" wrap="nowrap">
      <Progress
        w={120}
        value={total && (100 * ready) / total}
        color={ready === total ? 'positive' : 'accent'}
        aria-label={t('ready')}
      />
      <Text>{t('readyOf', { ready: formatCount(ready), total: formatCount(total) })}</Text>
    </Group>
  );
}
