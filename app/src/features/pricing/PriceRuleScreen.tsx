import { PLATFORM_NAMES, type PlatformId, type PriceRuleText, toDecimal, toMinor } from '@reseller/core';
import { useApiMutation } from '../../api/index.ts';
import { rules, type, useDiscardGuard, useForm } from '../../forms/index.ts';
import { amountToType, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  AmountField,
  Button,
  ErrorNotice,
  QueryView,
  Screen,
  Section,
  Segments,
  Stack,
  SwitchRow,
  toast,
} from '../../ui/index.ts';
import { useIntegration } from '../integrations/queries.ts';
import { usePriceRule } from './queries.ts';
import { RulePreview } from './RulePreview.tsx';

// A phone's decimal keypad has no minus, so the direction is a choice of its own.
const ruleSchema = () =>
  type({
    lowers: 'boolean',
    adjustType: "'percent' | 'fixed'",
    value: rules.amount({ min: 0n }),
    lossProtection: 'boolean',
    minMarginPct: rules.percent({ min: 0n }),
    undercut: 'boolean',
    undercutStep: rules.amount({ min: 0n }),
  });

const toValues = (rule: PriceRuleText) => ({
  ...rule,
  lowers: toMinor(rule.value) < 0n,
  value: amountToType(rule.value.replace('-', '')),
  minMarginPct: amountToType(rule.minMarginPct),
  undercutStep: amountToType(rule.undercutStep),
});

const toRule = ({ lowers, ...rule }: PriceRuleText & { lowers: boolean }): PriceRuleText => ({
  ...rule,
  value: lowers ? toDecimal(-toMinor(rule.value)) : rule.value,
});

const titleOf = (platform: PlatformId) => t('pricing.title', { platform: PLATFORM_NAMES[platform] });

export function PriceRuleScreen({ route }: ScreenProps<'PriceRule'>) {
  const { platform } = route.params;
  const query = usePriceRule(platform);
  // The form starts from its values once, so it waits for fresh ones rather than save a stale rule back.
  if (query.data && (query.isFetchedAfterMount || query.isPaused)) {
    return <RuleForm key={platform} platform={platform} saved={query.data} />;
  }
  return (
    <Screen title={titleOf(platform)}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function RuleForm({ platform, saved }: { platform: PlatformId; saved: PriceRuleText }) {
  const hasBuybox = useIntegration(platform).data?.hasBuybox;
  const save = useApiMutation('PUT /integrations/{platform}/price-rule', { refreshes: ['integration', 'listing'] });
  const form = useForm({
    schema: ruleSchema(),
    initial: toValues(saved),
    async onSubmit(output) {
      await save.mutateAsync({ params: { platform }, body: toRule(output) });
      toast(t('common.saved'));
    },
  });
  useDiscardGuard(form.dirty);
  const { lowers, adjustType, lossProtection, undercut } = form.values;
  const margin = form.field('minMarginPct');
  const step = form.field('undercutStep');
  return (
    <Screen
      title={titleOf(platform)}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            writes
            label={t('common.save')}
            disabled={!form.dirty}
            loading={form.submitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Section padded>
        <Stack gap="sm">
          <Segments
            label={t('pricing.direction')}
            options={[
              { value: false, label: t('pricing.raise') },
              { value: true, label: t('pricing.lower') },
            ]}
            value={lowers}
            onChange={(value) => form.set('lowers', value)}
          />
          <Segments
            label={t('store.method')}
            options={(['percent', 'fixed'] as const).map((value) => ({ value, label: t(`pricing.${value}`) }))}
            value={adjustType}
            onChange={(value) => form.set('adjustType', value)}
          />
        </Stack>
        <AmountField
          {...form.field('value')}
          {...(adjustType === 'percent' && { suffix: '%' })}
          label={t(lowers ? 'pricing.lowerBy' : 'pricing.raiseBy')}
        />
      </Section>
      <Section>
        <SwitchRow
          {...form.field('lossProtection')}
          title={t('pricing.protection')}
          subtitle={t('pricing.protectionHint')}
        />
        {(lossProtection || margin.error !== undefined) && (
          <Stack padding="lg">
            <AmountField {...margin} suffix="%" label={t('pricing.minMargin')} />
          </Stack>
        )}
        {hasBuybox && (
          <SwitchRow {...form.field('undercut')} title={t('pricing.undercut')} subtitle={t('pricing.undercutHint')} />
        )}
        {((hasBuybox && undercut) || step.error !== undefined) && (
          <Stack padding="lg">
            <AmountField {...step} label={t('pricing.step')} />
          </Stack>
        )}
      </Section>
      {form.output && <RulePreview platform={platform} rule={toRule(form.output)} />}
    </Screen>
  );
}
