export const SEAT_COUNT = 8;
export const PACK_COUNT = 3;
export const PACK_SIZE = 14;
export const POOL_SIZE = PACK_COUNT * PACK_SIZE;
export const SEAT_NUMBERS = Array.from({ length: SEAT_COUNT }, (_, index) => index + 1);

export type PassDirection = "left" | "right";

/** Both numbers count from 1. */
export interface PickPosition {
  packNo: number;
  pickNo: number;
}

/** Converts the zero-based index of a pick in a seat's pool to its pack and pick number. */
export function getPickPosition(pickIndex: number): PickPosition {
  return { packNo: Math.floor(pickIndex / PACK_SIZE) + 1, pickNo: (pickIndex % PACK_SIZE) + 1 };
}

/** The inverse of `getPickPosition`. */
export function getPickIndex({ packNo, pickNo }: PickPosition): number {
  return (packNo - 1) * PACK_SIZE + pickNo - 1;
}

export function getPassDirection(packNo: number): PassDirection {
  return packNo % 2 === 1 ? "left" : "right";
}

/** Returns the seat `offset` places to the left of `seatNo`, or to the right when negative. */
function offsetSeatNo(seatNo: number, offset: number): number {
  return ((((seatNo - 1 + offset) % SEAT_COUNT) + SEAT_COUNT) % SEAT_COUNT) + 1;
}

/** Returns the seat that held the current pack of `seatNo` `passCount` passes earlier. */
export function getEarlierHolder(seatNo: number, packNo: number, passCount: number): number {
  return offsetSeatNo(seatNo, getPassDirection(packNo) === "left" ? -passCount : passCount);
}

/** Returns the seat across the table, which is the first-round opponent. */
export function getOpponentSeatNo(seatNo: number): number {
  return offsetSeatNo(seatNo, SEAT_COUNT / 2);
}
