/** A `game` column as the database has it now. Money is never decided on the catalog's cached copy. */
export const gameColumn = (gameId) => `(
  SELECT json_build_object(
    'teamShortName', team.short_name, 'opponent', game.opponent, 'startsAt', game.starts_at,
    'timeTba', game.time_tba, 'status', game.status, 'revision', game.revision, 'revisedAt', game.revised_at)
  FROM games game JOIN teams team ON team.id = game.team_id WHERE game.id = ${gameId}
) AS game`;
