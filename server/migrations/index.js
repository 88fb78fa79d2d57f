import { readFile, readdir } from 'node:fs/promises';

const FOLDER = new URL('./', import.meta.url);

// TypeORM orders migrations by the 13 digits that end their names.
function fromSqlFile(file) {
  const [, number, subject] = /^(\d+)-(.+)\.sql$/.exec(file);
  return class {
    name = `${subject}-${number.padStart(13, '0')}`;

    async up(queryRunner) {
      await queryRunner.query(await readFile(new URL(file, FOLDER), 'utf8'));
    }
  };
}

/** Each `<number>-<subject>.sql` here runs once, in order. They only go forward: add one, never edit one. */
export const MIGRATIONS = (await readdir(FOLDER)).filter((file) => file.endsWith('.sql')).map(fromSqlFile);
