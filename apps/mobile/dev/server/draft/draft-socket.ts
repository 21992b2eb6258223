import type { ApiSchemas, ClientMessage, OpenSocket, ServerMessage } from "../../../src/api";
import { HttpError } from "../routing";
import { authenticateRequest, type ServerState } from "../state";
import {
  broadcastSeats,
  buildPackEvent,
  getMembership,
  listWaitingSeats,
  serializePod,
  type DraftStore,
  type Pod,
  type Seat,
} from "./pod";
import { handlePickCommand } from "./pod-rounds";

function buildJoinEvent(pod: Pod, seat: Seat): ApiSchemas["JoinEvent"] {
  return {
    type: "join",
    draft: serializePod(pod, seat),
    picks: seat.picks,
    pack: pod.status === "drafting" ? buildPackEvent(pod, seat) : undefined,
    waitingSeatNos: listWaitingSeats(pod).map(({ seatNo }) => seatNo),
  };
}

/** Serves `/draft-socket`. Only a seat's newest socket receives its events. */
export function createSocketOpener(state: ServerState, store: DraftStore): OpenSocket {
  return (listeners) => {
    let isClosedByClient = false;
    let membership: { pod: Pod; seat: Seat } | null = null;

    function deliver(callListener: () => void): void {
      queueMicrotask(() => isClosedByClient || callListener());
    }

    function send(message: ServerMessage): void {
      const frame = JSON.stringify(message);
      deliver(() => listeners.onMessage(JSON.parse(frame) as ServerMessage));
      if (message.type === "error" && message.code !== "pick_refused") {
        deliver(listeners.onClose);
      }
    }

    function handleMessage(message: ClientMessage): void {
      if (membership === null && message.type === "join") {
        membership = getMembership(
          store,
          message.draftId,
          authenticateRequest(state, message.token),
        );
        const { pod, seat } = membership;
        seat.botDifficulty = undefined;
        seat.send = send;
        send(buildJoinEvent(pod, seat));
        broadcastSeats(pod);
      } else if (membership !== null && message.type === "pick") {
        handlePickCommand(membership.pod, membership.seat, message);
      } else if (membership !== null && message.type === "ping") {
        send({ type: "pong" });
      } else {
        throw new HttpError(400, "invalid_request");
      }
    }

    deliver(listeners.onOpen);
    return {
      send(message) {
        try {
          handleMessage(message);
        } catch (error) {
          if (!(error instanceof HttpError)) {
            throw error;
          }
          send({ type: "error", code: error.code, message: error.message });
        }
      },
      close() {
        isClosedByClient = true;
        if (membership?.seat.send === send) {
          const { pod, seat } = membership;
          seat.send = null;
          seat.firstAbsentRoundIndex = pod.draft.rounds.length + 1;
          broadcastSeats(pod);
        }
      },
    };
  };
}
