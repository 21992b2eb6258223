DROP TABLE card_prices, cards, card_sets, catalog_releases;
