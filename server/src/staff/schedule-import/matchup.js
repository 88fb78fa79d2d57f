import { opponent as opponentSchema } from '@beehive-seats/core/schemas/staff';
import { badFile, quoted } from '../file-body.js';
import { namesHome, namesTeam } from './names.js';

const SIDES = /^(.*?) ?(@|(?<=^| )(?:at|vs?\.?|versus)(?= )) ?(.+)$/i;
const RANK = /^(#|No\. ?)\d+ |^\(\d+\) /i;
// "(Preseason)" is a remark, but the "(OH)" of "Miami (OH)" is part of the name.
const REMARK = / [-–|] | \((?![a-z.]{2,4}\))/i;
const PICTURES = /\p{Extended_Pictographic}|\p{Variation_Selector}/gu;

const bareName = (side) => side.replace(PICTURES, '').trim().replace(RANK, '');

/**
 * Reads "Jazz vs Suns", "Suns @ Jazz", "at Suns" and the like as `{opponent, side}`, or gives null if the text
 * is not a game of this team. In "Suns vs Jazz" the side is 'listed second', which usually means away.
 */
export function readMatchup(text, team) {
  const [, before, link, after] = SIDES.exec(text) ?? [];
  if (!link) return null;
  // An occasion may stand before the teams ("Rose Bowl: ") and a remark after them (" - Homecoming").
  const first = bareName(before.split(/[:\]]| - /).at(-1));
  const second = bareName(after.split(REMARK)[0]);
  const visiting = /^(@|at)$/i.test(link);

  if (!first || namesTeam(first, team)) return { opponent: second, side: visiting ? 'away' : 'home' };
  if (!namesTeam(second.replace(/ \(.*/, ''), team)) return null;
  return { opponent: first, side: visiting ? 'home' : 'listed second' };
}

/** Why this is no home game, or null if it is one. `place` is a venue, a city, "Home", "Away" or nothing. */
export function whyNotHome({ side }, place, team) {
  if (side === 'away' || /^(a|away|road|@|at)$/i.test(place)) return 'Away game';
  if (/^n$|^neutral/i.test(place)) return 'Neutral site';
  if (/^(h|home|vs\.?)$/i.test(place) || namesHome(place, team)) return null;
  if (side === 'listed second') return 'Away game';
  return /^(|TB[AD])$/i.test(place) ? null : `Played at ${quoted(place)}`;
}

export function readOpponent({ opponent }, line) {
  const { data, error } = opponentSchema.safeParse(opponent);
  if (error) throw badFile(line, `${quoted(opponent)} is not an opponent. ${error.issues[0].message}`);
  return data;
}
