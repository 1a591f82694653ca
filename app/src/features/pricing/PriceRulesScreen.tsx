import { useNavigation } from '@react-navigation/native';
import { PLATFORM_NAMES, type PlatformId, type PriceRuleText, toMinor } from '@reseller/core';
import Trophy from 'lucide-react-native/icons/trophy';
import { formatAmount, formatPercent, t } from '../../i18n/index.ts';
import { PlatformMark, QueryView, Row, Screen, Section, Stack, StatusPill } from '../../ui/index.ts';
import { NothingConnected } from '../integrations/IntegrationStatus.tsx';
import { hasKeys, useIntegrations } from '../integrations/queries.ts';
import { usePriceRule } from './queries.ts';

export function PriceRulesScreen() {
  const { navigate } = useNavigation();
  const integrations = useIntegrations();
  return (
    <Screen title={t('account.priceRules')} onRefresh={integrations.refetch}>
      <QueryView query={integrations}>
        {({ items }) => {
          const own = items.filter(hasKeys);
          if (own.length === 0) return <NothingConnected />;
          return (
            <>
              <Section note={t('pricing.note')}>
                {own.map(({ platform }) => (
                  <RuleRow key={platform} platform={platform} />
                ))}
              </Section>
              {own.some(({ hasBuybox }) => hasBuybox) && (
                <Section>
                  <Row icon={Trophy} title={t('account.buybox')} onPress={() => navigate('Buybox')} />
                </Section>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

function adjustmentText({ adjustType, value }: PriceRuleText): string | undefined {
  const amount = toMinor(value);
  if (amount === 0n) return undefined;
  if (adjustType === 'fixed') return formatAmount(amount, { plus: true });
  return `${amount > 0n ? '+' : '−'}${formatPercent(value.replace('-', ''))}`;
}

function RuleRow({ platform }: { platform: PlatformId }) {
  const { navigate } = useNavigation();
  const rule = usePriceRule(platform).data;
  return (
    <Row
      leading={<PlatformMark platform={platform} />}
      title={PLATFORM_NAMES[platform]}
      subtitle={
        rule && (
          <Stack row wrap gap="xs">
            <StatusPill
              tone={rule.lossProtection ? 'positive' : 'warning'}
              label={t(rule.lossProtection ? 'pricing.protected' : 'pricing.unprotected')}
            />
            {rule.undercut && <StatusPill tone="info" label={t('listings.pricedBy.undercut')} />}
          </Stack>
        )
      }
      trailing={rule && adjustmentText(rule)}
      onPress={() => navigate('PriceRule', { platform })}
    />
  );
}
