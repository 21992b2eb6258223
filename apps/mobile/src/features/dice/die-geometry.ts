import type { RollKind } from "@cardloft/rules/dice";

/** A die seen from the front, as SVG polygon points in a 100 x 100 view box. */
export interface DieGeometry {
  outline: string;
  /** The face that carries the number. */
  frontFace: string;
  /** Faces that point away from the light, which comes from the top left. */
  shadedFaces: string[];
  /** SVG path of the edges between the front face and the outline. */
  edges?: string;
  /** Vertical centre and font size of the number, in view box units. */
  numberCenterY: number;
  numberSize: number;
}

export const DIE_GEOMETRY: Record<Exclude<RollKind, "coin">, DieGeometry> = {
  d4: {
    outline: "50,8 97,88 3,88",
    frontFace: "50,21 85,81 15,81",
    shadedFaces: ["50,8 97,88 3,88 15,81 85,81 50,21"],
    edges: "M50 8L50 21M97 88L85 81M3 88L15 81",
    numberCenterY: 61,
    numberSize: 32,
  },
  d6: {
    outline: "10,10 90,10 90,90 10,90",
    frontFace: "20,20 80,20 80,80 20,80",
    shadedFaces: ["90,10 90,90 10,90 20,80 80,80 80,20"],
    edges: "M10 10L20 20M90 10L80 20M90 90L80 80M10 90L20 80",
    numberCenterY: 50,
    numberSize: 42,
  },
  d8: {
    outline: "50,3 91,27 91,73 50,97 9,73 9,27",
    frontFace: "50,3 91,73 9,73",
    shadedFaces: ["50,3 91,27 91,73", "9,73 91,73 50,97"],
    numberCenterY: 50,
    numberSize: 34,
  },
  d10: {
    outline: "50,4 95,42 95,62 50,96 5,62 5,42",
    frontFace: "50,4 78,61 50,77 22,61",
    shadedFaces: ["50,4 95,42 95,62 50,96 50,77 78,61"],
    edges: "M78 61L95 62M22 61L5 62M50 77L50 96",
    numberCenterY: 51,
    numberSize: 27,
  },
  d12: {
    outline: "50,3 78,12 95,35 95,65 78,88 50,97 22,88 5,65 5,35 22,12",
    frontFace: "50,19 80,40 68,75 32,75 20,40",
    shadedFaces: ["95,35 95,65 78,88 50,97 22,88 32,75 68,75 80,40"],
    edges: "M50 19L50 3M80 40L95 35M68 75L78 88M32 75L22 88M20 40L5 35",
    numberCenterY: 51,
    numberSize: 30,
  },
  d20: {
    outline: "50,3 91,27 91,73 50,97 9,73 9,27",
    frontFace: "50,17 80,68 20,68",
    shadedFaces: ["91,27 91,73 80,68 50,17", "91,73 50,97 9,73 20,68 80,68"],
    edges: "M50 3L50 17L91 27L80 68L50 97L20 68L9 27L50 17M80 68L91 73M20 68L9 73",
    numberCenterY: 54,
    numberSize: 22,
  },
};
