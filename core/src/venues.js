import { AMERICA_FIRST_FIELD } from './venues/americaFirstField.js';
import { drawStand } from './venues/bowl.js';
import { DELTA_CENTER_BASKETBALL, DELTA_CENTER_HOCKEY } from './venues/deltaCenter.js';
import { LAVELL_EDWARDS_STADIUM } from './venues/lavellEdwardsStadium.js';
import { MAVERIK_STADIUM } from './venues/maverikStadium.js';
import { RICE_ECCLES_STADIUM } from './venues/riceEcclesStadium.js';

export const sectionIdOf = (venueId, label) => `${venueId}:${label}`;

function drawVenue({ id, name, width, height, bowl, stands, scenery }) {
  const chartSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <g transform="translate(${bowl.x} ${bowl.y})" text-anchor="middle">${scenery.join('')}</g>
  </svg>`.replace(/>\s+</g, '><');

  const sections = stands.flatMap(({ zone, rows = [], generalAdmission = false, ...stand }) =>
    drawStand(bowl, stand).map((shape) => ({
      id: sectionIdOf(id, shape.label),
      ...shape,
      rows,
      zone,
      generalAdmission,
    })),
  );

  return { id, name, approximate: true, chartVersion: 0, width, height, chartSvg, sections };
}

/** The charts that ship in the app and seed the database, until staff replace one with a tracing. */
export const VENUES = [
  DELTA_CENTER_BASKETBALL,
  DELTA_CENTER_HOCKEY,
  AMERICA_FIRST_FIELD,
  LAVELL_EDWARDS_STADIUM,
  RICE_ECCLES_STADIUM,
  MAVERIK_STADIUM,
].map(drawVenue);
