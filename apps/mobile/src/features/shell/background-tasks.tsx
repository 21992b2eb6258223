import { AccountHost } from "../account";
import { CatalogUpdateHost } from "../catalog-update";
import { useDailyPriceRefresh } from "../collection";
import { useDraftRejoin } from "../draft";

/** The work with the server that runs whichever screen is open. */
export function BackgroundTasks() {
  useDailyPriceRefresh();
  useDraftRejoin();
  return (
    <>
      <AccountHost />
      <CatalogUpdateHost />
    </>
  );
}
