import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plug from 'lucide-react-native/icons/plug';
import Rocket from 'lucide-react-native/icons/rocket';
import Store from 'lucide-react-native/icons/store';
import { formatCount, t } from '../../i18n/index.ts';
import { IconBadge, ProgressBar, Row, Section, Stack, Text } from '../../ui/index.ts';
import type { Dashboard } from './queries.ts';

export function FirstSteps({ hasStoreItem, hasConnection }: NonNullable<Dashboard['firstSteps']>) {
  const { navigate } = useNavigation();
  const steps = [
    { name: 'price', icon: Store, done: hasStoreItem, open: () => navigate('Tabs', { screen: 'Catalog' }) },
    { name: 'connect', icon: Plug, done: hasConnection, open: () => navigate('Integrations') },
    { name: 'publish', icon: Rocket, done: false, open: () => navigate('Publish') },
  ] as const;
  const doneCount = steps.filter(({ done }) => done).length;
  const next = steps.find(({ done }) => !done);
  return (
    <Section title={t('dashboard.steps.title')}>
      <Stack row gap="md" padding="lg">
        <Stack grow>
          <ProgressBar label={t('dashboard.steps.title')} value={doneCount} total={steps.length} tone="positive" />
        </Stack>
        <Text variant="caption" strong color="muted">
          {t('publishing.progress', { settled: formatCount(doneCount), total: formatCount(steps.length) })}
        </Text>
      </Stack>
      {steps.map((step) => {
        const title = t(`dashboard.steps.${step.name}`);
        if (step.done) {
          const tick = <IconBadge icon={Check} tone="positive" />;
          return <Row key={step.name} leading={tick} title={title} color="muted" trailing={t('common.done')} />;
        }
        const isNext = step === next;
        return (
          <Row
            key={step.name}
            leading={<IconBadge icon={step.icon} tone={isNext ? 'accent' : 'neutral'} />}
            title={title}
            strong={isNext}
            subtitle={t(`dashboard.steps.${step.name}Hint`)}
            // Publishing needs both of the steps before it.
            onPress={isNext || step.name === 'connect' ? step.open : undefined}
          />
        );
      })}
    </Section>
  );
}
