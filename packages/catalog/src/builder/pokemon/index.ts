export { isPokemonCard, parsePokemonCard } from "./parse-card";
export { isPokemonSet, parsePokemonSet } from "./parse-set";
