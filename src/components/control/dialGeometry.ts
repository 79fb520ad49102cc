/** The dial's drawing space. A fraction of 0 is the lower left end of the arc, and 1 the lower right. */
export const DIAL = {
  width: 280,
  height: 190,
  centerX: 140,
  centerY: 131,
  radius: 113,
};

const SWEEP_RADIANS = (230 * Math.PI) / 180;

export function getTravelFraction(position: number, travel: number): number {
  return Math.min(Math.max(position / travel, 0), 1);
}

export function getDialPoint(
  fraction: number,
  radius: number,
): { x: number; y: number } {
  'worklet';
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return {
    x: DIAL.centerX + radius * Math.sin(angle),
    y: DIAL.centerY - radius * Math.cos(angle),
  };
}

export function getArcPath(fractionA: number, fractionB: number): string {
  'worklet';
  const start = getDialPoint(Math.min(fractionA, fractionB), DIAL.radius);
  const end = getDialPoint(Math.max(fractionA, fractionB), DIAL.radius);
  const largeArcFlag =
    Math.abs(fractionB - fractionA) * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M${start.x} ${start.y}A${DIAL.radius} ${DIAL.radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/** One path with a radial line at each fraction. The offsets are measured outward from the arc. */
export function getRadialLinesPath(
  fractions: number[],
  innerOffset: number,
  outerOffset: number,
): string {
  return fractions
    .map((fraction) => {
      const inner = getDialPoint(fraction, DIAL.radius + innerOffset);
      const outer = getDialPoint(fraction, DIAL.radius + outerOffset);
      return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
    })
    .join('');
}
