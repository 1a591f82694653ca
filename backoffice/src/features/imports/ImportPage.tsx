import { Alert, Button, Progress, Stack, Text } from '@mantine/core';
import { Link, useParams } from 'react-router';
import { api, FOR_EDITING, useRead } from '../../api/index.ts';
import { Confirm } from '../../forms/index.ts';
import { common, formatCount, formatMoment, formatPercent } from '../../i18n/index.ts';
import { DialogButton, Figures, RecordPage, Sheet, useAction } from '../../ui/index.ts';
import { FieldsForm } from './FieldsForm.tsx';
import { Pictures } from './Pictures.tsx';
import { Rows } from './Rows.tsx';
import { awaitsStaff, hasCounts, isWorking, type Preview, RunStatus } from './status.tsx';
import { fieldName } from './terms.ts';
import { t } from './words.ts';

const REFRESH_MS = { progress: 1000, pictures: 5000 };

const SHAPE_NAMES: Record<Preview['shape'], string> = {
  shopify: 'Shopify',
  woocommerce: 'WooCommerce',
  google: 'Google Merchant',
  ticimax: 'Ticimax',
  other: '',
};

function Decisions({ run, isApplying, onApply }: { run: Preview; isApplying: boolean; onApply(): void }) {
  const discard = () => api('POST /admin/imports/{id}/discard', { params: { id: run.id } });
  return (
    <>
      <DialogButton label={t('discard')} disabled={isApplying}>
        <Confirm send={discard} submitLabel={t('discard')} danger>
          {t('discardHint')}
        </Confirm>
      </DialogButton>
      <DialogButton label={t('chooseFields')} width={920} disabled={isApplying}>
        <FieldsForm {...run} />
      </DialogButton>
      <Button loading={isApplying} onClick={onApply}>
        {t('apply')}
      </Button>
    </>
  );
}

function Notice(run: Preview) {
  if (isWorking(run)) {
    return (
      <Sheet title={`${t(run.status)}: ${formatPercent(String(run.progressPct))}`} hint={t('carriesOn')}>
        <Progress value={run.progressPct} aria-label={t(run.status)} />
      </Sheet>
    );
  }
  if (run.status === 'failed') {
    return (
      <Alert color="negative" title={t('failedTitle')}>
        <span lang="en">{run.error}</span>
      </Alert>
    );
  }
  const guessed = awaitsStaff(run) && run.mappingFrom === 'suggested' && t('suggested');
  if (run.status === 'held') {
    return (
      <Alert color="warning" title={t(run.heldFor ?? 'unchecked')}>
        {t('heldHint')} {guessed}
      </Alert>
    );
  }
  return guessed && run.otherPrices.length === 0 && <Alert color="info">{guessed}</Alert>;
}

function PriceDoubt(run: Preview) {
  if (!awaitsStaff(run) || run.otherPrices.length === 0) return null;
  const [chosen, others] = [run.mapping.fields.price?.join(', '), run.otherPrices.join(', ')];
  return (
    <Alert color="warning" title={t('severalPrices')}>
      {chosen && t('priceFrom', { columns: chosen })} {t('otherPrices', { columns: others })}
    </Alert>
  );
}

function Contents(run: Preview) {
  const mode = run.full ? 'full' : 'partial';
  const columns = run.mapping.fields.price?.join(', ');
  return (
    <Sheet>
      <Stack gap="xs">
        <Figures
          figures={[
            [common('products'), formatCount(run.products)],
            [t('variants'), formatCount(run.variants)],
            [t('units'), formatCount(run.units)],
            [fieldName('images'), formatCount(run.images)],
            [t('unchanged'), formatCount(run.unchanged)],
            [common('date'), formatMoment(run.createdAt)],
          ]}
        />
        <Text c="dimmed">
          {run.mappingFrom !== 'suggested' && t(run.mappingFrom, { shape: SHAPE_NAMES[run.shape] })}{' '}
          {columns && t('priceFrom', { columns })} {t(`${mode}.hint`)}
        </Text>
      </Stack>
    </Sheet>
  );
}

export default function ImportPage() {
  const params = { id: useParams().id ?? '' };
  const apply = useAction(() => api('POST /admin/imports/{id}/apply', { params }));
  const query = useRead(
    'GET /admin/imports/{id}',
    { params },
    {
      ...FOR_EDITING,
      refetchInterval({ state: { data: run } }) {
        if (apply.isPending || (run && isWorking(run))) return REFRESH_MS.progress;
        return run?.pictures.waiting ? REFRESH_MS.pictures : false;
      },
    },
  );
  const actionsFor = (run: Preview) =>
    awaitsStaff(run) ? (
      <Decisions run={run} isApplying={apply.isPending} onApply={() => apply.mutate()} />
    ) : (
      run.status === 'done' && (
        <Button component={Link} to="/products" variant="default">
          {t('openCatalog')}
        </Button>
      )
    );
  return (
    <RecordPage
      query={query}
      parent={{ to: '/imports', label: t('imports') }}
      head={(run) => ({ title: run.filename, badges: <RunStatus status={run.status} />, actions: actionsFor(run) })}
    >
      {(run) => (
        <>
          <Notice {...run} />
          <PriceDoubt {...run} />
          {hasCounts(run) && (
            <>
              <Contents {...run} />
              <Pictures {...run.pictures} />
              <Rows run={run} />
            </>
          )}
        </>
      )}
    </RecordPage>
  );
}
