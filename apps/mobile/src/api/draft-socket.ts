import type { ApiSchemas } from "./types";

export type ClientMessage = ApiSchemas["DraftClientMessage"];
export type ServerMessage = ApiSchemas["DraftServerMessage"];

export interface DraftSocket {
  /** Valid between `onOpen` and `onClose`. */
  send(message: ClientMessage): void;
  /** No listener is called afterwards. */
  close(): void;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  /** Also called when the connection cannot be established. */
  onClose(): void;
}

/** Calls no listener before it returns. */
export type OpenSocket = (listeners: SocketListeners) => DraftSocket;

export function openDraftSocket(apiUrl: string, listeners: SocketListeners): DraftSocket {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/draft-socket`);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(JSON.parse(event.data) as ServerMessage);
  socket.onclose = () => listeners.onClose();
  return {
    send: (message) => socket.send(JSON.stringify(message)),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
