import { z } from "zod";

import { displayNameSchema, newPasswordSchema } from "../../src/api";
import { PREMIUM_PERIOD_MS, VALID_RECEIPT } from "../stand-ins/billing";
import { HttpError, parseInput, type Handler, type Routes } from "./routing";
import { revokeSessions, serializeUser } from "./sessions";
import { authenticateRequest, type ServerState } from "./state";

export function createAccountRoutes(state: ServerState): Routes {
  const getAccount: Handler<"getAccount"> = ({ token }) => ({
    status: 200,
    body: serializeUser(state, authenticateRequest(state, token)),
  });

  const updateAccount: Handler<"updateAccount"> = ({ token, body }) => {
    const account = authenticateRequest(state, token);
    const schema = z.object({ displayName: displayNameSchema });
    account.displayName = parseInput(schema, body, "invalid_display_name").displayName;
    return { status: 200, body: serializeUser(state, account) };
  };

  const setPassword: Handler<"setPassword"> = ({ token, body }) => {
    const account = authenticateRequest(state, token);
    const schema = z.object({ password: newPasswordSchema });
    account.password = parseInput(schema, body, "invalid_password").password;
    revokeSessions(state, account, token);
    return { status: 200, body: serializeUser(state, account) };
  };

  const redeemReceipt: Handler<"redeemReceipt"> = ({ token, body }) => {
    const account = authenticateRequest(state, token);
    const schema = z.object({ platform: z.enum(["ios", "android"]), receipt: z.string() });
    if (parseInput(schema, body).receipt !== VALID_RECEIPT) {
      throw new HttpError(400, "invalid_receipt");
    }
    account.hasPremiumGrant = true;
    account.premiumUntil = state.now() + PREMIUM_PERIOD_MS;
    return { status: 200, body: serializeUser(state, account) };
  };

  const deleteAccount: Handler<"deleteAccount"> = ({ token }) => {
    const account = authenticateRequest(state, token);
    revokeSessions(state, account);
    state.accountByEmail.delete(account.email);
    return { status: 204 };
  };

  return {
    "GET /account": getAccount,
    "PATCH /account": updateAccount,
    "DELETE /account": deleteAccount,
    "PUT /account/password": setPassword,
    "POST /account/receipts": redeemReceipt,
  };
}
