import { EventEmitter } from 'node:events';

/** As much of a socket.io client as the app uses. `receive` plays the server's part. */
export function createStandInSocket() {
  const incoming = new EventEmitter();
  const setOpen = (open) => Object.assign(socket, { connected: open, active: open });
  const socket = {
    on: (event, listener) => incoming.on(event, listener),
    off: (event, listener) => incoming.off(event, listener),
    emit: jest.fn(),
    connect: () => setOpen(true),
    disconnect: () => setOpen(false),
    receive: (event, data) => incoming.emit(event, data),
  };
  return socket;
}
