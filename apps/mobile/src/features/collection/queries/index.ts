// The part of this feature's interface that is free of React, for other features' query modules.
export { addCopies, type QuantityChange, type WriteContext } from "./entry-queries";
export { getOwnedQuantities } from "./ownership-queries";
export { getLowestPrices, listCurrentPrices } from "./price-queries";
