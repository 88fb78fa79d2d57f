/** SVG path data for a hexagon that stands on a corner. */
export function hexagonPath(centerX, centerY, radius) {
  const corners = Array.from({ length: 6 }, (_, corner) => {
    const angle = (Math.PI / 3) * corner;
    return `${(centerX + radius * Math.sin(angle)).toFixed(1)} ${(centerY - radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${corners.join('L')}Z`;
}
