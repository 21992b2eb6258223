import type { Session, User } from "../../src/api";
import type { Account, ServerState } from "./state";

export function createAccount(state: ServerState, email: string, password: string | null): Account {
  const account: Account = {
    id: state.createId(),
    email,
    password,
    displayName: "",
    isEmailVerified: false,
    hasPremiumGrant: false,
    premiumUntil: null,
    createdAt: state.now(),
    rowByKey: new Map(),
    lastSequence: 0,
  };
  state.accountByEmail.set(email, account);
  return account;
}

export function serializeUser(state: ServerState, account: Account): User {
  const { id, email, displayName, isEmailVerified, createdAt } = account;
  const premium = account.hasPremiumGrant && (account.premiumUntil ?? Infinity) > state.now();
  return {
    id,
    email,
    displayName,
    isEmailVerified,
    createdAt,
    hasPassword: account.password !== null,
    premium,
    premiumUntil: premium ? account.premiumUntil : null,
  };
}

export function createSession(state: ServerState, account: Account): Session {
  const token = state.createId();
  state.accountByToken.set(token, account);
  return { token, user: serializeUser(state, account) };
}

export function revokeSessions(state: ServerState, account: Account, keptToken?: string): void {
  for (const [token, tokenAccount] of state.accountByToken) {
    if (tokenAccount === account && token !== keptToken) {
      state.accountByToken.delete(token);
    }
  }
}
