import * as api from '@home-energy/core/api/commands';
import { supportsCommand } from '@home-energy/core/rules/devices';
import { ApiError } from '../../http/api-error.ts';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { listDevices } from '../devices/queries.ts';
import type { Commands } from './commands.ts';
import { selectVisibleCommands } from './queries.ts';

export function registerCommandRoutes(router: Router, { db }: Runtime, commands: Commands) {
  router.handleWithOwnAccessCheck(api.sendCommand, ({ params, body, caller }) =>
    commands.sendCommand({ cause: { type: 'user' }, ...body, ...caller, homeId: params.homeId }),
  );

  router.handle(api.sendGroupFavourite, async ({ home, body, caller }) => {
    const devices = await listDevices(db, home.id);
    body.targets.forEach(({ deviceId }, index) => {
      const device = devices.find(({ id }) => id === deviceId);
      const path = `targets.${index}.deviceId`;
      if (!device) throw ApiError.atField(path, 'not-found');
      if (!supportsCommand(device, 'favourite'))
        throw ApiError.atField(path, 'unsupported-command');
    });

    const request = { command: 'favourite', homeId: home.id, cause: { type: 'group' } } as const;
    return Promise.all(
      body.targets.map((target) => commands.sendCommand({ ...request, ...caller, ...target })),
    );
  });

  router.handle(api.listCommands, ({ home, query, caller }) => {
    let entries = selectVisibleCommands(db, home, caller.userId).selectAll().limit(query.limit);
    if (query.deviceId) entries = entries.where('deviceId', '=', query.deviceId);
    return entries.$castTo<api.CommandLogEntry>().execute();
  });
}
