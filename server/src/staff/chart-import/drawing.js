import { DOMParser, Node, onWarningStopParsing } from '@xmldom/xmldom';
import { badFile } from '../file-body.js';
import { readAttributes, readNumbers } from './drawing-attributes.js';

const MAX_TAGS = 10_000;
const MAX_DEPTH = 20;
const DRAWING_ELEMENT = /^(g|path|rect|circle|ellipse|line|polyline|polygon|text|tspan)$/;
const EDITORS_NOTE = /^(title|desc|metadata|(sodipodi|inkscape):.+)$/;
const PAGE_ATTRIBUTES = ['viewBox', 'width', 'height', 'x', 'y'];
const NAME_ATTRIBUTES = ['inkscape:label', 'data-name', 'id'];

const FIXES = new Map([
  ['image', 'Delete the picture that you traced over.'],
  ['style', 'Export with presentation attributes instead of CSS.'],
  ['clipPath', 'Turn clipping off (“Clip content” in Figma).'],
  ['use', 'Unlink clones and symbols.'],
]);

function parseXml(text) {
  if (text.split('<').length > MAX_TAGS) throw badFile(null, `A chart may have ${MAX_TAGS} tags at most.`);
  try {
    return new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'image/svg+xml');
  } catch (error) {
    throw badFile(error.locator?.lineNumber || null, 'This is not well-formed SVG. Export it again.');
  }
}

function readPage(svg) {
  const size = ['width', 'height'].map((name) => svg.getAttribute(name)?.replace(/px$/, '')).join(' ');
  const [x, y, width, height] = readNumbers(svg.getAttribute('viewBox') ?? `0 0 ${size}`) ?? [];
  if (![width, height].every((side) => side >= 10 && side <= 100_000)) {
    throw badFile(svg.lineNumber, '<svg> needs a viewBox whose sides are from 10 to 100,000 units.');
  }
  if (svg.hasAttribute('transform'))
    throw badFile(svg.lineNumber, 'Move the transform from <svg> to a group.');
  return { x, y, width, height };
}

// Elements are checked before attributes, as <clipPath> says more about the fix than "clip-path" does.
function checkElements(parent, depth) {
  for (const element of parent.childNodes) {
    const { nodeType, tagName, lineNumber } = element;
    if (nodeType !== Node.ELEMENT_NODE || EDITORS_NOTE.test(tagName)) continue;
    if (tagName !== 'defs' && !DRAWING_ELEMENT.test(tagName)) {
      const problem = `<${tagName.slice(0, 40)}> is not a drawing element.`;
      throw badFile(lineNumber, `${problem} ${FIXES.get(tagName) ?? 'Remove it.'}`);
    }
    if (depth === MAX_DEPTH) throw badFile(lineNumber, `Groups may nest ${MAX_DEPTH} deep at most.`);
    checkElements(element, depth + 1);
  }
}

function namesOf(element) {
  const names = NAME_ATTRIBUTES.map((attribute) => element.getAttribute(attribute)).filter(Boolean);
  return element.hasAttribute('data-section') ? [`Section ${element.getAttribute('data-section')}`] : names;
}

function readChildren(parent) {
  const holdsText = /^(text|tspan)$/.test(parent.tagName);
  return [...parent.childNodes].flatMap((node) => {
    if (node.nodeType === Node.TEXT_NODE) return holdsText ? [node.data] : [];
    if (!DRAWING_ELEMENT.test(node.tagName)) return [];
    const { display, visibility, ...attributes } = readAttributes(node);
    if (display === 'none' || visibility === 'hidden') return [];
    const { tagName: tag, lineNumber: line } = node;
    return [{ tag, line, names: namesOf(node), attributes, children: readChildren(node) }];
  });
}

/**
 * Reads an SVG as `{width, height, root}`, with the page's corner at 0,0. `root` is a tree of
 * `{tag, line, names, attributes, children}` and text, and holds only what has been checked.
 */
export function readDrawing(text) {
  const svg = parseXml(text).documentElement;
  if (svg.tagName !== 'svg') throw badFile(null, 'This file is not an SVG.');
  checkElements(svg, 0);
  const { x, y, width, height } = readPage(svg);
  const attributes = {
    ...readAttributes(svg, { except: PAGE_ATTRIBUTES }),
    transform: `translate(${-x} ${-y})`,
  };
  return { width, height, root: { tag: 'g', names: [], attributes, children: readChildren(svg) } };
}

// The app's SVG reader decodes no entities, so "AT&T" would show as "AT&amp;T".
const ESCAPES = { '&': '<![CDATA[&]]>', '<': '&lt;', '>': '&gt;' };

function toMarkup(node) {
  if (typeof node === 'string')
    return node.replace(/[\p{Cc}\p{Cs}]/gu, ' ').replace(/[&<>]/g, (sign) => ESCAPES[sign]);
  const attributes = Object.entries(node.attributes).map(([name, value]) => ` ${name}="${value}"`);
  return `<${node.tag}${attributes.join('')}>${node.children.map(toMarkup).join('')}</${node.tag}>`;
}

export const toSvg = ({ width, height, root }) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${toMarkup(root)}</svg>`;
