const GAME = 'game:';

export const gameRoom = (gameId) => GAME + gameId;
export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (sessionId) => `session:${sessionId}`;

export const gamesAmong = (rooms) =>
  [...rooms].filter((room) => room.startsWith(GAME)).map((room) => room.slice(GAME.length));
