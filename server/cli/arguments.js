import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { gameStart } from '@beehive-seats/core/games';
import { parseDollars } from '@beehive-seats/core/money';
import { readDate, readTime } from '@beehive-seats/core/typedTime';
import { Option } from 'commander';
import { EXIT, Failure } from './failure.js';

const badValue = (value) => (problem) => new Failure(EXIT.usage, `“${value}” ${problem}`);

export function toCents(text) {
  const cents = parseDollars(text);
  if (cents === null) throw badValue(text)('is not an amount. Write dollars, like 8 or 7.50.');
  return cents;
}

export const toStart = (date, time) =>
  gameStart(readDate(date, badValue(date)), readTime(time, badValue(time)));

function toCount(text) {
  if (!/^[1-9]\d*$/.test(text)) throw badValue(text)('is not a count. Write a number like 100.');
  return Number(text);
}

export const limitOption = () =>
  new Option('--limit <count>', 'how many to show').default(50).argParser(toCount);
export const saveOption = () => new Option('--save', 'make the changes; without it they are only shown');

export const savedOrNot = (preview) =>
  preview ? 'Nothing was saved. Add --save to make these changes.' : 'Saved.';

// npm runs a script in the project's root, and names the folder where it was typed in INIT_CWD.
export const typedPath = (path) => resolve(process.env.INIT_CWD ?? '', path);

export const fileOf = async (path, type) => ({ type, bytes: await readFile(typedPath(path)) });
