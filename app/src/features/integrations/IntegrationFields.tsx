import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useApiMutation } from '../../api/index.ts';
import { amountToType, t } from '../../i18n/index.ts';
import {
  AmountField,
  Button,
  confirm,
  Icon,
  Row,
  Section,
  Stack,
  Text,
  TextField,
  toastError,
} from '../../ui/index.ts';
import type { Integration } from './queries.ts';
import type { IntegrationForm, KeyName } from './useIntegrationForm.ts';

interface FieldsProps {
  integration: Integration;
  form: IntegrationForm;
}

export function KeyFields({ integration: { platform, keyFields }, form }: FieldsProps) {
  const save = useApiMutation('PUT /integrations/{platform}', { refreshes: ['integration'] });

  async function forget(name: string, title: string) {
    if (!(await confirm({ title, action: t('common.remove'), destructive: true }))) return;
    await save.mutateAsync({ params: { platform }, body: { keys: { [name]: '' } } }).catch(toastError);
  }

  return (
    <Section padded title={t('integrations.keysTitle')} note={t('integrations.keysNote')}>
      <Text variant="caption" color="muted" selectable>
        {t(`integrations.help.${platform}`)}
      </Text>
      {keyFields.map(({ name, secret, optional, masked }) => {
        const label = t(`integrations.keys.${name as KeyName}`);
        const removal = t('integrations.removeKey', { name: label });
        return (
          <Stack key={name}>
            <TextField
              {...form.field(name as KeyName)}
              label={label}
              secret={secret}
              placeholder={masked === null ? undefined : `••••${masked}`}
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="off"
            />
            {optional && masked !== null && (
              <Button compact writes variant="plain" label={removal} onPress={() => forget(name, removal)} />
            )}
          </Stack>
        );
      })}
    </Section>
  );
}

export function TermsFields({ integration, form }: FieldsProps) {
  const { platform, defaults, commissionPct, parcelFee, cargoCost } = integration;
  const [open, setOpen] = useState([commissionPct, parcelFee, cargoCost].some((own) => own !== null));
  if (!open) {
    return (
      <Section>
        <Row
          title={t('integrations.terms')}
          subtitle={t('integrations.termsHint')}
          accessory={<Icon icon={ChevronDown} color="muted" size={18} />}
          chevron={false}
          onPress={() => setOpen(true)}
        />
      </Section>
    );
  }
  return (
    <Section padded title={t('integrations.terms')} note={t('integrations.termsNote')}>
      <AmountField
        {...form.field('commissionPct')}
        label={t('integrations.commission')}
        suffix="%"
        placeholder={amountToType(defaults.commissionPct)}
        hint={platform === 'n11' ? t('integrations.n11Fees') : undefined}
      />
      <AmountField
        {...form.field('parcelFee')}
        label={t('catalog.parcelFee')}
        placeholder={amountToType(defaults.parcelFee)}
      />
      <AmountField
        {...form.field('cargoCost')}
        label={t('catalog.cargo')}
        hint={t('integrations.ifEmpty', {
          standard: t(defaults.billsCargo ? 'integrations.platformTariff' : 'integrations.operatorShipping'),
        })}
      />
      <TextField
        {...form.field('stockCap')}
        label={t('integrations.stockCap')}
        hint={t('integrations.stockCapHint')}
        inputMode="numeric"
      />
    </Section>
  );
}
