// GR4J (Perrin, Michel and Andréassian, 2003), with two additions: storm runoff that bypasses the
// soil, for flashy rivers, and a linear groundwater store, for slow ones. Depths are mm/day.

export interface Gr4jParameters {
  /** X1 */
  soilCapacityMm: number;
  /** X2 */
  exchangeMm: number;
  /** X3 */
  routingCapacityMm: number;
  /** X4 */
  timeBaseDays: number;
  /** The share of runoff that skips the routing store; the paper fixes it at 0.1. */
  directFraction: number;
  evapotranspirationFactor: number;
  stormRunoffPerMm: number;
  groundwaterFraction: number;
  groundwaterResidenceDays: number;
}

export function simulateGr4j(
  liquidWaterMm: Float64Array,
  evapotranspirationMm: number[],
  parameters: Gr4jParameters,
): Float64Array {
  const { exchangeMm, routingCapacityMm, timeBaseDays, directFraction } = parameters;
  const { groundwaterFraction, groundwaterResidenceDays } = parameters;
  const { runoffMm, stormRunoffMm } = simulateSoil(liquidWaterMm, evapotranspirationMm, parameters);
  const shortHydrograph = createUnitHydrograph(timeBaseDays, 1, computeShortCurve);
  const longHydrograph = createUnitHydrograph(timeBaseDays, 2, computeLongCurve);

  const flowMm = new Float64Array(runoffMm.length);
  const surfaceFraction = 1 - groundwaterFraction;
  let routingStoreMm = routingCapacityMm / 2;
  let groundwaterMm = groundwaterFraction * groundwaterResidenceDays;
  for (let day = 0; day < flowMm.length; day++) {
    const routedInflowMm =
      surfaceFraction * (1 - directFraction) * convolve(runoffMm, shortHydrograph, day);
    const directInflowMm =
      surfaceFraction * directFraction * convolve(runoffMm, longHydrograph, day) +
      convolve(stormRunoffMm, shortHydrograph, day);

    const filling = routingStoreMm / routingCapacityMm;
    const exchangedMm = exchangeMm * filling * filling * filling * Math.sqrt(filling);
    routingStoreMm = Math.max(0, routingStoreMm + routedInflowMm + exchangedMm);
    const routedFlowMm = computeStoreOutflow(routingStoreMm, routingCapacityMm);
    routingStoreMm -= routedFlowMm;

    groundwaterMm += groundwaterFraction * runoffMm[day]!;
    const baseFlowMm = groundwaterMm / groundwaterResidenceDays;
    groundwaterMm -= baseFlowMm;

    flowMm[day] = routedFlowMm + Math.max(0, directInflowMm + exchangedMm) + baseFlowMm;
  }
  return flowMm;
}

/** The paper's production store. */
function simulateSoil(
  liquidWaterMm: Float64Array,
  evapotranspirationMm: number[],
  parameters: Gr4jParameters,
) {
  const { soilCapacityMm, evapotranspirationFactor, stormRunoffPerMm } = parameters;
  const runoffMm = new Float64Array(liquidWaterMm.length);
  const stormRunoffMm = new Float64Array(liquidWaterMm.length);
  let soilMm = soilCapacityMm / 2;
  for (let day = 0; day < liquidWaterMm.length; day++) {
    const waterMm = liquidWaterMm[day]!;
    const filling = soilMm / soilCapacityMm;
    const stormMm = waterMm * (1 - Math.exp(-stormRunoffPerMm * waterMm * filling));
    const netWaterMm = waterMm - stormMm - evapotranspirationFactor * evapotranspirationMm[day]!;
    const demand = Math.tanh(Math.abs(netWaterMm) / soilCapacityMm);
    let excessMm = 0;
    if (netWaterMm > 0) {
      const infiltrationMm =
        (soilCapacityMm * (1 - filling * filling) * demand) / (1 + filling * demand);
      soilMm += infiltrationMm;
      excessMm = netWaterMm - infiltrationMm;
    } else {
      soilMm -= (soilMm * (2 - filling) * demand) / (1 + (1 - filling) * demand);
    }
    const percolationMm = computeStoreOutflow(soilMm, (9 / 4) * soilCapacityMm);
    soilMm -= percolationMm;
    runoffMm[day] = excessMm + percolationMm;
    stormRunoffMm[day] = stormMm;
  }
  return { runoffMm, stormRunoffMm };
}

/** level x (1 - (1 + (level / scale)^4)^-0.25), written without `**`, which dominates calibration time. */
function computeStoreOutflow(levelMm: number, scaleMm: number): number {
  const squaredRatio = (levelMm * levelMm) / (scaleMm * scaleMm);
  return levelMm * (1 - 1 / Math.sqrt(Math.sqrt(1 + squaredRatio * squaredRatio)));
}

/** The paper's SH1 and SH2: the share that has arrived after `time`, in time bases. */
function computeShortCurve(time: number): number {
  return Math.min(1, time) ** 2.5;
}

function computeLongCurve(time: number): number {
  return time <= 1 ? time ** 2.5 / 2 : 1 - Math.max(0, 2 - time) ** 2.5 / 2;
}

function createUnitHydrograph(
  timeBaseDays: number,
  timeBaseCount: number,
  computeCurve: (time: number) => number,
): number[] {
  return Array.from(
    { length: Math.ceil(timeBaseDays * timeBaseCount) },
    (_, lag) => computeCurve((lag + 1) / timeBaseDays) - computeCurve(lag / timeBaseDays),
  );
}

function convolve(inputMm: Float64Array, hydrograph: number[], day: number): number {
  let outputMm = 0;
  for (let lag = 0; lag < hydrograph.length && lag <= day; lag++)
    outputMm += hydrograph[lag]! * inputMm[day - lag]!;
  return outputMm;
}
