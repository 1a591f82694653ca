/**
 * The socket. A client connects, sends `{"token"}`, and is answered `{"type":"ready"}`. Events then name what changed
 * and carry no data, so a client refetches, exactly as it does when it polls.
 */
export const LIVE_PATH = '/api/v1/live';

/** The close code of a socket whose session is over. The close reason is the error code. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

export type LiveTopic =
  'order' | 'wallet' | 'topup' | 'announcement' | 'notification' | 'job' | 'integration' | 'listing' | 'import';

export interface LiveEvent {
  type: LiveTopic;
  /** Absent when several changed. For `integration` and `listing` it is the platform. */
  id?: string;
}
