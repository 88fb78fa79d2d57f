import { readFile } from 'node:fs/promises';
import { gameStart } from '@beehive-seats/core/games';
import { VENUES } from '@beehive-seats/core/venues';
import { parse } from 'csv-parse/sync';
import { Game } from './game.entity.js';
import { Team } from './team.entity.js';
import { Venue } from './venue.entity.js';

const readData = (path) => readFile(new URL(`../../data/${path}`, import.meta.url), 'utf8');

// The app draws a bundled chart from its own copy, so ours follows each release until staff replace it.
async function seedVenue(tx, venue) {
  const { id, chartVersion, name, approximate, ...drawing } = venue;
  if (await tx.of(Venue).existsBy({ id })) await tx.of(Venue).update({ id, chartVersion }, drawing);
  else await tx.of(Venue).insert(venue);
}

async function seedTeam(tx, team) {
  if (await tx.of(Team).existsBy({ id: team.id })) return;
  const schedule = parse(await readData(`schedules/${team.id}.csv`), { columns: true });
  await tx.of(Team).insert(team);
  await tx.of(Game).insert(
    schedule.map(({ opponent, date, time }) => ({
      teamId: team.id,
      venueId: team.venueId,
      opponent,
      ...gameStart(date, time || null),
    })),
  );
}

/** Adds the bundled venues and teams that the database lacks. From then on a team and its games are staff's. */
export async function seedCatalog(tx) {
  await tx.row(`SELECT pg_advisory_xact_lock(hashtext('catalog seed'))`);
  const teams = JSON.parse(await readData('teams.json'));
  for (const venue of VENUES) await seedVenue(tx, venue);
  for (const [position, team] of teams.entries()) await seedTeam(tx, { ...team, position });
  tx.announce('catalog');
}
