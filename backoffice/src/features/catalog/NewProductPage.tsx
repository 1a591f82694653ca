import { Box, Title } from '@mantine/core';
import { useNavigate } from 'react-router';
import { api, FOR_EDITING, useRead } from '../../api/index.ts';
import { Form, LeaveGuard, useWriteForm } from '../../forms/index.ts';
import { Loaded, Page, Sheet } from '../../ui/index.ts';
import { ProductFields, readNewVariants, readProduct, typedProduct, typedVariant, VariantFields } from './fields.tsx';
import { t } from './words.ts';

function NewProductForm({ shippingCost }: { shippingCost: string }) {
  const navigate = useNavigate();
  const form = useWriteForm({
    initialValues: { ...typedProduct({ shippingCost }), variants: [typedVariant({})] },
    toBody: (read, values) => ({ ...readProduct(read, values), variants: readNewVariants(read, values.variants) }),
    send: (body) => api('POST /admin/products', { body }),
    onSaved: ({ id }) => void navigate(`/products/${id}`, { replace: true }),
  });
  return (
    <Form form={form} submitLabel={t('create')}>
      <LeaveGuard isDirty={form.isDirty} />
      <ProductFields form={form} />
      <Title order={2} mt="sm">
        {t('firstVariant')}
      </Title>
      <VariantFields form={form} isNew />
    </Form>
  );
}

export default function NewProductPage() {
  const settings = useRead('GET /admin/settings', {}, FOR_EDITING);
  return (
    <Page title={t('newProduct')} parent={{ to: '/products', label: t('catalog') }}>
      <Box maw={800}>
        <Sheet>
          <Loaded query={settings}>
            {({ defaultShippingCost }) => <NewProductForm shippingCost={defaultShippingCost} />}
          </Loaded>
        </Sheet>
      </Box>
    </Page>
  );
}
