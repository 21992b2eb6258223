/** Clockwise rotation in degrees that makes content upright for a player. */
export type Rotation = 0 | 90 | 180 | 270;

export interface Size {
  width: number;
  height: number;
}

export interface TileSlot {
  /** Index into `TableSession.players`. Positions run clockwise from the bottom left. */
  position: number;
  rotation: Rotation;
}

export interface SeatRow {
  slots: TileSlot[];
  /** Share of the screen height, relative to the other rows. */
  heightWeight: number;
}

interface SeatLayout {
  rowsAbovePhaseBar: SeatRow[];
  rowsBelowPhaseBar: SeatRow[];
}

/** A row for two players who sit at the left and right edges of the phone. */
function createSideRow(leftPosition: number, rightPosition: number): SeatRow {
  return {
    slots: [
      { position: leftPosition, rotation: 90 },
      { position: rightPosition, rotation: 270 },
    ],
    heightWeight: 1,
  };
}

/** A row for one player who sits at the bottom (0) or top (180) edge of the phone. */
function createEndRow(position: number, rotation: 0 | 180, heightWeight: number): SeatRow {
  return { slots: [{ position, rotation }], heightWeight };
}

const LAYOUT_BY_PLAYER_COUNT: Record<number, SeatLayout> = {
  2: { rowsAbovePhaseBar: [createEndRow(1, 180, 1)], rowsBelowPhaseBar: [createEndRow(0, 0, 1)] },
  3: { rowsAbovePhaseBar: [createSideRow(1, 2)], rowsBelowPhaseBar: [createEndRow(0, 0, 0.65)] },
  4: { rowsAbovePhaseBar: [createSideRow(1, 2)], rowsBelowPhaseBar: [createSideRow(0, 3)] },
  5: {
    rowsAbovePhaseBar: [createSideRow(2, 3), createSideRow(1, 4)],
    rowsBelowPhaseBar: [createEndRow(0, 0, 0.75)],
  },
  6: {
    rowsAbovePhaseBar: [createSideRow(2, 3), createSideRow(1, 4)],
    rowsBelowPhaseBar: [createSideRow(0, 5)],
  },
};

export function getSeatLayout(playerCount: number): SeatLayout {
  const layout = LAYOUT_BY_PLAYER_COUNT[playerCount];
  if (!layout) {
    throw new RangeError(`playerCount ${playerCount} is not between 2 and 6`);
  }
  return layout;
}

export function countSeatRows(playerCount: number): number {
  const { rowsAbovePhaseBar, rowsBelowPhaseBar } = getSeatLayout(playerCount);
  return rowsAbovePhaseBar.length + rowsBelowPhaseBar.length;
}

/** Returns the size that content needs in order to fill `size` after `rotation`. */
export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}
