import type { ApiClient } from "./client";
import type { ApiSchemas, Session, User } from "./types";

/** A sync page holds up to 4 MiB, which a mobile network cannot transfer in the default timeout. */
const SYNC_TIMEOUT_MS = 120_000;

export async function signUp(client: ApiClient, credentials: ApiSchemas["Credentials"]) {
  return (await client.post<Session>("/auth/signup", credentials)).data;
}

export async function logIn(client: ApiClient, credentials: ApiSchemas["Credentials"]) {
  return (await client.post<Session>("/auth/login", credentials)).data;
}

export async function sendMagicLink(client: ApiClient, body: ApiSchemas["MagicLinkRequest"]) {
  await client.post("/auth/magic", body);
}

export async function redeemMagicLink(client: ApiClient, body: ApiSchemas["MagicLinkRedemption"]) {
  return (await client.post<ApiSchemas["MagicLinkSession"]>("/auth/magic/redeem", body)).data;
}

export async function logOut(client: ApiClient) {
  await client.post("/auth/logout");
}

export async function getAccount(client: ApiClient) {
  return (await client.get<User>("/account")).data;
}

export async function updateAccount(client: ApiClient, body: ApiSchemas["AccountUpdate"]) {
  return (await client.patch<User>("/account", body)).data;
}

export async function setPassword(client: ApiClient, body: ApiSchemas["PasswordUpdate"]) {
  return (await client.put<User>("/account/password", body)).data;
}

export async function deleteAccount(client: ApiClient) {
  await client.delete("/account");
}

export async function redeemReceipt(client: ApiClient, body: ApiSchemas["Receipt"]) {
  return (await client.post<User>("/account/receipts", body)).data;
}

export async function pullRows(client: ApiClient, since?: string) {
  const config = { params: { since }, timeout: SYNC_TIMEOUT_MS };
  return (await client.get<ApiSchemas["SyncPage"]>("/sync", config)).data;
}

export async function pushRows(client: ApiClient, body: ApiSchemas["SyncPush"]) {
  const config = { timeout: SYNC_TIMEOUT_MS };
  return (await client.post<ApiSchemas["SyncPushResult"]>("/sync", body, config)).data;
}

export async function getFlags(client: ApiClient) {
  return (await client.get<ApiSchemas["FeatureFlags"]>("/flags")).data;
}

export async function getCatalogRelease(client: ApiClient) {
  return (await client.get<ApiSchemas["CatalogRelease"]>("/catalog")).data;
}

export async function getPrices(client: ApiClient, cardIds: string[]) {
  const params = { cardIds: cardIds.join(",") };
  return (await client.get<ApiSchemas["PriceList"]>("/prices", { params })).data.prices;
}
