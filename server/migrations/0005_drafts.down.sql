DROP TABLE process_leases, draft_evaluations, draft_picks, draft_packs, draft_seats, drafts;
