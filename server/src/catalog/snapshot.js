import { randomUUID } from 'node:crypto';
import { sectionIdOf } from '@beehive-seats/core/venues';
import { invalidInput } from '../http/api-error.js';
import { Config } from './config.entity.js';
import { Venue } from './venue.entity.js';

const TEAMS = `
  SELECT t.id, t.name, t.short_name, t.sport, t.color, t.venue_id, v.name AS venue_name,
         t.ticket_system, t.transfer_steps
  FROM teams t JOIN venues v ON v.id = t.venue_id
  ORDER BY t.position`;

const GAMES = `
  SELECT g.id, g.team_id, t.name AS team_name, t.short_name AS team_short_name, t.sport, g.opponent,
         g.starts_at, g.time_tba, g.status, g.venue_id, v.name AS venue_name, v.chart_version
  FROM games g JOIN teams t ON t.id = g.team_id JOIN venues v ON v.id = g.venue_id
  ORDER BY g.starts_at, g.id`;

const byId = (items) => new Map(items.map((item) => [item.id, item]));

/** Whether the game is still to be played. Its listings and watches last as long as this holds. */
export const isUpcoming = (game, now) =>
  game.status === 'postponed' || (game.status === 'scheduled' && now.getTime() < game.startsAt.getTime());

/** The catalog at one moment, in the API's shapes. Requests share it, so nothing may change it. */
class Snapshot {
  version = randomUUID();

  constructor(teams, games, venues, { serviceFeeCents }) {
    this.teams = byId(teams);
    this.games = byId(games);
    this.venues = byId(venues);
    this.sections = byId(venues.flatMap((venue) => venue.sections));
    this.serviceFeeCents = serviceFeeCents;
  }

  /** Soonest first; every team's unless one is named. */
  upcomingGames(now, teamId) {
    return [...this.games.values()].filter(
      (game) => (!teamId || game.teamId === teamId) && isUpcoming(game, now),
    );
  }

  /** Undefined for a label that the game's chart lacks. */
  sectionLabeled(game, label) {
    return this.sections.get(sectionIdOf(game.venueId, label));
  }

  /** Undefined for an id that the game's chart lacks. */
  section(game, sectionId) {
    const section = this.sections.get(sectionId);
    return section && section === this.sectionLabeled(game, section.label) ? section : undefined;
  }

  requireSection(game, sectionId) {
    const section = this.section(game, sectionId);
    if (!section) throw invalidInput('sectionId', `That section isn’t on the ${game.venueName} chart.`);
    return section;
  }
}

export async function loadSnapshot(database) {
  const parts = await Promise.all([
    database.rows(TEAMS),
    database.rows(GAMES),
    database.of(Venue).find(),
    database.of(Config).findOneByOrFail({ id: true }),
  ]);
  return new Snapshot(...parts);
}
