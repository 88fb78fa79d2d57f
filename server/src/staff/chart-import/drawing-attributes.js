import svgpath from 'svgpath';
import { badFile, quoted } from '../file-body.js';

const NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d\d?)?$/i;
const MAX_VALUE_LENGTH = 500;
const ARGUMENT_COUNTS = {
  matrix: [6],
  translate: [1, 2],
  scale: [1, 2],
  rotate: [1, 3],
  skewX: [1],
  skewY: [1],
};

/** The numbers of an SVG list such as "10,20 30-40", or null if it holds anything else. */
export function readNumbers(text) {
  const parts = text.split(/[\s,]+|(?<=\d)(?=-)/).filter(Boolean);
  return parts.every((part) => NUMBER.test(part)) ? parts.map(Number) : null;
}

// Each reader gives a value as we will store it, or nothing if it is not valid.
const matching = (pattern) => (value) => pattern.exec(value)?.[0];
const length = (value) => matching(NUMBER)(value.replace(/px$/, ''));
const lengths = (value) => readNumbers(value.replaceAll('px', ''))?.join(' ');
const keyword = matching(/^[a-z\d-]{1,20}$/i);
const color = matching(/^(#[\da-f]{3,8}|[a-z]{3,25}|(rgb|hsl)a?\([\d ,.%]{5,40}\))$/i);

function pathData(value) {
  const path = svgpath(value);
  return !path.err && path.toString();
}

function points(value) {
  const numbers = readNumbers(value);
  return numbers?.length % 2 === 0 && numbers.join(' ');
}

// svgpath skips a step that it can't read, which would put a section in the wrong place.
function transform(value) {
  if (value.length > MAX_VALUE_LENGTH) return null;
  const steps = value.split(/(?<=\))[\s,]*(?=\S)/).map((step) => {
    const [, name, list = ''] = /^(matrix|translate|scale|rotate|skew[XY]) *\((.*)\)$/s.exec(step) ?? [];
    const numbers = readNumbers(list);
    return ARGUMENT_COUNTS[name]?.includes(numbers?.length) && `${name}(${numbers.join(' ')})`;
  });
  return steps.every(Boolean) && steps.join(' ');
}

const each = (names, reader) => names.split(' ').map((name) => [name, reader]);
const GEOMETRY = new Map([
  ...each('x y x1 y1 x2 y2 cx cy r rx ry width height dx dy', length),
  ['d', pathData],
  ['points', points],
  ['transform', transform],
]);
const PAINT = new Map([
  ...each('fill stroke', color),
  ...each(
    'opacity fill-opacity stroke-opacity stroke-width stroke-miterlimit stroke-dashoffset font-size',
    length,
  ),
  ...each('fill-rule stroke-linecap stroke-linejoin text-anchor display visibility', keyword),
  ['stroke-dasharray', (value) => (value === 'none' ? value : lengths(value))],
]);

// What editors write for their own use, and typography: the app letters a chart in its own font.
const WITHOUT_EFFECT = new RegExp(
  '^((xmlns|xml:|inkscape:|sodipodi:|-inkscape|data-|aria-|font|text-|stop-|solid-).*|.*-(spacing|rendering)|' +
    'id|class|role|version|baseProfile|preserveAspectRatio|enable-background|line-height|white-space|direction|' +
    'writing-mode|color|overflow|clip-rule|paint-order|isolation|mix-blend-mode|vector-effect)$',
);

const declarationsOf = (style) =>
  style
    .split(';')
    .filter((declaration) => declaration.trim())
    .map((declaration) => declaration.split(/:(.*)/s))
    .map(([name, value = '']) => ({ name: name.trim(), value, inStyle: true }));

/** An element's drawing attributes, with its `style` spread among them. Any other attribute refuses the file. */
export function readAttributes(element, { except = [] } = {}) {
  const written = [...element.attributes].filter(({ name }) => !['style', ...except].includes(name));
  const attributes = {};

  for (const { name, value, inStyle } of [
    ...written,
    ...declarationsOf(element.getAttribute('style') ?? ''),
  ]) {
    const refuse = (problem) =>
      badFile(element.lineNumber, `${quoted(name)} on <${element.tagName}> ${problem}`);
    const read = PAINT.get(name) ?? (!inStyle && GEOMETRY.get(name));
    if (read) {
      attributes[name] = read(value.trim());
      if (!attributes[name]) throw refuse(`can’t be ${quoted(value)}. Use plain numbers and flat colors.`);
    } else if (!WITHOUT_EFFECT.test(name) && !(inStyle && value.trim() === 'none')) {
      throw refuse(`is not a drawing ${inStyle ? 'style' : 'attribute'} that a chart may have. Remove it.`);
    }
  }
  return attributes;
}
