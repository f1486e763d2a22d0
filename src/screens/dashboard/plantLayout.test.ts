import { createPlantLayout, DAM_BASE_WIDTH, RESERVOIR_WIDTH } from './plantLayout';

// The width inside the card on a 360-point phone.
const WIDTH = 294;

test.each(Array.from({ length: 16 }, (_, index) => index + 1))(
  '%d units fit without overlap',
  unitCount => {
    const { units, grid, storage, height } = createPlantLayout(unitCount, WIDTH);
    const nodes = [...units, grid, storage];

    expect(units).toHaveLength(unitCount);
    nodes.forEach(({ x, y, radius }, index) => {
      expect(x - radius).toBeGreaterThan(RESERVOIR_WIDTH + DAM_BASE_WIDTH);
      expect(x + radius).toBeLessThanOrEqual(WIDTH);
      expect(Math.min(y, height - y)).toBeGreaterThanOrEqual(radius);
      for (const other of nodes.slice(index + 1)) {
        expect(Math.hypot(x - other.x, y - other.y)).toBeGreaterThan(radius + other.radius);
      }
    });
  },
);
