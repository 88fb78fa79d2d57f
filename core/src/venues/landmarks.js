// What helps a fan get their bearings, as SVG placed from the centre of the playing surface. One
// translucent grey reads on both the light and the dark theme.
const GREY = '#848C98';
const STRUCTURE = `fill="${GREY}" fill-opacity="0.1" stroke="${GREY}" stroke-opacity="0.5" stroke-width="0.6"`;

export function caption({ x, y, name, turn = 0 }) {
  return `<text transform="translate(${x} ${y}) rotate(${turn})" y="2.3" font-size="6.5" fill="${GREY}">${name.toUpperCase()}</text>`;
}

export function building({ x, y, length, depth = 12, name, turn = 0 }) {
  return `
    <g transform="translate(${x} ${y}) rotate(${turn})">
      <rect x="${-length / 2}" y="${-depth / 2}" width="${length}" height="${depth}" rx="3" ${STRUCTURE}/>
    </g>
    ${caption({ x, y, name, turn })}`;
}

/** An arched roof over a sideline stand. It bows away from the field by `rise`. */
export function canopy({ y, length, rise, name }) {
  const eave = rise / 4;
  return `
    <path d="M${-length / 2} ${y}v${eave}q${length / 2} ${(rise - eave) * 2} ${length} 0v${-eave}z" ${STRUCTURE}/>
    ${caption({ x: 0, y: y + rise / 2, name })}`;
}

/** Stadiums are drawn on their side to suit a phone, which puts north on the right. */
export function northArrow({ x, y }) {
  return `${caption({ x: x - 5, y, name: 'N' })}<path d="M${x} ${y - 3.5}l9 3.5l-9 3.5l2.2 -3.5z" fill="${GREY}"/>`;
}
