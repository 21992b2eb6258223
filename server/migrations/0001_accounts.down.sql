DROP TABLE rate_limits, receipts, mail_links, sessions, users;
