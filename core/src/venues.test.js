import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { normalizeLabel } from './seats.js';
import { VENUES, sectionIdOf } from './venues.js';
import { numbered } from './venues/labels.js';

const DELTA_CENTER = [numbered(1, 22), numbered(101, 140)];

// Each venue's tiers, in the order that a fan walking clockwise would pass their sections.
const TIERS = {
  'delta-center-basketball': DELTA_CENTER,
  'delta-center-hockey': DELTA_CENTER,
  'america-first-field': [
    numbered(1, 38),
    [...numbered(201, 205), ...numbered(215, 224), ...numbered(234, 238)],
  ],
  'lavell-edwards-stadium': [
    [...numbered(1, 9), ...numbered(18, 28), ...numbered(30, 38), ...numbered(40, 50)],
    [...numbered(101, 109), ...numbered(118, 128), ...numbered(130, 138), ...numbered(140, 150)],
  ],
  'rice-eccles-stadium': [
    [...numbered(1, 7, 'S'), ...numbered(8, 18, 'W'), ...numbered(19, 30, 'N'), ...numbered(31, 41, 'E')],
  ],
  'maverik-stadium': [numbered(100, 128), [...numbered(200, 207), ...numbered(213, 219)]],
};

const venueById = (id) => VENUES.find((venue) => venue.id === id);
const sectionOf = (venue, label) => venue.sections.find(({ id }) => id === sectionIdOf(venue.id, label));

/** The pixels that a drawing covers completely, on a canvas with a margin that shows any overflow. */
const MARGIN = 10;
async function pixelsOf({ width, height }, drawing) {
  const canvasWidth = width + 2 * MARGIN;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasWidth}" height="${height + 2 * MARGIN}">
    <g transform="translate(${MARGIN} ${MARGIN})">${drawing}</g></svg>`;
  const alpha = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const pixels = [];
  for (let at = alpha.indexOf(255); at !== -1; at = alpha.indexOf(255, at + 1)) {
    pixels.push([(at % canvasWidth) - MARGIN, Math.floor(at / canvasWidth) - MARGIN]);
  }
  return pixels;
}

it('has a chart for each of the six teams', () => {
  expect(VENUES.map(({ id }) => id)).toEqual(Object.keys(TIERS));
});

describe.each(VENUES)('$id', (venue) => {
  it('has the building’s sections, named as a seller would type them', () => {
    expect(venue.sections.map(({ label }) => label)).toEqual(TIERS[venue.id].flat().map(normalizeLabel));
  });

  it('numbers each tier clockwise, once around', () => {
    for (const labels of TIERS[venue.id]) {
      const bearings = labels
        .map((label) => sectionOf(venue, label))
        .map(({ labelX, labelY }) => Math.atan2(labelY - venue.height / 2, labelX - venue.width / 2));
      const wraps = bearings.filter((bearing, index) => bearing <= bearings.at(index - 1));
      expect(wraps).toHaveLength(1);
    }
  });

  it('gives rows to every section but general admission', () => {
    expect(
      venue.sections.filter(({ rows, generalAdmission }) => generalAdmission === rows.length > 0),
    ).toEqual([]);
  });

  it('draws each section on the chart, around its label and over nothing else', async () => {
    const scenery = await pixelsOf(venue, venue.chartSvg.replace(/<\/?svg[^>]*>/g, ''));
    const taken = new Set(scenery.map(String));
    expect(taken.size).toBeGreaterThan(5000);

    for (const { label, pathData, labelX, labelY } of venue.sections) {
      const pixels = await pixelsOf(venue, `<path d="${pathData}"/>`);
      const covered = pixels.map(String);
      const offChart = pixels.filter(([x, y]) => x < 0 || y < 0 || x >= venue.width || y >= venue.height);

      expect(offChart, label).toEqual([]);
      expect(covered, label).toContain(String([Math.floor(labelX), Math.floor(labelY)]));
      expect(
        covered.filter((pixel) => taken.has(pixel)),
        label,
      ).toEqual([]);
      covered.forEach((pixel) => taken.add(pixel));
    }
  });

  it('leaves room between labels for a price', () => {
    const gaps = venue.sections.flatMap((one, index) =>
      venue.sections
        .slice(index + 1)
        .map((other) => Math.hypot(one.labelX - other.labelX, one.labelY - other.labelY)),
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(venue.width / 18);
  });
});

it.each([
  ['delta-center-basketball', 'labelX', ['7', '18', '112', '132']],
  ['delta-center-hockey', 'labelY', ['102', '122']],
  ['lavell-edwards-stadium', 'labelX', ['5', '34', '105', '134']],
  ['lavell-edwards-stadium', 'labelY', ['23', '45', '123', '145']],
])('%s lines up its middle sections on %s', (id, axis, labels) => {
  expect(new Set(labels.map((label) => sectionOf(venueById(id), label)[axis])).size).toBe(1);
});

it('has general admission only for supporters and students', () => {
  const standing = VENUES.flatMap(({ sections }) => sections).filter((section) => section.generalAdmission);
  expect(standing.map(({ id }) => id)).toEqual([
    ...numbered(9, 11, 'america-first-field:'),
    ...numbered(117, 121, 'maverik-stadium:'),
  ]);
});
