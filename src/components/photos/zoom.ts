export const MAX_SCALE = 6;
const STEP_SCALE = 3;

export interface Point {
  x: number;
  y: number;
}

/** Scales the fitted photo about the viewport's centre, then moves it by `x` and `y` points. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomBounds {
  viewportWidth: number;
  viewportHeight: number;
  /** The photo's width divided by its height. */
  aspectRatio: number;
}

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (photoLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the photo until one of its edges reaches the viewport's. */
export function panZoom({ scale, x, y }: Zoom, change: Point, bounds: ZoomBounds): Zoom {
  'worklet';
  const { viewportWidth, viewportHeight, aspectRatio } = bounds;
  const photoWidth = scale * Math.min(viewportWidth, viewportHeight * aspectRatio);
  return {
    scale,
    x: clampOffset(x + change.x, photoWidth, viewportWidth),
    y: clampOffset(y + change.y, photoWidth / aspectRatio, viewportHeight),
  };
}

/** Keeps the detail under `focus`, a point measured from the viewport's top left corner, in place. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, bounds: ZoomBounds): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x - (focus.x - bounds.viewportWidth / 2)) * growth,
    y: (zoom.y - (focus.y - bounds.viewportHeight / 2)) * growth,
  };
  return panZoom({ ...zoom, scale }, change, bounds);
}

/** Magnifies a fitted photo at `focus`, and fits a magnified one. */
export function toggleZoom(zoom: Zoom, focus: Point, bounds: ZoomBounds): Zoom {
  'worklet';
  return zoom.scale > 1 ? FITTED_ZOOM : scaleZoom(zoom, STEP_SCALE, focus, bounds);
}
