import { LIMITS } from '@reseller/core';
import { useApiMutation } from '../../api/index.ts';
import { rules, type, useForm } from '../../forms/index.ts';
import { amountToType, t } from '../../i18n/index.ts';
import type words from '../../i18n/locales/en/integrations.json';
import { toast } from '../../ui/index.ts';
import type { Integration } from './queries.ts';

/** The server says which of these a platform has. */
export type KeyName = keyof typeof words.keys;

type KeyField = Integration['keyFields'][number];

const MAX_KEY_LENGTH = 2000;

const byKeyName = <Value>({ keyFields }: Integration, pick: (field: KeyField) => Value) =>
  Object.fromEntries(keyFields.map((field) => [field.name, pick(field)])) as Record<KeyName, Value>;

const typedOrEmpty = (amount: string | null) => (amount === null ? '' : amountToType(amount));

/** Saved keys never come back, so their fields start empty, and an empty one keeps its saved value. */
const valuesOf = (integration: Integration) => ({
  ...byKeyName(integration, () => ''),
  commissionPct: typedOrEmpty(integration.commissionPct),
  parcelFee: typedOrEmpty(integration.parcelFee),
  cargoCost: typedOrEmpty(integration.cargoCost),
  stockCap: String(integration.stockCap),
});

export function useIntegrationForm(integration: Integration) {
  const save = useApiMutation('PUT /integrations/{platform}', { refreshes: ['integration', 'listing'] });
  const keyRule = ({ optional, masked }: KeyField): ReturnType<typeof rules.optionalText> =>
    optional || masked !== null ? rules.optionalText(MAX_KEY_LENGTH) : rules.text(MAX_KEY_LENGTH);
  const form = useForm({
    schema: type({
      ...byKeyName(integration, keyRule),
      commissionPct: rules.optionalAmount(),
      parcelFee: rules.optionalAmount({ min: 0n }),
      cargoCost: rules.optionalAmount({ min: 0n }),
      stockCap: rules.wholeNumber({ min: 1, max: LIMITS.stock }),
    }),
    initial: valuesOf(integration),
    async onSubmit({ commissionPct, parcelFee, cargoCost, stockCap, ...keyFields }): Promise<void> {
      const typed = Object.entries(keyFields).flatMap(([name, value]) => (value ? [[name, value] as const] : []));
      const keys = typed.length > 0 ? Object.fromEntries(typed) : undefined;
      const body = { keys, commissionPct, parcelFee, cargoCost, stockCap };
      form.reset(valuesOf(await save.mutateAsync({ params: { platform: integration.platform }, body })));
      toast(t('common.saved'));
    },
  });
  return form;
}

export type IntegrationForm = ReturnType<typeof useIntegrationForm>;
