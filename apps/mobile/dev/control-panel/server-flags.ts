import axios, { getAdapter, type AxiosAdapter } from "axios";
import { z } from "zod";

import type { StoredValue } from "../../src/services";
import type { KeyValueStorage } from "../../src/services/key-value-storage";

export const IGNORES_SERVER_FLAGS: StoredValue<boolean> = {
  key: "dev.ignoresServerFlags",
  schema: z.boolean(),
  defaultValue: false,
};

/** Fails `GET /flags` while `IGNORES_SERVER_FLAGS` is set, so the panel's flags stay in force. */
export function createFlagBlockingAdapter(storage: KeyValueStorage): AxiosAdapter {
  const sendRequest = getAdapter(axios.defaults.adapter);
  return async (config) => {
    if (config.url === "/flags" && (await storage.getItem(IGNORES_SERVER_FLAGS.key)) === "true") {
      throw new Error("GET /flags is blocked by the control panel");
    }
    return sendRequest(config);
  };
}
