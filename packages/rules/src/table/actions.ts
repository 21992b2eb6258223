import {
  clampCounterValue,
  getCounterKey,
  LIFE,
  MAX_CUSTOM_COUNTER_COUNT,
  type Counter,
} from "./counters";
import { isInitialTurnState, passTurn, shiftPhase } from "./phases";
import {
  getCounterValue,
  getPlayer,
  hasPartnerCounters,
  type TablePlayer,
  type TableSession,
} from "./session";

export interface AdjustCounterAction {
  type: "adjustCounter";
  seat: number;
  counter: Counter;
  delta: number;
}

export type TableAction =
  | AdjustCounterAction
  | { type: "addCustomCounter" | "removeCustomCounter"; seat: number; name: string }
  | { type: "setPartner"; seat: number; hasPartner: boolean }
  | { type: "setMonarch"; seat: number | null }
  | { type: "nextPhase" | "previousPhase" | "passTurn" };

function replacePlayer(session: TableSession, updatedPlayer: TablePlayer): TableSession {
  const players = session.players.map((player) =>
    player.seat === updatedPlayer.seat ? updatedPlayer : player,
  );
  return { ...session, players };
}

function addToCounter(player: TablePlayer, counter: Counter, delta: number): TablePlayer {
  const value = clampCounterValue(counter, getCounterValue(player, counter) + delta);
  return { ...player, counterValues: { ...player.counterValues, [getCounterKey(counter)]: value } };
}

function adjustCounter(
  session: TableSession,
  { seat, counter, delta }: AdjustCounterAction,
): TableSession {
  const isCommanderCounter = counter.kind === "commanderDamage" || counter.kind === "commanderTax";
  if (isCommanderCounter && session.setup.mode !== "commander") {
    return session;
  }
  const player = getPlayer(session, seat);
  const adjustedPlayer = addToCounter(player, counter, delta);
  const appliedDelta = getCounterValue(adjustedPlayer, counter) - getCounterValue(player, counter);
  if (appliedDelta === 0) {
    return session;
  }
  const lowersLife = counter.kind === "commanderDamage" && session.setup.commanderDamageLowersLife;
  return replacePlayer(
    session,
    lowersLife ? addToCounter(adjustedPlayer, LIFE, -appliedDelta) : adjustedPlayer,
  );
}

function addCustomCounter(session: TableSession, seat: number, name: string): TableSession {
  const player = getPlayer(session, seat);
  const names = player.customCounterNames;
  if (names.includes(name) || names.length >= MAX_CUSTOM_COUNTER_COUNT) {
    return session;
  }
  return replacePlayer(session, { ...player, customCounterNames: [...names, name] });
}

function removeCustomCounter(session: TableSession, seat: number, name: string): TableSession {
  const player = getPlayer(session, seat);
  const counter: Counter = { kind: "custom", name };
  return replacePlayer(session, {
    ...addToCounter(player, counter, -getCounterValue(player, counter)),
    customCounterNames: player.customCounterNames.filter((candidate) => candidate !== name),
  });
}

/**
 * Returns the session after `action`. A refused action returns `session` itself, and players that
 * the action does not affect keep their identity.
 */
export function applyAction(session: TableSession, action: TableAction): TableSession {
  const { turnState, players } = session;
  switch (action.type) {
    case "adjustCounter":
      return adjustCounter(session, action);
    case "addCustomCounter":
      return addCustomCounter(session, action.seat, action.name);
    case "removeCustomCounter":
      return removeCustomCounter(session, action.seat, action.name);
    case "setPartner": {
      const { seat, hasPartner } = action;
      return hasPartnerCounters(session, seat)
        ? session
        : replacePlayer(session, { ...getPlayer(session, seat), hasPartner });
    }
    case "setMonarch":
      return { ...session, monarchSeat: action.seat };
    case "nextPhase":
      return { ...session, turnState: shiftPhase(turnState, 1, players.length) };
    case "previousPhase":
      return isInitialTurnState(turnState)
        ? session
        : { ...session, turnState: shiftPhase(turnState, -1, players.length) };
    case "passTurn":
      return { ...session, turnState: passTurn(turnState, players.length) };
  }
}
