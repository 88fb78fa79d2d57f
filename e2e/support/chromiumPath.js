import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (names) =>
  names
    .flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)))
    .find(existsSync);

export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ?? onPath(['chromium', 'chromium-browser', 'google-chrome']);
