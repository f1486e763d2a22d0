import { FITTED_ZOOM, MAX_SCALE, panZoom, scaleZoom, toggleZoom } from './zoom';

// The fitted photo is 400 by 300 points.
const BOUNDS = { viewportWidth: 400, viewportHeight: 600, aspectRatio: 4 / 3 };
const CENTER = { x: 200, y: 300 };

test('a pinch keeps the detail under the fingers in place', () => {
  const zoom = scaleZoom(FITTED_ZOOM, 4, { x: 300, y: 250 }, BOUNDS);
  expect(zoom).toEqual({ scale: 4, x: -300, y: 150 });
});

test.each([
  [100, MAX_SCALE],
  [0.1, 1],
])('a pinch by the factor %d stops at the scale %d', (factor, expectedScale) => {
  expect(scaleZoom(FITTED_ZOOM, factor, CENTER, BOUNDS).scale).toBe(expectedScale);
});

test("a pan stops at the photo's edge", () => {
  const zoom = panZoom({ scale: 3, x: 0, y: 0 }, { x: 1000, y: -1000 }, BOUNDS);
  expect(zoom).toEqual({ scale: 3, x: 400, y: -150 });
});

test('a second double tap fits the photo again', () => {
  const magnified = toggleZoom(FITTED_ZOOM, { x: 10, y: 300 }, BOUNDS);
  expect(magnified.scale).toBe(3);
  expect(toggleZoom(magnified, CENTER, BOUNDS)).toEqual(FITTED_ZOOM);
});
