import { useClockValue } from "../../../services";
import { getOldestFreshDate } from "../queries/value-queries";

/** Returns a test for a `YYYY-MM-DD` price date. The caller renders again when the day changes. */
export function useIsPriceStale(): (priceDate: string) => boolean {
  const oldestFreshDate = useClockValue(getOldestFreshDate);
  return (priceDate) => priceDate < oldestFreshDate;
}
