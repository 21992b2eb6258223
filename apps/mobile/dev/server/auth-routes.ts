import { z } from "zod";

import { emailSchema, newPasswordSchema } from "../../src/api";
import { HttpError, parseInput, type Handler, type Routes } from "./routing";
import { createAccount, createSession, revokeSessions, serializeUser } from "./sessions";
import { authenticateRequest, type ServerState } from "./state";

const MAGIC_LINK_LIFETIME_MS = 15 * 60 * 1000;

function parseEmail(body: unknown): string {
  const { email } = parseInput(z.object({ email: z.string() }), body);
  return parseInput(emailSchema, email, "invalid_email");
}

function parsePassword(body: unknown): string {
  return parseInput(z.object({ password: z.string() }), body).password;
}

function mailMagicLink(state: ServerState, email: string): void {
  const expiresAt = state.now() + MAGIC_LINK_LIFETIME_MS;
  state.magicLinks.push({ email, token: state.createId(), expiresAt, isRedeemed: false });
}

export function createAuthRoutes(state: ServerState): Routes {
  const signUp: Handler<"signUp"> = ({ body }) => {
    const email = parseEmail(body);
    const password = parseInput(newPasswordSchema, parsePassword(body), "invalid_password");
    if (state.accountByEmail.has(email)) {
      throw new HttpError(409, "email_taken");
    }
    mailMagicLink(state, email);
    return { status: 201, body: createSession(state, createAccount(state, email, password)) };
  };

  const logIn: Handler<"logIn"> = ({ body }) => {
    const account = state.accountByEmail.get(parseEmail(body));
    if (account?.password !== parsePassword(body)) {
      throw new HttpError(401, "invalid_credentials");
    }
    return { status: 200, body: createSession(state, account) };
  };

  const sendMagicLink: Handler<"sendMagicLink"> = ({ body }) => {
    mailMagicLink(state, parseEmail(body));
    return { status: 204 };
  };

  const redeemMagicLink: Handler<"redeemMagicLink"> = ({ body, token = "" }) => {
    const linkToken = parseInput(z.object({ token: z.string() }), body).token;
    const link = state.magicLinks.find((candidate) => candidate.token === linkToken);
    if (!link || link.isRedeemed || link.expiresAt <= state.now()) {
      throw new HttpError(400, "invalid_link");
    }
    link.isRedeemed = true;
    const account = state.accountByEmail.get(link.email) ?? createAccount(state, link.email, null);
    const isOwnSession = state.accountByToken.get(token) === account;
    const isTakeover = !isOwnSession && !account.isEmailVerified;
    const wasPasswordCleared = isTakeover && account.password !== null;
    if (isTakeover) {
      account.password = null;
      revokeSessions(state, account);
    }
    account.isEmailVerified = true;
    const session = isOwnSession
      ? { token, user: serializeUser(state, account) }
      : createSession(state, account);
    return { status: 200, body: { ...session, wasPasswordCleared } };
  };

  const logOut: Handler<"logOut"> = ({ token = "" }) => {
    authenticateRequest(state, token);
    state.accountByToken.delete(token);
    return { status: 204 };
  };

  return {
    "POST /auth/signup": signUp,
    "POST /auth/login": logIn,
    "POST /auth/magic": sendMagicLink,
    "POST /auth/magic/redeem": redeemMagicLink,
    "POST /auth/logout": logOut,
  };
}
