// A transform is `{x, y, scale}`: a scale about the viewport's centre, then a translation.

const MAX_SCALE = 6;

export const IDENTITY_TRANSFORM = {x: 0, y: 0, scale: 1};

/** Multiplies the scale by `factor`, keeping the content at the viewport position `point` fixed. */
export function zoomTransform({x, y, scale}, factor, point, viewport) {
  'worklet';
  const ratio = Math.min(factor, MAX_SCALE / scale);
  const focalX = point.x - viewport.width / 2;
  const focalY = point.y - viewport.height / 2;
  return {
    x: focalX + (x - focalX) * ratio,
    y: focalY + (y - focalY) * ratio,
    scale: scale * ratio,
  };
}

/** Returns the nearest transform, of scale 1 or more, that leaves no avoidable gap around `size`. */
export function clampTransform(transform, size, viewport) {
  'worklet';
  const scale = Math.max(transform.scale, 1);
  const clampOffset = (offset, side) => {
    const limit = Math.max(0, (size[side] * scale - viewport[side]) / 2);
    return Math.min(Math.max(offset, -limit), limit);
  };
  return {
    x: clampOffset(transform.x, 'width'),
    y: clampOffset(transform.y, 'height'),
    scale,
  };
}
