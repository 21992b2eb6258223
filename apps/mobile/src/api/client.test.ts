import { once } from "node:events";
import { createServer } from "node:http";

import { createApiClient, getAccount } from ".";

let server;

/** Starts a loopback server that gives every request the same response. */
async function serveResponse(status, body, headers = {}) {
  server = createServer((_request, response) => response.writeHead(status, headers).end(body));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${server.address().port}`;
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe("createApiClient", () => {
  it("rejects with the error code and Retry-After", async () => {
    const baseUrl = await serveResponse(429, '{"code":"rate_limited"}', { "Retry-After": "90" });
    await expect(getAccount(createApiClient({ baseUrl }))).rejects.toMatchObject({
      code: "rate_limited",
      retryAfterSeconds: 90,
    });
  });

  it.each([
    ["a proxy's error page", 502],
    ["a captive portal's page", 200],
  ])("rejects %s as unavailable", async (_description, status) => {
    const baseUrl = await serveResponse(status, "<html></html>");
    await expect(getAccount(createApiClient({ baseUrl }))).rejects.toMatchObject({
      code: "unavailable",
    });
  });

  it.each([
    ["unauthorized", 1],
    ["invalid_credentials", 0],
  ])("calls onUnauthorized for a 401 %s %d times", async (code, expectedCallCount) => {
    const baseUrl = await serveResponse(401, JSON.stringify({ code }));
    const onUnauthorized = jest.fn();
    await expect(getAccount(createApiClient({ baseUrl, onUnauthorized }))).rejects.toThrow(code);
    expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
  });
});
