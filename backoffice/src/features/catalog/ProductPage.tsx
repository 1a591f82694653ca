import { Button, FileButton, Grid, Group, Image, SimpleGrid, Stack } from '@mantine/core';
import { useRef } from 'react';
import { useParams } from 'react-router';
import { api, FOR_EDITING, useRead } from '../../api/index.ts';
import { Confirm, Form, LeaveGuard, useWriteForm } from '../../forms/index.ts';
import { common } from '../../i18n/index.ts';
import { ActionButton, DialogButton, Empty, Pill, RecordPage, Sheet, useAction } from '../../ui/index.ts';
import { type Product, ProductFields, readProduct, typedProduct } from './fields.tsx';
import { Variants } from './Variants.tsx';
import { t } from './words.ts';

function Details({ product }: { product: Product }) {
  const form = useWriteForm({
    initialValues: typedProduct(product),
    toBody: readProduct,
    send: (body): Promise<unknown> =>
      api('PATCH /admin/products/{id}', { params: { id: product.id }, body: form.changedOf(body) }),
    done: common('saved'),
  });
  return (
    <Sheet title={t('details')}>
      <LeaveGuard isDirty={form.isDirty} />
      <Form form={form}>
        <ProductFields form={form} />
      </Form>
    </Sheet>
  );
}

const SMALL = { size: 'compact-xs', variant: 'subtle' };

function Pictures({ product: { id, images } }: { product: Product }) {
  const resetPicker = useRef<() => void>(null);
  const upload = useAction(async (files: File[]) => {
    resetPicker.current?.();
    for (const file of files) await api('POST /admin/products/{id}/images', { params: { id }, upload: file });
  });
  const arrange = (imageIds: string[]) => api('PATCH /admin/products/{id}', { params: { id }, body: { imageIds } });
  const without = (imageId: string) => images.map((image) => image.id).filter((other) => other !== imageId);
  const picker = (
    <FileButton
      multiple
      accept="image/jpeg,image/png,image/webp"
      resetRef={resetPicker}
      onChange={(files) => upload.mutate(files)}
    >
      {(button) => (
        <Button size="xs" variant="default" loading={upload.isPending} {...button}>
          {t('addPictures')}
        </Button>
      )}
    </FileButton>
  );
  return (
    <Sheet title={t('pictures')} actions={picker}>
      {images.length === 0 && <Empty>{t('noPictures')}</Empty>}
      <SimpleGrid cols={2}>
        {images.map((image, index) => (
          <Stack key={image.id} gap={4}>
            <Image
              src={image.url}
              alt={t('picture', { number: index + 1 })}
              h={150}
              fit="contain"
              radius="md"
              bg="var(--wash)"
            />
            <Group gap={0} justify="space-between">
              {index === 0 ? (
                <Pill tone="muted">{t('cover')}</Pill>
              ) : (
                <ActionButton {...SMALL} act={() => arrange([image.id, ...without(image.id)])}>
                  {t('makeCover')}
                </ActionButton>
              )}
              <DialogButton {...SMALL} color="muted" label={common('remove')}>
                <Confirm send={() => arrange(without(image.id))} submitLabel={common('remove')} danger>
                  {t('removePicture')}
                </Confirm>
              </DialogButton>
            </Group>
          </Stack>
        ))}
      </SimpleGrid>
    </Sheet>
  );
}

export default function ProductPage() {
  const { id = '' } = useParams();
  const query = useRead('GET /products/{id}', { params: { id } }, FOR_EDITING);
  return (
    <RecordPage query={query} parent={{ to: '/products', label: t('catalog') }} head={({ name }) => ({ title: name })}>
      {(product) => (
        <>
          <Variants product={product} />
          <Grid>
            <Grid.Col span={{ base: 12, md: 8 }}>
              <Details product={product} />
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 4 }}>
              <Pictures product={product} />
            </Grid.Col>
          </Grid>
        </>
      )}
    </RecordPage>
  );
}
