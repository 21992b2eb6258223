import type { ReactNode } from "react";

import { BackHeader, Screen, ScreenScrollView } from "../../../components/ui";

/** The frame of the states in which an online draft has no lobby, pack or result to show. */
export function StatusScreen({ children }: { children: ReactNode }) {
  return (
    <Screen header={<BackHeader title="Online draft" />}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
