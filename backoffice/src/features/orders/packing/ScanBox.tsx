import { Button, Group, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { ScanBarcode } from 'lucide-react';
import { useState } from 'react';
import { api } from '../../../api/index.ts';
import { useWriteForm } from '../../../forms/index.ts';
import { common, formatOptions, WordedError } from '../../../i18n/index.ts';
import { Failure, Pictured, Sheet } from '../../../ui/index.ts';
import { type Order, OrderState, sourceOf } from '../columns.tsx';
import { ordersWithCode } from '../find-by-code.ts';
import { ShipForm } from '../ShipForm.tsx';
import { t } from '../words.ts';
import { PlatformLabelButton, PrintButton } from './buttons.tsx';

async function findParcel(code: string): Promise<Order> {
  const [match, ...others] = await ordersWithCode(code);
  if (!match) throw new WordedError(t('noSuchCode', { code }), 'code');
  if (others.length > 0) throw new WordedError(t('manyWithCode', { code }), 'code');
  const order = await api('GET /admin/orders/{id}', { params: { id: match.id } });
  if (!order.cancelling && ['new', 'preparing'].includes(order.status)) return order;
  throw new WordedError(
    t('notToPack', { number: order.number, state: t(order.cancelling ? 'cancelling' : order.status) }),
    'code',
  );
}

function CodeForm({ onFound }: { onFound(order: Order): void }) {
  const form = useWriteForm({
    initialValues: { code: '' },
    toBody: (read) => read.text('code'),
    send: findParcel,
    onSaved: onFound,
  });
  return (
    <Stack renderRoot={(props) => <form {...props} ref={form.element} onSubmit={form.submit} />} gap="xs">
      <Group align="start" gap="xs">
        <TextInput
          w={460}
          maw="100%"
          autoFocus
          autoComplete="off"
          aria-label={t('scanCode')}
          placeholder={t('scanCode')}
          description={t('scanHint')}
          leftSection={<ScanBarcode size={18} />}
          {...form.getInputProps('code')}
        />
        <Button type="submit" variant="light" loading={form.isSending}>
          {t('find')}
        </Button>
      </Group>
      {form.failure ? <Failure error={form.failure} /> : null}
    </Stack>
  );
}

function Parcel({ order, onDone }: { order: Order; onDone(): void }) {
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }} spacing="xl" onKeyDown={getHotkeyHandler([['Escape', onDone]])}>
      <Stack gap="xs">
        <Group gap="sm">
          <Text size="xl" fw={600}>
            {t('orderNamed', { number: order.number })}
          </Text>
          <OrderState order={order} />
        </Group>
        <Text c="dimmed">
          {order.recipient.name} · {order.recipient.city} · {sourceOf(order)}
        </Text>
        {order.lines
          .filter(({ qty }) => qty > 0)
          .map((line) => (
            <Pictured key={line.id} url={line.thumbnailUrl} below={`${line.sku} ${formatOptions(line.options)}`}>
              <b>{line.qty} ×</b> {line.name}
            </Pictured>
          ))}
        <Group gap={6}>
          <PrintButton paper="labels" ids={[order.id]} />
          <PlatformLabelButton order={order} />
        </Group>
      </Stack>
      <ShipForm
        order={order}
        hint={t('trackingHint')}
        onShipped={onDone}
        otherActions={
          <Button variant="subtle" color="muted" onClick={onDone}>
            {common('back')}
          </Button>
        }
      />
    </SimpleGrid>
  );
}

/** The focus always rests where the next scan belongs. */
export function ScanBox() {
  const [order, setOrder] = useState<Order>();
  return (
    <Sheet title={t('scan')}>
      {order ? <Parcel order={order} onDone={() => setOrder(undefined)} /> : <CodeForm onFound={setOrder} />}
    </Sheet>
  );
}
