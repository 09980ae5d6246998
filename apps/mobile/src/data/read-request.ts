import type { Endpoint } from '@home-energy/core/api/endpoint';
import type { Topic } from '@home-energy/core/api/topics';
import { buildRequestPath, type RequestInput } from './http-client.ts';

/** The serializable description of a GET request, which identifies its response in both caches. */
export interface ReadRequest {
  /** The endpoint's path pattern. */
  route: string;
  /** With its parameters and query string. */
  path: string;
  homeId: string | undefined;
  topics: readonly Topic[];
}

export interface Snapshot<Data = unknown> {
  data: Data;
  savedAtMs: number;
  /** The server's response, once device reports have patched `data`. */
  unpatched?: Snapshot<Data>;
}

export function toReadRequest(endpoint: Endpoint, input: RequestInput = {}): ReadRequest {
  return {
    route: endpoint.path,
    path: buildRequestPath(endpoint, input),
    homeId: input.params?.homeId,
    topics: endpoint.topics ?? [],
  };
}
