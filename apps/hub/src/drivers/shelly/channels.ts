import * as z from 'zod';

/** One clamp, or the total of three phases. A value that the meter could not measure is absent. */
export interface Channel {
  /** The component's key in the status, such as `em1:0`. */
  key: string;
  index: number;
  isThreePhase: boolean;
  powerW?: number;
  inCounterWh?: number;
  outCounterWh?: number;
}

const POWER_COMPONENT_KEY = /^(em1?):(\d{1,2})$/;

const powerSchema = z.number().min(-1e6).max(1e6).optional().catch(undefined);
// Shelly counts in Wh, where most meters count in kWh.
const counterWhSchema = z.number().min(0).optional().catch(undefined);

const componentSchema = z
  .object({
    act_power: powerSchema,
    total_act_energy: counterWhSchema,
    total_act_ret_energy: counterWhSchema,
    // The three-phase components' names for the same values.
    total_act_power: powerSchema,
    total_act: counterWhSchema,
    total_act_ret: counterWhSchema,
  })
  .partial()
  .catch({});

/** Reads the reply to `Shelly.GetStatus`. */
export function parseChannels(status: Record<string, unknown>): Channel[] {
  return Object.keys(status).flatMap((key) => {
    const [, type, index] = POWER_COMPONENT_KEY.exec(key) ?? [];
    if (!type) return [];
    const power = componentSchema.parse(status[key]);
    const energy = componentSchema.parse(status[`${type}data:${index}`]);
    return {
      key,
      index: Number(index),
      isThreePhase: type === 'em',
      powerW: power.act_power ?? power.total_act_power,
      inCounterWh: energy.total_act_energy ?? energy.total_act,
      outCounterWh: energy.total_act_ret_energy ?? energy.total_act_ret,
    };
  });
}
