export interface DraftsTables {
  /** Offline drafts, and online drafts once they are finished. */
  drafts: {
    id: string;
    mode: "offline" | "online";
    setId: string;
    /** Copied from the catalog, so that the history outlives a catalog without the set. */
    setName: string;
    difficulty: "easy" | "medium" | "hard";
    ownSeatNo: number;
    /** JSON array of `DraftSeat`. */
    seats: string;
    createdAt: number;
  };
  /** Packs as they were opened. Their current contents follow from `draftPicks`. */
  draftPacks: {
    draftId: string;
    packNo: number;
    openerSeatNo: number;
    /** JSON array of card ids. */
    cardIds: string;
  };
  draftPicks: {
    draftId: string;
    seatNo: number;
    packNo: number;
    pickNo: number;
    cardId: string;
    /** 1 when the timer or a stand-in bot picked for `ownSeatNo`. */
    isAutomatic: 0 | 1;
  };
  /** Written in the transaction of the last pick. */
  draftEvaluations: {
    draftId: string;
    seatNo: number;
    /** JSON `DraftEvaluation`. */
    evaluation: string;
  };
  /** Outlives the `drafts` row, so that a deleted online draft is not listed again. */
  downloadedDrafts: {
    draftId: string;
  };
}
