import type { Endpoint } from '@home-energy/core/api/endpoint';
import type { Home } from '@home-energy/core/api/homes';
import { idSchema } from '@home-energy/core/model/fields';
import { hasPermission } from '@home-energy/core/rules/permissions';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError, requireFound } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { AccessTokens, Caller } from '../accounts/access-tokens.ts';
import { selectHomesOfUser } from '../homes/queries.ts';

export interface Authorization {
  caller?: Caller;
  home?: Home;
}

const homeParamsSchema = z.object({ homeId: idSchema });

/** Sessions and memberships are read on every request, so that revoking one takes effect at once. */
export function createAccessControl({ db, executePrepared }: Runtime, accessTokens: AccessTokens) {
  async function findCaller(request: FastifyRequest): Promise<Caller | undefined> {
    const token = request.headers.authorization?.match(/^Bearer (.+)/i)?.[1];
    return token ? accessTokens.verifyToken(token) : undefined;
  }

  async function identifyCaller(request: FastifyRequest): Promise<Caller> {
    const caller = await findCaller(request);
    if (!caller) throw new ApiError('unauthenticated', 'The access token is missing or invalid');
    return caller;
  }

  function selectSession({ sessionId }: Caller) {
    return db.selectFrom('sessions').select('id').where('id', '=', sessionId);
  }

  async function requireSession(caller: Caller): Promise<void> {
    const session = await selectSession(caller).executeTakeFirst();
    if (!session) throw new ApiError('unauthenticated', 'The session has ended');
  }

  /** Throws if the session has ended. Returns the home if the caller is an active member of it. */
  async function findHomeOfCaller(
    caller: Caller,
    homeId: string | null,
  ): Promise<Home | undefined> {
    const query = selectHomesOfUser(db, caller.userId)
      .where('homes.id', '=', homeId)
      .where((eb) => eb.exists(selectSession(caller)));
    const [home] = await executePrepared(query.compile());
    if (!home) await requireSession(caller);
    return home;
  }

  async function authorizeRequest(
    request: FastifyRequest,
    { access, method }: Endpoint,
  ): Promise<Authorization> {
    if (access === 'public') return {};
    const caller = await identifyCaller(request);
    if (access === 'signed-in') {
      await requireSession(caller);
      return { caller };
    }

    const homeId = homeParamsSchema.safeParse(request.params).data?.homeId ?? null;
    const home = requireFound(await findHomeOfCaller(caller, homeId), 'homeId');
    if (!hasPermission(home, access)) {
      throw new ApiError('forbidden', `Role "${home.role}" lacks permission "${access}"`);
    }
    if (method !== 'GET' && home.status === 'resetting') {
      throw new ApiError('home-resetting', 'Writes are refused while the home is being reset');
    }
    return { caller, home };
  }

  return {
    findCaller,
    identifyCaller,
    findHomeOfCaller,
    authorizeRequest,
    verifyToken: accessTokens.verifyToken,
  };
}

export type AccessControl = ReturnType<typeof createAccessControl>;
