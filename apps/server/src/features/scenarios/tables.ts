import type { ScenarioIcon } from '@home-energy/core/api/scenarios';
import type { Action } from '@home-energy/core/model/action';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../../db/columns.ts';

export interface ScenarioTables {
  scenarios: {
    id: Generated<string>;
    homeId: string;
    name: string;
    nameKey: string;
    icon: ScenarioIcon;
    actions: JsonColumn<Action[]>;
    favourite: Generated<boolean>;
  };
}
