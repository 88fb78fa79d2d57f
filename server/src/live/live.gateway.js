import { SECOND } from '@beehive-seats/core/time';
import { Dependencies } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import { Sessions } from '../accounts/sessions.service.js';
import { Changes } from '../platform/changes.service.js';
import { Database } from '../platform/database.service.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { LOGGER } from '../platform/tokens.js';
import { acceptFollows } from './follows.js';
import { gameRoom, gamesAmong, sessionRoom, userRoom } from './rooms.js';
import { throttleByKey } from './throttle.js';

const MAX_MESSAGE_BYTES = 1024;
const LISTINGS_GAP_MS = 250;

const GAMES_OF_SELLER = `SELECT DISTINCT game_id FROM listings WHERE seller_id = $1 AND status = 'active'`;

/** Tells open apps what has changed. `Changes` reaches every process, so each serves only its own sockets. */
@WebSocketGateway({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: MAX_MESSAGE_BYTES })
@Dependencies(Sessions, Changes, Database, Sweeper, LOGGER)
export class LiveGateway {
  constructor(sessions, changes, database, sweeper, logger) {
    this.sessions = sessions;
    this.changes = changes;
    this.database = database;
    this.logger = logger;
    sweeper.add('sign out lapsed sockets', (now) => this.#signOutLapsed(now), { every: 5 * SECOND });
  }

  afterInit(server) {
    this.clients = server.sockets;
    server.use((socket, next) => this.#identify(socket, next));
    this.#relayGameChanges();
    this.#relayUserChanges();
    this.changes.on('session-ended', ({ sessionId }) => this.#signOut(sessionId));
    // An app whose connection drops reconnects by itself and fetches everything on screen.
    this.changes.on('missed', () => this.clients.sockets.forEach((socket) => socket.conn.close()));
  }

  handleConnection(socket) {
    const { userId, sessionId } = socket.data;
    if (userId) socket.join([userRoom(userId), sessionRoom(sessionId)]);
    acceptFollows(socket);
  }

  async #identify(socket, next) {
    const { token } = socket.handshake.auth;
    try {
      const viewer = typeof token === 'string' && (await this.sessions.authenticate(token));
      if (viewer) socket.data = { userId: viewer.id, sessionId: viewer.sessionId };
      next();
    } catch (error) {
      this.logger.warn({ err: error }, 'Could not check a socket’s session');
      // A client that is refused gives up; one that is cut off tries again.
      socket.conn.close();
    }
  }

  #relayGameChanges() {
    const tell = (event, gameId) => this.clients.to(gameRoom(gameId)).emit(event, { gameId });
    const listingsChanged = throttleByKey((gameId) => tell('listings', gameId), LISTINGS_GAP_MS);
    this.changes.on('listing', ({ gameId }) => listingsChanged(gameId));
    this.changes.on('seller', async ({ userId, onlyActivity }) => {
      // Every active seller is announced once a minute, which would keep a busy game's followers refetching.
      if (onlyActivity || this.clients.sockets.size === 0) return;
      for (const { gameId } of await this.#gamesOf(userId)) listingsChanged(gameId);
    });
    this.changes.on('catalog', ({ gameId }) => {
      for (const id of gameId ? [gameId] : gamesAmong(this.clients.adapter.rooms.keys())) tell('game', id);
    });
  }

  #gamesOf(sellerId) {
    return this.database.rows(GAMES_OF_SELLER, [sellerId]).catch((error) => {
      this.logger.warn({ err: error }, 'Could not find a changed seller’s games');
      return [];
    });
  }

  #relayUserChanges() {
    const tell = (userId, event, data) => this.clients.to(userRoom(userId)).emit(event, data);
    this.changes.on('order', ({ orderId, userIds }) =>
      userIds.forEach((id) => tell(id, 'order', { orderId })),
    );
    this.changes.on('account', ({ userId }) => tell(userId, 'account', {}));
    this.changes.on('notification', ({ userId, notification }) => tell(userId, 'notification', notification));
  }

  #signOut(sessionId) {
    for (const socketId of this.clients.adapter.rooms.get(sessionRoom(sessionId)) ?? []) {
      const socket = this.clients.sockets.get(socketId);
      socket.leave(userRoom(socket.data.userId));
      socket.leave(sessionRoom(sessionId));
      socket.data = {};
    }
  }

  // Catches a session that expired, or that ended while its socket was still connecting.
  async #signOutLapsed(now) {
    const sessionIds = [...this.clients.sockets.values()].flatMap(({ data }) => data.sessionId ?? []);
    const lapsed = await this.database.rows(
      `SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM sessions WHERE id = ANY($1) AND expires_at > $2`,
      [sessionIds, now],
    );
    for (const { id } of lapsed) this.#signOut(id);
    return lapsed.length;
  }
}
