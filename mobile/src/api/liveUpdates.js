import { io } from 'socket.io-client';

/** The socket that says what has changed. It outlives reconnects and sign-ins, and so do its listeners. */
export function createLiveUpdates(apiUrl) {
  const socket = io(apiUrl, { transports: ['websocket'], autoConnect: false });
  const followed = [];

  const announce = (event, gameId) => socket.connected && socket.emit(event, { gameId });
  socket.on('connect', () => new Set(followed).forEach((gameId) => announce('follow', gameId)));

  return {
    connectAs(token) {
      socket.auth = token ? { token } : {};
      socket.disconnect().connect();
    },

    /** socket.io retries a lost connection by itself, but not one that the server refused or closed. */
    resume() {
      if (socket.auth && !socket.active) socket.connect();
    },

    close() {
      socket.auth = null;
      socket.disconnect();
    },

    on(event, listener) {
      socket.on(event, listener);
      return () => {
        socket.off(event, listener);
      };
    },

    follow(gameId) {
      if (!followed.includes(gameId)) announce('follow', gameId);
      followed.push(gameId);
      return () => {
        followed.splice(followed.indexOf(gameId), 1);
        if (!followed.includes(gameId)) announce('unfollow', gameId);
      };
    },
  };
}
