import type { NoticeKind } from '@reseller/core';
import { t } from './translate.ts';

/** A notification in the member's words. Its values go in as `replace`, so that none is taken for an option. */
export const noticeText = (kind: NoticeKind, params: Record<string, string>): string =>
  t(`notices.${kind}`, { replace: params });
