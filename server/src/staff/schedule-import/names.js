// What schedules call our teams and their homes, besides the names in the catalog.
const ALSO_KNOWN_AS = {
  'utah-jazz': { team: ['Utah', 'UTA'], home: ['Salt Lake City'] },
  'utah-mammoth': { team: ['Utah', 'UTA'], home: ['Salt Lake City'] },
  'real-salt-lake': { team: ['RSL', 'Salt Lake'], home: ['Sandy'] },
  'byu-football': { team: ['BYU', 'BYU Cougars', 'Brigham Young'], home: ['Provo'] },
  'utah-football': { team: ['Utah', 'Utah Utes', 'Utes'], home: ['Salt Lake City'] },
  'utah-state-football': { team: ['Utah State', 'Utah State Aggies', 'USU'], home: ['Logan'] },
};

// After a school's name these make it another school: Arizona State is not Arizona.
const OTHER_SCHOOL = /^(state|tech|a|southern|central|valley|atlantic|international|christian|oh|ohio)$/;

const wordsOf = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}.'’]/gu, '')
    .replace(/\bfootball club\b/, 'fc')
    .replace(/\b(university( of)?|football)\b/g, '')
    .replace(/ st$/, ' state')
    .match(/[\p{L}\d]+/gu) ?? [];

const spaced = (name) => ` ${wordsOf(name).join(' ')} `;

export const namesTeam = (text, team) =>
  [team.name, team.shortName, ...ALSO_KNOWN_AS[team.id].team].map(spaced).includes(spaced(text));

export const namesHome = (place, team) =>
  [team.venueName, ...ALSO_KNOWN_AS[team.id].home].some((name) => spaced(place).includes(spaced(name)));

const initialsOf = (words) => words.map((word) => (word === 'fc' ? word : word[0])).join('');

// Each word of the short name begins a word of the long one, or stands for several: "DEN", "KC", "LAFC".
const shortensClub = (short, long) =>
  short.every((word) => long.some((each) => each.startsWith(word)) || initialsOf(long).includes(word));

// "ASU" or "UCF", or the name without its mascot.
const shortensSchool = (short, long) =>
  [`${initialsOf(long)}u`, `u${initialsOf(long)}`].includes(short.join(' ')) ||
  (short.every((word, index) => word === long[index]) && !OTHER_SCHOOL.test(long[short.length] ?? ''));

/** Whether `name` is `fullName` or a shorter form of it, like "Timbers" or "Sporting KC". */
export function standsFor(name, fullName, team) {
  const [short, long] = [wordsOf(name), wordsOf(fullName)];
  if (short.length === 0) return name === fullName;
  return team.sport === 'ncaaf' ? shortensSchool(short, long) : shortensClub(short, long);
}

export const sameOpponent = (one, other, team) => standsFor(one, other, team) || standsFor(other, one, team);
