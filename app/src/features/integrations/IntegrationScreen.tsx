import { useNavigation } from '@react-navigation/native';
import { PLATFORM_NAMES } from '@reseller/core';
import Percent from 'lucide-react-native/icons/percent';
import Tags from 'lucide-react-native/icons/tags';
import { useDiscardGuard } from '../../forms/index.ts';
import { formatCount, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button, ErrorNotice, Notice, QueryView, Row, Screen, Section } from '../../ui/index.ts';
import { Connection, RemoveConnection } from './Connection.tsx';
import { KeyFields, TermsFields } from './IntegrationFields.tsx';
import { hasKeys, type Integration, useIntegration } from './queries.ts';
import { useIntegrationForm } from './useIntegrationForm.ts';

export function IntegrationScreen({ route }: ScreenProps<'Integration'>) {
  const { platform } = route.params;
  const query = useIntegration(platform);
  // The form starts from its values once, so it waits for fresh ones rather than save stale terms back.
  if (query.data && (query.isFetchedAfterMount || query.isPaused)) {
    return <IntegrationPage key={`${platform} ${query.data.status === 'none'}`} integration={query.data} />;
  }
  return (
    <Screen title={PLATFORM_NAMES[platform]}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function IntegrationPage({ integration }: { integration: Integration }) {
  const { platform, status, byHand, listingCount } = integration;
  const { navigate } = useNavigation();
  const form = useIntegrationForm(integration);
  useDiscardGuard(form.dirty);
  const canSave = status === 'none' || form.dirty || form.submitting;
  return (
    <Screen
      title={PLATFORM_NAMES[platform]}
      footer={
        canSave && (
          <>
            <ErrorNotice error={form.error} />
            <Button writes label={t('common.save')} loading={form.submitting} onPress={form.submit} />
          </>
        )
      }
    >
      <Connection integration={integration} unsaved={form.dirty} />
      {status !== 'removing' && (
        <>
          <KeyFields integration={integration} form={form} />
          <TermsFields integration={integration} form={form} />
        </>
      )}
      {byHand.length > 0 && (
        <Notice
          title={t('integrations.byHandTitle', { platform: PLATFORM_NAMES[platform] })}
          text={byHand.map((task) => t(`integrations.byHand.${task}`)).join('\n')}
        />
      )}
      {hasKeys(integration) && (
        <Section>
          <Row
            icon={Tags}
            title={t('account.listings')}
            trailing={formatCount(listingCount)}
            onPress={() => navigate('Listings', { platform })}
          />
          <Row icon={Percent} title={t('account.priceRules')} onPress={() => navigate('PriceRule', { platform })} />
        </Section>
      )}
      {status !== 'none' && <RemoveConnection integration={integration} />}
    </Screen>
  );
}
