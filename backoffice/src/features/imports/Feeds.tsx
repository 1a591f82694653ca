import { Checkbox, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import type { ItemOf } from '@reseller/core/api';
import { useNavigate } from 'react-router';
import { api, isRefusal, LIVE, usePages } from '../../api/index.ts';
import { Confirm, Form, useWriteForm } from '../../forms/index.ts';
import { common, formatMinutes, formatMoment, WordedError } from '../../i18n/index.ts';
import {
  ActionButton,
  type Column,
  DialogButton,
  IN_ROW,
  PagedTable,
  Pill,
  Sheet,
  TextLink,
  TwoLines,
} from '../../ui/index.ts';
import { ModeChoice } from './ModeChoice.tsx';
import { RunStatus } from './status.tsx';
import { t } from './words.ts';

type Feed = ItemOf<'GET /admin/feeds'>;

const USUAL_MINUTES = [15, 30, 60, 180, 360, 720, 1440, 10_080];

function explainAddress(error: unknown): never {
  throw isRefusal(error, 'invalid_input') && error.fields?.url === 'invalid'
    ? new WordedError(t('badUrl'), 'url')
    : error;
}

function FeedForm({ id, name = '', host = '', everyMinutes = 60, full = false, active = true }: Partial<Feed>) {
  const form = useWriteForm({
    initialValues: { name, url: '', everyMinutes: String(everyMinutes), mode: full ? 'full' : 'partial', active },
    toBody: (read, values) => ({
      name: read.text('name'),
      url: id ? values.url.trim() : read.text('url'),
      everyMinutes: Number(values.everyMinutes),
      full: values.mode === 'full',
      active: values.active,
    }),
    send: (body) =>
      (id
        ? api('PATCH /admin/feeds/{id}', { params: { id }, body: { ...body, url: body.url || undefined } })
        : api('POST /admin/feeds', { body })
      ).catch(explainAddress),
    done: common('saved'),
  });
  const intervals = [...new Set([...USUAL_MINUTES, everyMinutes])].sort((a, b) => a - b);
  return (
    <Form form={form}>
      <TextInput label={t('feedName')} data-autofocus autoComplete="off" {...form.getInputProps('name')} />
      <TextInput
        type="url"
        label={t('url')}
        placeholder="https://"
        description={id ? t('keepUrl', { host }) : t('firstRunHint')}
        autoComplete="off"
        {...form.getInputProps('url')}
      />
      <NativeSelect
        label={t('every')}
        data={intervals.map((minutes) => ({ value: String(minutes), label: formatMinutes(minutes) }))}
        {...form.getInputProps('everyMinutes')}
      />
      <ModeChoice {...form.getInputProps('mode')} />
      {id && <Checkbox mt="xs" label={t('onSchedule')} {...form.getInputProps('active', { type: 'checkbox' })} />}
    </Form>
  );
}

function FeedActions(feed: Feed) {
  const navigate = useNavigate();
  const params = { id: feed.id };
  const runNow = async () => navigate(`/imports/${(await api('POST /admin/feeds/{id}/run', { params })).id}`);
  return (
    <Group gap={6} justify="end" wrap="nowrap">
      <DialogButton {...IN_ROW} color="muted" label={common('remove')}>
        <Confirm send={() => api('DELETE /admin/feeds/{id}', { params })} submitLabel={common('remove')} danger>
          {t('removeFeed', { name: feed.name })}
        </Confirm>
      </DialogButton>
      <DialogButton {...IN_ROW} color="muted" label={common('edit')} title={feed.name}>
        <FeedForm {...feed} />
      </DialogButton>
      <ActionButton {...IN_ROW} act={runNow}>
        {t('runNow')}
      </ActionButton>
    </Group>
  );
}

const COLUMNS: Column<Feed>[] = [
  {
    header: t('feed'),
    cell: ({ name, host, full }) => <TwoLines below={`${host} · ${t(full ? 'full' : 'partial')}`}>{name}</TwoLines>,
  },
  {
    header: t('every'),
    kind: 'short',
    cell: ({ active, everyMinutes, nextRunAt }) =>
      active ? (
        <TwoLines below={t('nextRun', { moment: formatMoment(nextRunAt) })}>{formatMinutes(everyMinutes)}</TwoLines>
      ) : (
        <Pill tone="muted">{t('paused')}</Pill>
      ),
  },
  {
    header: t('lastRun'),
    cell: ({ lastImport: run }) =>
      run ? (
        <TwoLines below={run.error}>
          <Group gap="xs">
            <TextLink to={`/imports/${run.id}`}>{formatMoment(run.createdAt)}</TextLink>
            <RunStatus status={run.status} />
          </Group>
        </TwoLines>
      ) : (
        <Text c="dimmed">{t('neverRun')}</Text>
      ),
  },
  { cell: (feed) => <FeedActions {...feed} /> },
];

export function Feeds() {
  const feeds = usePages('GET /admin/feeds', {}, LIVE);
  const add = (
    <DialogButton size="xs" label={t('addFeed')}>
      <FeedForm />
    </DialogButton>
  );
  return (
    <Sheet title={t('feeds')} actions={add} flush>
      <PagedTable query={feeds} columns={COLUMNS} empty={t('noFeeds')} />
    </Sheet>
  );
}
