import type { Context } from '../../infra/context.ts';
import { localNotifier } from './inbox.ts';
import type { Notice, Notifier } from './notifier.ts';
import { expoNotifier } from './push.ts';

export { countUnread, markRead, retitleAnnouncementNotices, withdrawAnnouncementNotices } from './inbox.ts';
export type { Notice } from './notifier.ts';

const NOTIFIERS: Notifier[] = [localNotifier, expoNotifier];

/** `to` is a member's id, or `everyone`. Inside a transaction, nothing leaves until it commits. */
export async function notify(ctx: Context, to: string, notice: Notice): Promise<void> {
  for (const notifier of NOTIFIERS) await notifier.send(ctx, to, notice);
}
