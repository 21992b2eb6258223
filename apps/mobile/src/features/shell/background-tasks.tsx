import { AccountHost } from "../account";
import { CatalogUpdateHost } from "../catalog-update";
import { useDraftRejoin } from "../draft";
import { useDailyPriceRefresh } from "../prices";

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
