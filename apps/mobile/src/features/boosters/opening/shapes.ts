/** Returns the SVG path of `rayCount` wedges around the origin, with equal gaps between them. */
export function createRaysPath(rayCount: number, radius: number): string {
  const formatPoint = (step: number) => {
    const angle = (Math.PI * step) / rayCount;
    return `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
  };
  return Array.from(
    { length: rayCount },
    (_, rayIndex) => `M0 0L${formatPoint(2 * rayIndex - 0.5)}L${formatPoint(2 * rayIndex + 0.5)}Z`,
  ).join("");
}

/** Returns the SVG path of a four-pointed star centred on `x` and `y`. */
export function createStarPath(x: number, y: number, radius: number): string {
  const waist = radius * 0.14;
  return [
    `M${x} ${y - radius}`,
    `Q${x + waist} ${y - waist} ${x + radius} ${y}`,
    `Q${x + waist} ${y + waist} ${x} ${y + radius}`,
    `Q${x - waist} ${y + waist} ${x - radius} ${y}`,
    `Q${x - waist} ${y - waist} ${x} ${y - radius}Z`,
  ].join("");
}
