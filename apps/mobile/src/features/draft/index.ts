export { DraftHero } from "./draft-hero";
export { LobbyScreen } from "./lobby/lobby-screen";
export { OfflineDraftScreen } from "./offline/offline-draft-screen";
