import { fileURLToPath } from 'node:url';
import { transform } from '@swc/core';

const SOURCE = new URL('../src/', import.meta.url).href;
const CONFIG = fileURLToPath(new URL('../.swcrc', import.meta.url));

export const isServerSource = (url) => url.startsWith(SOURCE);

/** Node can't run Nest's decorators, so development and tests compile the server as the build does. */
export const compile = (code, url) =>
  transform(code, { filename: fileURLToPath(url), configFile: CONFIG, swcrc: false });
