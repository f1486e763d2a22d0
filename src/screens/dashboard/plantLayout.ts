export const RESERVOIR_WIDTH = 82;
export const DAM_BASE_WIDTH = 24;
export const NODE_RADIUS = 18;

const MAX_ROW_COUNT = 4;
const ROW_HEIGHT = 48;
const MIN_HEIGHT = 104;
const GRID_UNIT_RADIUS = 11;
/** The distance from a row's centre to its penstock above and its cable below. */
const BRANCH_OFFSET = 18;

export interface NodePosition {
  x: number;
  y: number;
  radius: number;
}

/**
 * All water paths start at the dam and all power paths at the grid, so that their dashes coincide
 * where they overlap.
 */
export interface UnitPosition extends NodePosition {
  waterPath: string;
  powerPath: string;
}

export interface PlantLayout {
  height: number;
  units: UnitPosition[];
  grid: NodePosition;
  storage: NodePosition;
  /** From the storage to the grid cable. */
  storagePath: string;
}

/** Up to four units form one column. More form rows, each between a shared penstock and cable. */
export function createPlantLayout(unitCount: number, width: number): PlantLayout {
  const columnCount = Math.max(1, Math.ceil(unitCount / MAX_ROW_COUNT));
  const rowCount = Math.max(1, Math.ceil(unitCount / columnCount));
  const height = Math.max(MIN_HEIGHT, rowCount * ROW_HEIGHT);
  const rowHeight = height / rowCount;
  const outerOffset = Math.min(rowHeight, MIN_HEIGHT / 2) / 2;

  const grid = { x: width - NODE_RADIUS, y: outerOffset, radius: NODE_RADIUS };
  const storage = { ...grid, y: height - outerOffset };
  const gridEdgeX = grid.x - NODE_RADIUS;
  const manifoldX = RESERVOIR_WIDTH + DAM_BASE_WIDTH + 12;
  const busX = gridEdgeX - (columnCount === 1 ? 44 : 26);
  const columnWidth = (busX - manifoldX - 8) / columnCount;
  const waterTrunk = `M${RESERVOIR_WIDTH + DAM_BASE_WIDTH / 2} ${storage.y}H${manifoldX}`;
  const powerTrunk = `M${gridEdgeX} ${grid.y}H${busX}`;

  const units = Array.from({ length: unitCount }, (_, index): UnitPosition => {
    const x = manifoldX + 4 + ((index % columnCount) + 0.5) * columnWidth;
    const y = (Math.floor(index / columnCount) + 0.5) * rowHeight;
    if (columnCount === 1) {
      return {
        x,
        y,
        radius: NODE_RADIUS,
        waterPath: `${waterTrunk}V${y}H${x}`,
        powerPath: `${powerTrunk}V${y}H${x}`,
      };
    }
    return {
      x,
      y,
      radius: Math.min(GRID_UNIT_RADIUS, columnWidth / 2 - 1),
      waterPath: `${waterTrunk}V${y - BRANCH_OFFSET}H${x}V${y}`,
      powerPath: `${powerTrunk}V${y + BRANCH_OFFSET}H${x}V${y}`,
    };
  });

  const storagePath = `M${gridEdgeX} ${storage.y}H${(gridEdgeX + busX) / 2}V${grid.y}`;
  return { height, units, grid, storage, storagePath };
}
