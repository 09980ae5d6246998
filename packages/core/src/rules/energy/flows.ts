import type { EnergyFlows, ReadingBasis } from './readings.ts';

/** What the home's meters counted over one range. Null was not measured. */
export interface MeteredEnergy {
  importedWh: number | null;
  exportedWh: number | null;
  producedWh: number | null;
  loadWh: number | null;
}

function computeGridFlows(importedWh: number, metered: MeteredEnergy): EnergyFlows {
  const { loadWh, exportedWh } = metered;
  const producedWh = metered.producedWh ?? 0;
  const isBalanceComplete = metered.producedWh !== null && exportedWh !== null;
  const solarUsedWh = Math.max(
    0,
    loadWh === null || isBalanceComplete ? producedWh - (exportedWh ?? 0) : loadWh - importedWh,
  );
  const isLowerBound = metered.producedWh === null && loadWh === null && (exportedWh ?? 0) > 0;
  return {
    consumedWh: importedWh + solarUsedWh,
    producedWh,
    importedWh,
    exportedWh: exportedWh ?? Math.max(0, producedWh - solarUsedWh),
    basis: isLowerBound ? 'grid-only' : 'meter',
    isExportEstimated: exportedWh === null && producedWh > 0,
  };
}

function computeLoadFlows(loadWh: number, metered: MeteredEnergy, basis: ReadingBasis) {
  const producedWh = metered.producedWh ?? 0;
  const exportedWh = metered.exportedWh ?? Math.max(0, producedWh - loadWh);
  return {
    consumedWh: loadWh,
    producedWh,
    importedWh: Math.max(0, loadWh - Math.max(0, producedWh - exportedWh)),
    exportedWh,
    basis,
    isExportEstimated: metered.exportedWh === null && producedWh > 0,
  };
}

/**
 * Completes the balance, load = import + production − export, from the terms that were measured.
 * `loadBasis` says where `metered.loadWh` comes from.
 */
export function computeFlows(metered: MeteredEnergy, loadBasis: ReadingBasis): EnergyFlows {
  if (metered.importedWh !== null) return computeGridFlows(metered.importedWh, metered);
  if (metered.loadWh !== null) return computeLoadFlows(metered.loadWh, metered, loadBasis);
  return {
    consumedWh: 0,
    producedWh: metered.producedWh ?? 0,
    importedWh: 0,
    exportedWh: metered.exportedWh ?? 0,
    basis: 'production-only',
    isExportEstimated: false,
  };
}
