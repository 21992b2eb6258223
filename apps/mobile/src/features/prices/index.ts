export { useDailyPriceRefresh, usePriceRefresh } from "./use-price-refresh";
