import type { Endpoint, EndpointInput, EndpointResponse } from '@home-energy/core/api/endpoint';
import { useState } from 'react';
import { showErrorToast } from '../ui/toast.tsx';
import type { CallOptions } from './api-client.ts';
import { addHomeId, type HomeEndpoint, type HomeInput, type InputArguments } from './home-input.ts';
import { useRuntime } from './runtime.ts';
import { reloadQueries } from './store.ts';
import { useHome } from './use-home.ts';

interface MutateOptions<Response> extends CallOptions {
  onSuccess?(response: Response): void;
}

export interface Mutation<Input, Response> {
  /** For buttons and switches. A failure shows a toast. */
  mutate(...args: InputArguments<Input, MutateOptions<Response>>): void;
  /** For forms. Resolves once the endpoint's topics are reloaded, or rejects with an `ApiError`. */
  mutateAsync(...args: InputArguments<Input, CallOptions>): Promise<Response>;
  isPending: boolean;
}

function useMutation<E extends Endpoint>(endpoint: E, homeId?: string) {
  const { apiClient, store } = useRuntime();
  const [pendingCount, setPendingCount] = useState(0);

  async function mutateAsync(input?: object, options: MutateOptions<EndpointResponse<E>> = {}) {
    setPendingCount((count) => count + 1);
    try {
      const endpointInput = addHomeId(homeId, input) as EndpointInput<E>;
      const response = await apiClient.callEndpoint(endpoint, endpointInput, options);
      // Before the reload, so that a screen can close before the item that it deleted disappears.
      options.onSuccess?.(response);
      const changedTopics = endpoint.method === 'GET' ? undefined : endpoint.topics;
      if (changedTopics) await reloadQueries(store, changedTopics);
      return response;
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  function mutate(input?: object, options?: MutateOptions<EndpointResponse<E>>) {
    mutateAsync(input, options).catch(showErrorToast);
  }

  return { mutate, mutateAsync, isPending: pendingCount > 0 };
}

/** Calls an endpoint on demand. It also suits a GET that must not be cached, such as a download. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
): Mutation<EndpointInput<E>, EndpointResponse<E>> {
  return useMutation(endpoint);
}

/** `useApiMutation` for the open home. */
export function useHomeMutation<E extends HomeEndpoint>(
  endpoint: E,
): Mutation<HomeInput<E>, EndpointResponse<E>> {
  return useMutation(endpoint, useHome().id);
}
