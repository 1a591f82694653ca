import { Checkbox, Group, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { type FeeSchedule, PLATFORM_IDS, PLATFORM_NAMES, type PlatformId, today } from '@reseller/core';
import { api, useRead } from '../../api/index.ts';
import { FigureInput, Form, RowList, useWriteForm } from '../../forms/index.ts';
import { common, formatAmount, formatDay, formatPercent, toTyped } from '../../i18n/index.ts';
import { type Column, DataTable, DialogButton, IN_ROW, Loaded, Pill, Sheet, useFilter } from '../../ui/index.ts';
import { t } from './words.ts';

const BLANK_BAND = { belowPrice: '', maxDesi: '', cost: '' };
const BLANK_RATE = { upToDesi: '', cost: '' };

const typedRow = (row: Record<string, string | number>) =>
  Object.fromEntries(Object.entries(row).map(([name, value]) => [name, toTyped(value)]));

function ScheduleForm({ platform, from, validFrom }: { platform: PlatformId; from?: FeeSchedule; validFrom: string }) {
  const form = useWriteForm({
    initialValues: {
      validFrom,
      commissionPct: toTyped(from?.commissionPct),
      parcelFee: toTyped(from?.parcelFee),
      withholdingPct: toTyped(from?.withholdingPct),
      billsCargo: Boolean(from?.cargo),
      cargo: {
        priceBands: from?.cargo?.priceBands.map(typedRow) ?? [],
        desiRates: from?.cargo?.desiRates.map(typedRow) ?? [BLANK_RATE],
      },
    },
    toBody: (read, { billsCargo, cargo }) => ({
      validFrom: read.text('validFrom'),
      commissionPct: read.amount('commissionPct'),
      parcelFee: read.amount('parcelFee'),
      withholdingPct: read.amount('withholdingPct'),
      cargo: billsCargo
        ? {
            priceBands: cargo.priceBands.map((_, row) => ({
              belowPrice: read.amount(`cargo.priceBands.${row}.belowPrice`),
              maxDesi: read.measure(`cargo.priceBands.${row}.maxDesi`),
              cost: read.amount(`cargo.priceBands.${row}.cost`),
            })),
            desiRates: cargo.desiRates.map((_, row) => ({
              upToDesi: read.measure(`cargo.desiRates.${row}.upToDesi`),
              cost: read.amount(`cargo.desiRates.${row}.cost`),
            })),
          }
        : null,
    }),
    send: (body) => api('PUT /admin/fees/{platform}', { params: { platform }, body }),
    done: common('saved'),
  });
  const { getInputProps: field, values } = form;
  return (
    <Form form={form}>
      <SimpleGrid cols={2} verticalSpacing="sm">
        <TextInput type="date" label={t('validFrom')} description={t('validFromHint')} {...field('validFrom')} />
        <FigureInput unit="%" label={t('commissionPct')} data-autofocus {...field('commissionPct')} />
        <FigureInput unit="₺" label={t('parcelFee')} {...field('parcelFee')} />
        <FigureInput unit="%" label={t('withholdingPct')} {...field('withholdingPct')} />
      </SimpleGrid>
      <Checkbox label={t('billsCargo')} {...field('billsCargo', { type: 'checkbox' })} />
      {values.billsCargo && (
        <>
          <RowList
            form={form}
            path="cargo.priceBands"
            rows={values.cargo.priceBands}
            blank={BLANK_BAND}
            label={t('priceBands')}
            addLabel={t('addRate')}
          >
            {(row, labelled) => [
              <FigureInput key="price" unit="₺" {...labelled(t('belowPrice'))} {...field(`${row}.belowPrice`)} />,
              <FigureInput key="desi" {...labelled(t('upToDesi'))} {...field(`${row}.maxDesi`)} />,
              <FigureInput key="cost" unit="₺" {...labelled(t('cost'))} {...field(`${row}.cost`)} />,
            ]}
          </RowList>
          <RowList
            form={form}
            path="cargo.desiRates"
            rows={values.cargo.desiRates}
            blank={BLANK_RATE}
            fewest={1}
            label={t('desiRates')}
            addLabel={t('addRate')}
          >
            {(row, labelled) => [
              <FigureInput key="desi" {...labelled(t('upToDesi'))} {...field(`${row}.upToDesi`)} />,
              <FigureInput key="cost" unit="₺" {...labelled(t('cost'))} {...field(`${row}.cost`)} />,
            ]}
          </RowList>
        </>
      )}
    </Form>
  );
}

export function FeeSchedules() {
  const {
    value: platform,
    choices,
    onChange,
  } = useFilter<PlatformId>('platform', ['trendyol', ...PLATFORM_IDS.slice(1)], (id) => PLATFORM_NAMES[id]);
  const schedules = useRead('GET /admin/fees/{platform}', { params: { platform } });
  const inForce = schedules.data?.items.find(({ validFrom }) => validFrom <= today());
  const dialog = { title: `${t('fees')}: ${PLATFORM_NAMES[platform]}`, width: 600 };
  const columns: Column<FeeSchedule>[] = [
    {
      header: t('validFrom'),
      cell: (fees) => (
        <Group gap="xs">
          {formatDay(fees.validFrom)}
          {fees === inForce && <Pill tone="positive">{t('inForce')}</Pill>}
        </Group>
      ),
    },
    { header: t('commissionPct'), kind: 'figure', cell: (fees) => formatPercent(fees.commissionPct) },
    { header: t('parcelFee'), kind: 'figure', cell: (fees) => formatAmount(fees.parcelFee) },
    { header: t('withholdingPct'), kind: 'figure', cell: (fees) => formatPercent(fees.withholdingPct) },
    { header: t('cargo'), cell: (fees) => t(fees.cargo ? 'billsCargo' : 'ourCargo') },
    {
      cell: (fees) => (
        <DialogButton {...IN_ROW} {...dialog} label={common('edit')}>
          <ScheduleForm platform={platform} from={fees} validFrom={fees.validFrom} />
        </DialogButton>
      ),
    },
  ];
  const actions = (
    <>
      <NativeSelect
        aria-label={common('platform')}
        data={choices}
        value={platform}
        onChange={(event) => onChange(event.currentTarget.value)}
      />
      <DialogButton {...dialog} label={t('addSchedule')} disabled={!schedules.data}>
        <ScheduleForm platform={platform} from={inForce} validFrom={today()} />
      </DialogButton>
    </>
  );
  return (
    <Sheet title={t('fees')} hint={t('feesHint')} actions={actions} flush>
      <Loaded query={schedules}>
        {({ items }) => <DataTable rows={items} columns={columns} empty={t('noFees')} />}
      </Loaded>
    </Sheet>
  );
}
