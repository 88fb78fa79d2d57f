const LARGEST_LABEL = 1 / 38;
const TWO_LINES_HIGH = 2.4;
const CHARACTER_WIDTH = 0.64;

/** "$55" for $54.01, and "$1.3k" for $1,240: short enough for a section, and never less than the price. */
export function shortPrice(cents) {
  const dollars = Math.ceil(cents / 100);
  if (dollars < 1000) return `$${dollars}`;
  return `$${dollars < 10_000 ? Math.ceil(dollars / 100) / 10 : Math.ceil(dollars / 1000)}k`;
}

/**
 * Sizes the lettering of a chart of any scale from how close its labels are: one `fontSize` that suits
 * most sections, and each section's `room`, the distance to its nearest neighbor.
 */
export function measureLabels({ sections, width, height }) {
  const rooms = sections.map((section) =>
    sections.reduce(
      (nearest, other) =>
        other === section
          ? nearest
          : Math.min(nearest, Math.hypot(other.labelX - section.labelX, other.labelY - section.labelY)),
      width,
    ),
  );
  const usualRoom = [...rooms].sort((one, other) => one - other)[Math.floor(rooms.length / 4)];
  return { fontSize: Math.min(Math.max(width, height) * LARGEST_LABEL, usualRoom / TWO_LINES_HIGH), rooms };
}

export const sizeToFit = (text, fontSize, room) => Math.min(fontSize, room / (text.length * CHARACTER_WIDTH));
