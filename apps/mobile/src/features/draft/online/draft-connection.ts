import { createStore } from "zustand/vanilla";

import type { ApiErrorCode, DraftSocket, OpenSocket, ServerMessage } from "../../../api";
import type { PickRequest } from "../draft-session";
import { applyMessage, isPickOpen, type PodState } from "./pod-state";

export const RETRY_INTERVAL_MS = 5_000;
/** Silence after which the client sends `ping`. */
export const PING_INTERVAL_MS = 5_000;
/** Time for the server to answer a new socket or a `ping`. */
export const RESPONSE_TIMEOUT_MS = 5_000;

const RETRYABLE_CODES: ApiErrorCode[] = ["unavailable", "rate_limited"];

export interface ConnectionState {
  /** `connecting` lasts until the first attempt ends. `finished` and `refused` are final. */
  status: "connecting" | "connected" | "reconnecting" | "finished" | "refused";
  /** Set with the status `refused`. */
  errorCode: ApiErrorCode | null;
  /** The last known state, which is kept while reconnecting. */
  podState: PodState | null;
  /** A confirmed pick that the server has not answered. It is sent again after each `join`. */
  pendingPick: PickRequest | null;
}

interface ConnectionOptions {
  draftId: string;
  token: string;
  openSocket: OpenSocket;
  /** A monotonic clock, in milliseconds. */
  now: () => number;
  /** Receives the state in which the seat still has its user. */
  onSeatBot: (seatNo: number, podState: PodState) => void;
}

/** Keeps one seat's state current over a socket, from `connect` until `disconnect`. */
export function createDraftConnection(options: ConnectionOptions) {
  const { draftId, token, openSocket, now, onSeatBot } = options;
  const store = createStore<ConnectionState>(() => ({
    status: "connecting",
    errorCode: null,
    podState: null,
    pendingPick: null,
  }));
  let socket: DraftSocket | null = null;
  let hasJoined = false;
  /** The one pending timeout: the next retry, the next `ping`, or the wait for a response. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    socket?.close();
    socket = null;
    hasJoined = false;
  }

  /** Replaces the current socket, if any, without waiting for the retry interval. */
  function connect(): void {
    const { status } = store.getState();
    if (status === "finished" || status === "refused") {
      return;
    }
    disconnect();
    socket = openSocket({
      onOpen() {
        setTimer(handleTimeout, RESPONSE_TIMEOUT_MS);
        socket?.send({ type: "join", token, draftId });
      },
      onMessage: handleMessage,
      onClose: scheduleRetry,
    });
    setTimer(handleTimeout, RESPONSE_TIMEOUT_MS);
  }

  function scheduleRetry(): void {
    disconnect();
    store.setState({ status: "reconnecting" });
    setTimer(connect, RETRY_INTERVAL_MS);
  }

  function handleTimeout(): void {
    store.setState({ status: "reconnecting" });
    connect();
  }

  function sendPing(): void {
    setTimer(handleTimeout, RESPONSE_TIMEOUT_MS);
    socket?.send({ type: "ping" });
  }

  function sendPendingPick(): void {
    const { pendingPick } = store.getState();
    if (pendingPick && hasJoined) {
      socket?.send({ type: "pick", ...pendingPick });
    }
  }

  function handleError(errorCode: ApiErrorCode): void {
    if (errorCode === "pick_refused") {
      // The event of the pick that took its place has already cleared `pendingPick`.
      return;
    }
    if (RETRYABLE_CODES.includes(errorCode)) {
      scheduleRetry();
    } else {
      disconnect();
      store.setState({ status: "refused", errorCode });
    }
  }

  function handleMessage(message: ServerMessage): void {
    setTimer(sendPing, PING_INTERVAL_MS);
    if (message.type === "pong") {
      return;
    }
    if (message.type === "error") {
      handleError(message.code);
      return;
    }
    const { podState: previousState, pendingPick } = store.getState();
    const podState = applyMessage(previousState, message, now());
    if (podState === null) {
      return;
    }
    const isFinished = podState.pod.status === "finished";
    store.setState({
      status: isFinished ? "finished" : "connected",
      podState,
      pendingPick: pendingPick && isPickOpen(podState, pendingPick) ? pendingPick : null,
    });
    if (isFinished) {
      disconnect();
    } else if (message.type === "join") {
      hasJoined = true;
      sendPendingPick();
    } else if (message.type === "seat-bot") {
      onSeatBot(message.seatNo, podState);
    }
  }

  /** Ignores `request` unless it is the first one for the current pick. */
  function confirmPick(request: PickRequest): void {
    const { podState, pendingPick } = store.getState();
    if (podState && pendingPick === null && isPickOpen(podState, request)) {
      store.setState({ pendingPick: request });
      sendPendingPick();
    }
  }

  return { store, connect, disconnect, confirmPick };
}
