import { useQueryClient } from "@tanstack/react-query";
import Crown from "lucide-react-native/icons/crown";
import Info from "lucide-react-native/icons/info";
import { View } from "react-native";

import { Banner, Button, showToast, Text } from "../../components/ui";
import { useExclusiveMutation, useIsOnline, useServices } from "../../services";
import type { PurchaseOutcome, RestoreOutcome } from "../../services/billing";
import type { ColorRole } from "../../theme";
import { ACCESS_QUERY_KEY } from "./use-entitlements";
import { usePremiumOffer } from "./use-premium-offer";

type BillingOutcome = PurchaseOutcome | RestoreOutcome;

interface Notice {
  message: string;
  colorRole: ColorRole;
}

const NOTICES: Partial<Record<BillingOutcome, Notice>> = {
  pending: {
    message: "Your purchase is waiting for approval. Premium starts as soon as it goes through.",
    colorRole: "warning",
  },
  cancelled: { message: "Purchase cancelled. You weren't charged.", colorRole: "informative" },
  failed: {
    message: "The app store couldn't finish that. Please try again.",
    colorRole: "negative",
  },
  notFound: { message: "No active purchase was found to restore.", colorRole: "informative" },
  unavailable: {
    message: "Premium can't be bought here right now. Premium on your account still applies.",
    colorRole: "informative",
  },
};

const OFFLINE_NOTICE: Notice = {
  message: "You're offline. Connect to unlock.",
  colorRole: "warning",
};

function useBillingAction() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: async (action: "buy" | "restore"): Promise<BillingOutcome> => {
      const outcome = await billing[action]().catch(() => "failed" as const);
      await queryClient.invalidateQueries({ queryKey: ACCESS_QUERY_KEY });
      if (outcome === "purchased" || outcome === "restored") {
        showToast(outcome === "purchased" ? "Welcome to Premium" : "Premium restored");
      }
      return outcome;
    },
  });
}

/** The price with the buy and restore buttons, below the outcome of the last attempt. */
export function PurchaseActions() {
  const isOnline = useIsOnline();
  const action = useBillingAction();
  const offer = usePremiumOffer();
  const outcome = offer.data === null ? "unavailable" : action.data;
  const notice = (outcome && NOTICES[outcome]) ?? (isOnline ? undefined : OFFLINE_NOTICE);
  const runningAction = action.isPending ? action.variables : undefined;
  return (
    <>
      {notice && <Banner icon={Info} {...notice} />}
      {offer.data !== null && (
        <>
          <View className="flex-row items-center gap-2 pl-1">
            <View className="flex-1">
              <Text variant="bodyStrong">{offer.data?.priceLabel ?? "Premium"}</Text>
              <Text variant="caption" color="subtle">
                Renews until you cancel
              </Text>
            </View>
            <Button
              label="Restore"
              accessibilityLabel="Restore purchase"
              variant="plain"
              size="small"
              isLoading={runningAction === "restore"}
              isDisabled={runningAction === "buy"}
              onPress={() => action.mutateOnce("restore")}
            />
          </View>
          <Button
            label="Get Premium"
            accessibilityLabel={offer.data && `Get Premium · ${offer.data.priceLabel}`}
            icon={Crown}
            colorRole="premium"
            isLoading={offer.isPending || runningAction === "buy"}
            isDisabled={outcome === "pending" || runningAction === "restore"}
            onPress={() => action.mutateOnce("buy")}
          />
        </>
      )}
    </>
  );
}
