import type { ConfirmationRequest } from "../../../components/ui";
import type { PickingSession } from "../draft-session";

/** Returns the dialog that explains what leaving `session` means. */
export function getLeaveRequest({ seats, onlineRound }: PickingSession): ConfirmationRequest {
  if (!onlineRound) {
    return {
      title: "Leave the draft?",
      message: "Your picks are saved. You can resume at this pack from Home or Draft.",
      confirmLabel: "Leave draft",
      cancelLabel: "Keep drafting",
    };
  }
  const isOnlyHuman = seats.filter((seat) => seat.botDifficulty === null).length === 1;
  return {
    title: "Step away from the draft?",
    message: isOnlyHuman
      ? "The timer keeps running. If you miss two picks, bots finish the draft for you and your pool waits in History."
      : "The timer keeps running, and a bot picks for you after two picks. Rejoin from Home or Draft to take your seat back.",
    confirmLabel: "Step away",
    cancelLabel: "Keep drafting",
  };
}
