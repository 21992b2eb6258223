import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 400;

/** Waits for the Go dev server to catch a mail to `email`, and returns the latest one. */
export async function waitForMail(serverUrl: string, email: string) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const response = await fetch(`${serverUrl}/dev/mail?to=${encodeURIComponent(email)}`);
    const mail = (await response.json()).at(-1);
    if (mail) {
      return mail as { link: string; token: string };
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No mail to ${email} arrived within ${POLL_INTERVAL_MS * MAX_POLL_COUNT} ms`);
}
