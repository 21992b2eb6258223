import { openURL } from "expo-linking";

import { showErrorToast } from "../ui";

/** Opens `url` outside the app, and reports a failure in a toast. */
export function openLink(url: string): void {
  openURL(url).catch(() => showErrorToast("That page couldn't be opened."));
}
