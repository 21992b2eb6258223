import { z } from "zod";

import { HttpError, parseInput, type Handler, type Routes } from "./routing";
import type { ServerState } from "./state";

const cardIdsSchema = z.array(z.string().min(1)).min(1).max(200);

export function createPublicRoutes(state: ServerState): Routes {
  const getHealth: Handler<"getHealth"> = () => ({ status: 200, body: { status: "ok" } });

  const getFlags: Handler<"getFlags"> = () => ({ status: 200, body: state.flags });

  const getPrices: Handler<"getPrices"> = ({ query }) => {
    const cardIds = new Set(parseInput(cardIdsSchema, query.cardIds?.split(",")));
    const prices = state.prices.filter(({ cardId }) => cardIds.has(cardId));
    return { status: 200, body: { prices } };
  };

  const getCatalogRelease: Handler<"getCatalogRelease"> = () => {
    if (!state.catalogRelease) {
      throw new HttpError(404, "not_found");
    }
    return { status: 200, body: state.catalogRelease };
  };

  return {
    "GET /health": getHealth,
    "GET /ready": getHealth,
    "GET /flags": getFlags,
    "GET /prices": getPrices,
    "GET /catalog": getCatalogRelease,
  };
}
