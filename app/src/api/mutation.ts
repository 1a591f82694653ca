import type { InputOf } from '@reseller/core';
import type { ReplyOf, Route } from '@reseller/core/api';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { request } from './client.ts';
import { hasCode, UnreachableError } from './errors.ts';
import { refreshTopics, type Topic } from './query-client.ts';

interface WriteOptions {
  /** The topics that the write changes. */
  refreshes?: readonly Topic[];
  /** How often to try again by itself when no answer comes. Only for routes that are safe to repeat. */
  retries?: number;
}

type WriteInput<R extends Route> = Omit<InputOf<R>, 'idempotencyKey'> & { upload?: Blob };

/**
 * A write. One submission keeps one `Idempotency-Key` until the server has decided it, so sending it again after a
 * lost reply, by itself or by a second tap, never moves money twice.
 */
export function useApiMutation<R extends Route>(route: R, { refreshes = [], retries = 0 }: WriteOptions = {}) {
  const undecided = useRef<{ json: string; upload?: Blob; key: string }>(undefined);
  return useMutation({
    async mutationFn(input: WriteInput<R>) {
      const { upload, ...rest } = input;
      const json = JSON.stringify(rest);
      if (undecided.current?.json !== json || undecided.current.upload !== upload) {
        undecided.current = { json, upload, key: randomUUID() };
      }
      const reply = await request(route, { ...input, idempotencyKey: undecided.current.key });
      undecided.current = undefined;
      return reply as ReplyOf<R>;
    },
    retry: (failures, error) =>
      failures < retries && (error instanceof UnreachableError || hasCode(error, 'unavailable')),
    // A refusal often means that the screen was out of date, so it refreshes too.
    onSettled: () => refreshTopics(refreshes),
  });
}
