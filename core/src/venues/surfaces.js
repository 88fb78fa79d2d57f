// Playing surfaces as SVG, centred on the origin. Each is drawn in its sport's own unit (feet or yards)
// and scaled to `length` on the chart.

const scaled = (factor, drawing) => `<g transform="scale(${factor.toFixed(3)})" fill="none">${drawing}</g>`;
const atBothEnds = (drawing) => `${drawing}<g transform="rotate(180)">${drawing}</g>`;
const centredRect = (width, height, attributes) =>
  `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" ${attributes}/>`;
const repeated = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const GRASS = '#2F8A4C';
const MOWN_GRASS = '#389957';
const VERGE = '#27743F';

export function basketballCourt({ length, paint }) {
  const end = `
    <rect x="-47" y="-8" width="19" height="16" fill="${paint}"/>
    <path d="M-28 -6A6 6 0 0 1 -28 6M-47 -22H-33A23.75 23.75 0 0 1 -33 22H-47"/>
    <path d="M-43 -3V3M-28 -6A6 6 0 0 0 -28 6" stroke="#FFF"/>
    <circle cx="-41.5" r="1.2" stroke="#FF8A3D"/>`;
  return scaled(
    length / 94,
    `${centredRect(102, 57, `rx="2" fill="${paint}"`)}
    ${centredRect(94, 50, 'fill="#EBCB98"')}
    <path d="${repeated(10, (plank) => `M-47 ${plank * 5 - 25}h94v2.5h-94z`)}" fill="#E6C38C"/>
    <g stroke="${paint}" stroke-width="0.55">
      ${atBothEnds(end)}<path d="M0 -25V25"/><circle r="6" fill="${paint}"/><circle r="2" stroke="#FFF"/>
    </g>`,
  );
}

export function hockeyRink({ length }) {
  const faceOff = (y) => `
    <circle cx="-69" cy="${y}" r="15"/>
    <circle cx="-69" cy="${y}" r="1.2" fill="#D8434E"/>
    <circle cx="-20" cy="${y}" r="1" fill="#D8434E"/>`;
  const end = `
    <path d="M-89 -6A6 6 0 0 1 -89 6Z" fill="#9CCDF2"/>
    <path d="M-89 -36.5V36.5M-89 -3H-92.5V3H-89"/>
    <path d="M-25 -42.5V42.5" stroke="#2B6CC4" stroke-width="2"/>
    ${faceOff(-22)}${faceOff(22)}`;
  return scaled(
    length / 200,
    `${centredRect(200, 85, 'rx="28" fill="#F1F8FE"')}
    <g stroke="#D8434E" stroke-width="0.8">${atBothEnds(end)}<path d="M0 -42.5V42.5" stroke-width="2"/></g>
    <circle r="15" stroke="#2B6CC4" stroke-width="0.8"/><circle r="1.8" fill="#2B6CC4"/>
    ${centredRect(200, 85, 'rx="28" stroke="#6CACE4" stroke-width="2.4"')}`,
  );
}

export function soccerPitch({ length }) {
  const end = `
    <path d="M-60 -21H-42V21H-60M-60 -10H-54V10H-60M-42 -8A10 10 0 0 1 -42 8M-60 -4H-62V4H-60"/>
    <path d="M-58 -34A2 2 0 0 1 -60 -32M-60 32A2 2 0 0 1 -58 34"/>
    <circle cx="-48" r="0.35"/>`;
  return scaled(
    length / 120,
    `${centredRect(132, 73, `rx="4" fill="${VERGE}"`)}
    ${centredRect(120, 68, `fill="${GRASS}"`)}
    <path d="${repeated(6, (stripe) => `M${stripe * 20 - 60} -34h10v68h-10z`)}" fill="${MOWN_GRASS}"/>
    <g stroke="#FFF" stroke-opacity="0.85" stroke-width="0.5">
      ${centredRect(120, 68, '')}${atBothEnds(end)}<path d="M0 -34V34"/><circle r="10"/><circle r="0.4"/>
    </g>`,
  );
}

export function footballField({ length, paint }) {
  const yardNumber = (index) =>
    `<text x="${index * 10 - 40}" y="20.5">${50 - Math.abs(index - 4) * 10}</text>`;
  const half = `
    <rect x="-60" y="-26.5" width="10" height="53" fill="${paint}"/>
    <path d="${repeated(6, (stripe) => `M-58 ${stripe * 8 - 17}l6 -6`)}" stroke="#FFF" stroke-opacity="0.45" stroke-width="0.5"/>
    <path d="M-50.1 6.7H50" stroke="#FFF" stroke-opacity="0.6" stroke-width="1.1" stroke-dasharray="0.2 0.8"/>
    <g fill="#FFF" fill-opacity="0.9" font-size="4">${repeated(9, yardNumber)}</g>`;
  return scaled(
    length / 120,
    `${centredRect(126, 64, `rx="4" fill="${VERGE}"`)}
    ${centredRect(100, 53, `fill="${GRASS}"`)}
    <path d="${repeated(10, (stripe) => `M${stripe * 10 - 50} -26.5h5v53h-5z`)}" fill="${MOWN_GRASS}"/>
    <path d="${repeated(19, (line) => `M${line * 5 - 45} -26.5v53`)}" stroke="#FFF" stroke-opacity="0.45" stroke-width="0.25"/>
    ${atBothEnds(half)}
    <g stroke="#FFF" stroke-width="0.5">${centredRect(120, 53, '')}${centredRect(100, 53, '')}</g>`,
  );
}
