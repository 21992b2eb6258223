export { DraftHero } from "./hero/draft-hero";
export { StoredDraftScreen } from "./history/stored-draft-screen";
export { LobbyScreen } from "./lobby/lobby-screen";
export { JoinScreen } from "./online/join-screen";
export { OnlineDraftScreen } from "./online/online-draft-screen";
export { useDraftRejoin } from "./online/use-draft-rejoin";
