import type { ItemOf, ReplyOf } from '@reseller/core/api';
import { Pill, type Tone } from '../../ui/index.ts';
import { t } from './words.ts';

export type Run = ItemOf<'GET /admin/imports'>;
export type Preview = ReplyOf<'GET /admin/imports/{id}'>;

export const OUTCOMES = ['added', 'changed', 'zeroed', 'skipped'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const TONES: Record<Run['status'], Tone> = {
  reading: 'info',
  ready: 'accent',
  held: 'warning',
  applying: 'info',
  done: 'positive',
  failed: 'negative',
  discarded: 'muted',
};

export const isWorking = ({ status }: Run): boolean => status === 'reading' || status === 'applying';
export const awaitsStaff = ({ status }: Run): boolean => status === 'ready' || status === 'held';
export const hasCounts = ({ status }: Run): boolean => status !== 'reading' && status !== 'failed';

export function RunStatus({ status }: Pick<Run, 'status'>) {
  return <Pill tone={TONES[status]}>{t(status)}</Pill>;
}
