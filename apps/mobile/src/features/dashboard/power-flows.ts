import type { LivePower } from '@home-energy/core/api/live';

export interface PowerFlows {
  solarUsedW: number;
  importW: number;
  exportW: number;
}

type PowerFigures = Pick<LivePower, 'loadW' | 'productionW' | 'gridW'>;

/** Splits a report into the bar's segments. Undefined if neither load nor grid power is known. */
export function computePowerFlows(power: PowerFigures): PowerFlows | undefined {
  if (power.gridW === null && power.loadW === null) return undefined;

  // An inverter draws a few watts at night, which is not production.
  const productionW = Math.max(0, power.productionW ?? 0);
  const gridW = power.gridW ?? (power.loadW ?? 0) - productionW;
  const exportW = Math.max(0, -gridW);
  return { solarUsedW: Math.max(0, productionW - exportW), importW: Math.max(0, gridW), exportW };
}
