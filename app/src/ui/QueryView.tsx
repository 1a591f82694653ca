import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { errorText, useOnline } from '../api/index.ts';
import { t } from '../i18n/index.ts';
import { EmptyState } from './EmptyState.tsx';
import { Notice } from './Notice.tsx';
import { useColors } from './theme.ts';

const SPINNER_DELAY_MS = 300;

/** Appears only when the wait is long enough to notice, so that a quick reply does not flicker. */
export function Spinner() {
  const { accent } = useColors();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return due ? <ActivityIndicator aria-label={t('common.loading')} color={accent} style={{ padding: 32 }} /> : null;
}

interface Attempt {
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Stands in for data that has not arrived: offline, failed or still loading. */
export function NoDataYet({ query }: { query: Attempt }) {
  const online = useOnline();
  if (!online) return <EmptyState icon={CloudOff} title={t('common.notSaved')} text={t('common.notSavedHint')} />;
  if (!query.error) return <Spinner />;
  const action = { label: t('common.retry'), onPress: query.refetch };
  return <EmptyState icon={CloudOff} title={t('common.loadFailed')} text={errorText(query.error)} action={action} />;
}

/** Sits above data that could not be refreshed. While offline, the screen's banner says so instead. */
export function StaleNotice({ query }: { query: Attempt }) {
  if (!useOnline() || !query.error) return null;
  const action = { label: t('common.retry'), onPress: query.refetch };
  return <Notice tone="warning" title={t('common.refreshFailed')} text={errorText(query.error)} action={action} />;
}

interface QueryViewProps<Data> {
  query: Attempt & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data === undefined) return <NoDataYet query={query} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(query.data)}
    </>
  );
}
