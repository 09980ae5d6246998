import type { Endpoint, EndpointInput, EndpointParams } from '@home-energy/core/api/endpoint';
import type { RequestInput } from './http-client.ts';

export type HomeEndpoint = Endpoint & { path: `/homes/:homeId${string}` };

type OtherParams<E extends Endpoint> = Omit<EndpointParams<E>, 'homeId'>;

/** An endpoint's input without `params.homeId`. */
export type HomeInput<E extends Endpoint> = Omit<EndpointInput<E>, 'params'> &
  ([keyof OtherParams<E>] extends [never] ? { params?: undefined } : { params: OtherParams<E> });

/** A parameter list in which `input` is optional if all of its parts are. */
export type InputArguments<Input, Options> = object extends Input
  ? [input?: Input, options?: Options]
  : [input: Input, options?: Options];

export function addHomeId(homeId: string | undefined, input: object = {}): RequestInput {
  const requestInput: RequestInput = input;
  return homeId ? { ...requestInput, params: { ...requestInput.params, homeId } } : requestInput;
}
