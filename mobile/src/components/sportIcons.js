export const SPORT_ICONS = { nba: 'basketball', nhl: 'hockey-sticks', mls: 'soccer', ncaaf: 'football' };
