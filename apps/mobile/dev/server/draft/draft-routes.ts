import { BOT_DIFFICULTIES } from "@cardloft/rules/bots";
import { SEAT_NUMBERS } from "@cardloft/rules/draft";
import { pickRandomItem } from "@cardloft/rules/random";
import { z } from "zod";

import { HttpError, parseInput, type Handler, type RouteRequest, type Routes } from "../routing";
import { serializeUser } from "../sessions";
import { authenticateRequest, type Account, type ServerState } from "../state";
import {
  broadcastSeats,
  findSeat,
  getMembership,
  isSeatFree,
  serializePod,
  type DraftStore,
  type Pod,
  type Seat,
} from "./pod";
import { startDrafting, vacateSeat } from "./pod-rounds";

const CODE_ALPHABET = [..."ACDEFHJKMNPQRTUWXY3479"];
const CODE_LENGTH = 6;

const settingsSchema = z.object({
  setId: z.string(),
  difficulty: z.enum(BOT_DIFFICULTIES),
  pickSeconds: z.int().min(5).max(300).default(45),
});
const evaluationSchema = z.object({ score: z.int().min(0).max(100), notes: z.array(z.string()) });

function requireHardBotAccess(state: ServerState, account: Account): void {
  const hasUnlock = [...account.rowByKey.values()].some(
    ({ row }) =>
      "feature" in row && row.feature === "hardBots" && !row.deleted && row.until > state.now(),
  );
  if (!hasUnlock && !serializeUser(state, account).premium) {
    throw new HttpError(403, "premium_required");
  }
}

/** Returns the seat that `account` has or would get, or throws a 409 response. */
function chooseSeat(pod: Pod, account: Account): Seat {
  const seat = findSeat(pod, account) ?? pod.seats.find(isSeatFree);
  if (!seat) {
    throw new HttpError(409, "pod_unavailable");
  }
  return seat;
}

function seatUser(pod: Pod, account: Account) {
  const seat = chooseSeat(pod, account);
  seat.account = account;
  broadcastSeats(pod);
  return serializePod(pod, seat);
}

export function createDraftRoutes(state: ServerState, store: DraftStore): Routes {
  function resolveCode({ token, pathParameter }: RouteRequest) {
    const account = authenticateRequest(state, token);
    const pod = store.pods.find(
      ({ code, status }) => code === pathParameter.toUpperCase() && status !== "abandoned",
    );
    if (!pod) {
      throw new HttpError(404, "unknown_draft_code");
    }
    return { pod, account };
  }

  function resolveMembership({ token, pathParameter }: RouteRequest) {
    const account = authenticateRequest(state, token);
    return { account, ...getMembership(store, pathParameter, account) };
  }

  function resolveFinishedMembership(request: RouteRequest) {
    const membership = resolveMembership(request);
    if (membership.pod.status !== "finished") {
      throw new HttpError(409, "draft_not_finished");
    }
    return membership;
  }

  const listDrafts: Handler<"listDrafts"> = ({ token }) => {
    const account = authenticateRequest(state, token);
    const drafts = store.pods.flatMap((pod) => {
      const seat = findSeat(pod, account);
      return seat ? [serializePod(pod, seat)] : [];
    });
    return { status: 200, body: { drafts: drafts.reverse() } };
  };

  const createDraft: Handler<"createDraft"> = ({ token, body }) => {
    const account = authenticateRequest(state, token);
    const settings = parseInput(settingsSchema, body);
    const set = store.setById.get(settings.setId);
    if (!set) {
      throw new HttpError(400, "set_not_draftable");
    }
    if (settings.difficulty === "hard") {
      requireHardBotAccess(state, account);
    }
    const code = Array.from({ length: CODE_LENGTH }, () =>
      pickRandomItem(CODE_ALPHABET, Math.random),
    ).join("");
    const pod: Pod = {
      ...settings,
      id: state.createId(),
      code,
      shareUrl: `/join/${code}`,
      status: "lobby",
      hostSeatNo: 1,
      createdAt: state.now(),
      set,
      seats: SEAT_NUMBERS.map((seatNo) => ({
        seatNo,
        account: null,
        send: null,
        firstAbsentRoundIndex: 0,
        picks: [],
      })),
      draft: { openedPacks: [], rounds: [] },
      deadline: 0,
      now: state.now,
    };
    store.pods.push(pod);
    return { status: 201, body: seatUser(pod, account) };
  };

  const previewDraft: Handler<"previewDraft"> = (request) => {
    const { pod, account } = resolveCode(request);
    chooseSeat(pod, account);
    const { setId, set, difficulty, pickSeconds } = pod;
    return { status: 200, body: { setId, setName: set.name, difficulty, pickSeconds } };
  };

  const joinDraft: Handler<"joinDraft"> = (request) => {
    const { pod, account } = resolveCode(request);
    return { status: 200, body: seatUser(pod, account) };
  };

  const startDraft: Handler<"startDraft"> = (request) => {
    const { pod, seat, account } = resolveMembership(request);
    if (seat.seatNo !== pod.hostSeatNo) {
      throw new HttpError(403, "not_host");
    }
    if (pod.status === "lobby") {
      if (pod.difficulty === "hard" && pod.seats.some(isSeatFree)) {
        requireHardBotAccess(state, account);
      }
      startDrafting(pod);
    }
    return { status: 200, body: serializePod(pod, seat) };
  };

  const leaveDraft: Handler<"leaveDraft"> = (request) => {
    const { pod, seat } = resolveMembership(request);
    vacateSeat(pod, seat);
    return { status: 204 };
  };

  const getDraftResult: Handler<"getDraftResult"> = (request) => {
    const { pod, seat } = resolveFinishedMembership(request);
    const seats = pod.seats.map(({ seatNo, picks, evaluation }) => ({
      seatNo,
      boosters: pod.draft.openedPacks.map(
        (packs) => packs[seatNo - 1]?.map((card) => card.id) ?? [],
      ),
      picks,
      evaluation,
    }));
    return { status: 200, body: { draft: serializePod(pod, seat), seats } };
  };

  const saveDraftEvaluation: Handler<"saveDraftEvaluation"> = (request) => {
    resolveFinishedMembership(request).seat.evaluation = parseInput(evaluationSchema, request.body);
    return { status: 204 };
  };

  return {
    "GET /drafts": listDrafts,
    "POST /drafts": createDraft,
    "GET /draft-codes/{code}": previewDraft,
    "POST /draft-codes/{code}/join": joinDraft,
    "POST /drafts/{draftId}/start": startDraft,
    "POST /drafts/{draftId}/leave": leaveDraft,
    "GET /drafts/{draftId}/result": getDraftResult,
    "PUT /drafts/{draftId}/evaluation": saveDraftEvaluation,
  };
}
