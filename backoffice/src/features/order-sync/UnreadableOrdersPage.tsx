import { Text } from '@mantine/core';
import { Page, Sheet } from '../../ui/index.ts';
import { UnreadableOrderTable } from './UnreadableOrderTable.tsx';
import { t } from './words.ts';

export default function UnreadableOrdersPage() {
  return (
    <Page title={t('title')} parent={{ to: '/orders', label: t('orders') }}>
      <Text c="dimmed">{t('hint')}</Text>
      <Sheet flush>
        <UnreadableOrderTable />
      </Sheet>
    </Page>
  );
}
