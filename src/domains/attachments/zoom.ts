const MAX_SCALE = 6;

type Point = { x: number; y: number };

/** The offset of the picture's centre from the viewport's, and its scale. At scale 1 it fits the viewport. */
type Zoom = Point & { scale: number };

interface Viewport {
  width: number;
  height: number;
  /** The picture's width divided by its height. */
  aspectRatio: number;
}

export const INITIAL_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

function clampOffset(offset: number, pictureLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (pictureLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(maxOffset, Math.max(-maxOffset, offset)) : 0;
}

/** Moves the picture by `change`, but no further than its edges. */
export function panZoom({ x, y, scale }: Zoom, change: Point, viewport: Viewport): Zoom {
  'worklet';
  const pictureWidth = Math.min(viewport.width, viewport.height * viewport.aspectRatio) * scale;
  return {
    x: clampOffset(x + change.x, pictureWidth, viewport.width),
    y: clampOffset(y + change.y, pictureWidth / viewport.aspectRatio, viewport.height),
    scale,
  };
}

/** Scales the picture so that the part under `focalPoint`, in viewport coordinates, stays there. */
export function scaleZoom(zoom: Zoom, requestedScale: number, focalPoint: Point, viewport: Viewport): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, requestedScale));
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panZoom({ ...zoom, scale }, change, viewport);
}
