import { sectionLabel } from '@beehive-seats/core/schemas/fields';
import { badFile, quoted } from '../file-body.js';
import { readDrawing, toSvg } from './drawing.js';
import { isShape, labelPointOf, outlineOf, ringsOf } from './outline.js';

const MAX_SECTIONS = 400;
const MAX_SEGMENTS = 200;
const MAX_PARTS = 8;

const NAMED_SECTION = /^sec(?:tion|t)?(?:[ .:-]+|(?=\d))(.+)$/i;
const BARE_LABEL = /^([A-Z]{0,2}\d{1,4}[A-Z]?)$/;

// In an id, Illustrator writes "7" as "_7" or "_x37_", and a space as "_".
const unescapeName = (name) =>
  name
    .replace(/_x([\dA-F]{2})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/^_|(?<=[a-z])_/gi, ' ')
    .trim();

const labelOf = ({ names }, pattern) =>
  names.map((name) => pattern.exec(unescapeName(name))?.[1]).find(Boolean);

/** Every element from `node` down, each with the transforms that place it on the page. */
function placedElements(node, outer = []) {
  if (typeof node === 'string') return [];
  const transforms = [...outer, node.attributes.transform ?? ''];
  return [{ node, transforms }, ...node.children.flatMap((child) => placedElements(child, transforms))];
}

// Figma names the lettering of a "7" after it, so bare numbers count only where nothing is called "Section 7".
function findLabeled(root) {
  const elements = placedElements(root);
  const labeled = (pattern, mayBeSection) =>
    elements
      .map((element) => ({ ...element, name: mayBeSection(element.node) && labelOf(element.node, pattern) }))
      .filter(({ name }) => name);
  const named = labeled(NAMED_SECTION, (node) => node.tag === 'g' || isShape(node));
  return named.length > 0 ? named : labeled(BARE_LABEL, isShape);
}

function readSection({ node, transforms, name }, { width, height }) {
  const refuse = (problem) => badFile(node.line, `Section ${quoted(name)} ${problem}`);
  const label = sectionLabel.safeParse(name).data;
  if (!label) throw refuse('needs a label as on a ticket, of up to 20 letters and numbers.');

  const shapes = placedElements(node, transforms.slice(0, -1)).filter((element) => isShape(element.node));
  if (shapes.length !== 1) throw refuse(`is a group of ${shapes.length} shapes. Name its outline instead.`);
  const outline = outlineOf(shapes[0].node, shapes[0].transforms);
  if (outline.segments.length > MAX_SEGMENTS) throw refuse(`has over ${MAX_SEGMENTS} points. Simplify it.`);

  const rings = ringsOf(outline);
  if (rings.length > MAX_PARTS) throw refuse(`has over ${MAX_PARTS} parts. Simplify it.`);
  const slack = Math.max(width, height) / 500;
  const within = (coordinate, size) => coordinate >= -slack && coordinate <= size + slack;
  if (!rings.flat().every(([x, y]) => within(x, width) && within(y, height))) {
    throw refuse('runs off the page. Resize the page to fit the drawing.');
  }
  const point = labelPointOf(rings, slack);
  if (!point) throw refuse('encloses no area. Draw it as a closed shape.');
  return { label, pathData: outline.toString(), labelX: point[0], labelY: point[1] };
}

const without = (node, removed) =>
  typeof node === 'string'
    ? node
    : {
        ...node,
        children: node.children
          .filter((child) => !removed.has(child))
          .map((child) => without(child, removed)),
      };

/** Splits a traced SVG into its sections, in label order, and `chartSvg`, a new drawing of all the rest. */
export function readChart(text) {
  const { root, ...page } = readDrawing(text);
  const labeled = findLabeled(root);
  if (labeled.length === 0)
    throw badFile(null, 'No shape is labeled. Name each section’s shape like “Section 7”.');
  if (labeled.length > MAX_SECTIONS)
    throw badFile(null, `A chart may have ${MAX_SECTIONS} sections at most.`);

  const sections = new Map();
  for (const element of labeled) {
    const section = readSection(element, page);
    if (sections.has(section.label)) {
      throw badFile(element.node.line, `Section ${section.label} is drawn twice. Rename one, or join them.`);
    }
    sections.set(section.label, section);
  }
  return {
    ...page,
    chartSvg: toSvg({ ...page, root: without(root, new Set(labeled.map(({ node }) => node))) }),
    sections: [...sections.values()].sort((one, other) =>
      one.label.localeCompare(other.label, 'en', { numeric: true }),
    ),
  };
}
