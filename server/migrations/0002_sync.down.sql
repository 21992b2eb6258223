DROP TABLE sync_rows, sync_states;
