export interface DraftsTables {
  drafts: {
    id: string;
    setId: string;
    /** Copied from the catalog, so that the history outlives a catalog without the set. */
    setName: string;
    difficulty: "easy" | "medium" | "hard";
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
  };
  /** Written in the transaction of the last pick. */
  draftEvaluations: {
    draftId: string;
    seatNo: number;
    /** JSON `DraftEvaluation`. */
    evaluation: string;
  };
}
