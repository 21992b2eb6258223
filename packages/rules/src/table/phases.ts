export const PHASES = [
  "untap",
  "upkeep",
  "draw",
  "main1",
  "combat",
  "main2",
  "end",
  "cleanup",
] as const;

export type Phase = (typeof PHASES)[number];

export interface TurnState {
  /** Starts at 1 and rises each time seat 1 becomes active again. */
  turn: number;
  activeSeat: number;
  phase: Phase;
}

export const INITIAL_TURN_STATE: TurnState = { turn: 1, activeSeat: 1, phase: "untap" };

/** Returns the number of phases that precede `turnState` in the game. */
function toPhaseCount({ turn, activeSeat, phase }: TurnState, playerCount: number): number {
  const playerTurnCount = (turn - 1) * playerCount + (activeSeat - 1);
  return playerTurnCount * PHASES.length + PHASES.indexOf(phase);
}

function fromPhaseCount(phaseCount: number, playerCount: number): TurnState {
  const playerTurnCount = Math.floor(phaseCount / PHASES.length);
  return {
    turn: Math.floor(playerTurnCount / playerCount) + 1,
    activeSeat: (playerTurnCount % playerCount) + 1,
    phase: PHASES[phaseCount % PHASES.length] as Phase,
  };
}

/** Moves `offset` phases forwards or backwards, across turns, stopping at the start of the game. */
export function shiftPhase(turnState: TurnState, offset: number, playerCount: number): TurnState {
  return fromPhaseCount(Math.max(0, toPhaseCount(turnState, playerCount) + offset), playerCount);
}

/** Moves to the first phase of the next seat. */
export function passTurn(turnState: TurnState, playerCount: number): TurnState {
  return shiftPhase({ ...turnState, phase: "cleanup" }, 1, playerCount);
}

export function isInitialTurnState({ turn, activeSeat, phase }: TurnState): boolean {
  return turn === 1 && activeSeat === 1 && phase === "untap";
}
