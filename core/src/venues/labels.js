const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

export const numbered = (first, last, prefix = '') =>
  range(first, last).map((number) => `${prefix}${number}`);

export const lettered = (first, last) =>
  range(first.charCodeAt(0), last.charCodeAt(0)).map((code) => String.fromCharCode(code));
