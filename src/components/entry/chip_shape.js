// Fractions of the line height, so that a chip scales with the font.
const HEIGHT_RATIO = 22 / 26;
const OVERHANG_RATIO = 1.75 / 26;
const RADIUS_RATIO = 6 / 26;

/** Returns the rounded rectangle behind glyphs that span `width` from `x`, centred on `centerY`. */
export function getChipRect({x, width, centerY, lineHeight}) {
  const height = lineHeight * HEIGHT_RATIO;
  const overhang = lineHeight * OVERHANG_RATIO;
  return {
    x: x - overhang,
    y: centerY - height / 2,
    width: width + 2 * overhang,
    height,
    radius: Math.min(lineHeight * RADIUS_RATIO, width / 2 + overhang),
  };
}

/** Returns the SVG path data of a rounded rectangle. */
export function formatChipPath({x, y, width, height, radius}) {
  const formatArc = (signX, signY) =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${formatArc(1, 1)}`,
    `V${y + height - radius}${formatArc(-1, 1)}`,
    `H${x + radius}${formatArc(-1, -1)}`,
    `V${y + radius}${formatArc(1, -1)}z`,
  ].join('');
}
