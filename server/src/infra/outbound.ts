import { lookup } from 'node:dns/promises';
import { Agent, type Dispatcher, request } from 'undici';
import { assertPublicUrl, publicOnlyLookup, type Resolver } from './address-guard.ts';

export interface OutboundRequest extends Pick<Dispatcher.RequestOptions, 'body'> {
  method?: Dispatcher.HttpMethod;
  headers?: Record<string, string>;
  /** Covers the whole exchange, body included. */
  timeoutMs: number;
  /** A lower cap than the client's own. Reading a longer body throws. */
  maxReplyBytes?: number;
}

/** The one way out of the server: HTTPS to a public address, with no redirects and a cap on the reply. */
export interface Outbound {
  request(url: URL, options: OutboundRequest): Promise<Dispatcher.ResponseData>;
  close(): Promise<void>;
}

export interface OutboundOptions {
  maxReplyBytes: number;
  /** In the demo and tests, `https://host/path` goes to `{sandboxUrl}/host/path`, so no call leaves the machine. */
  sandboxUrl?: string | undefined;
  resolve?: Resolver;
}

export function createOutbound({ maxReplyBytes, sandboxUrl, resolve }: OutboundOptions): Outbound {
  const guarded = {
    autoSelectFamily: true,
    lookup: publicOnlyLookup(resolve ?? ((host) => lookup(host, { all: true }))),
  };
  // The cap is a setting of undici's agent, and callers name only a few, so each cap has an agent of its own.
  const agents = new Map<number, Agent>();
  function agentFor(maxResponseSize: number): Agent {
    const agent =
      agents.get(maxResponseSize) ?? new Agent({ maxResponseSize, ...(!sandboxUrl && { connect: guarded }) });
    agents.set(maxResponseSize, agent);
    return agent;
  }
  return {
    async request(url, { timeoutMs, maxReplyBytes: cap = maxReplyBytes, ...options }) {
      const isSandbox = url.origin === sandboxUrl;
      if (!isSandbox) assertPublicUrl(url);
      const target = sandboxUrl && !isSandbox ? `${sandboxUrl}/${url.host}${url.pathname}${url.search}` : url;
      const dispatcher = agentFor(Math.min(cap, maxReplyBytes));
      return request(target, { ...options, dispatcher, signal: AbortSignal.timeout(timeoutMs) });
    },
    async close() {
      await Promise.all([...agents.values()].map((agent) => agent.destroy()));
    },
  };
}
