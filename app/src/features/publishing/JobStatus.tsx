import type { ReplyOf } from '@reseller/core/api';
import { formatCount, t } from '../../i18n/index.ts';
import { StatusPill } from '../../ui/index.ts';

export type Job = ReplyOf<'GET /publish-jobs/{id}'>;

type Progress = Pick<Job, 'total' | 'done' | 'failed' | 'skipped'>;

const TONES = { queued: 'neutral', running: 'info', done: 'positive', partly: 'warning', failed: 'negative' } as const;

export const isFinished = ({ status }: Job): boolean => status === 'done' || status === 'failed';

export const settledIn = ({ done, failed, skipped }: Progress): number => done + failed + skipped;

export const progressText = (progress: Progress): string =>
  t('publishing.progress', { settled: formatCount(settledIn(progress)), total: formatCount(progress.total) });

export function JobStatus({ job }: { job: Job }) {
  const status = job.status === 'done' && job.failed > 0 ? 'partly' : job.status;
  return <StatusPill tone={TONES[status]} label={t(`publishing.status.${status}`)} />;
}
