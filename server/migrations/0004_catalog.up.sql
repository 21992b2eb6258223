-- Holds at most one row: the catalog.db of the latest import.
CREATE TABLE catalog_releases (
    sha256         text PRIMARY KEY,
    schema_version integer NOT NULL,
    built_at       bigint NOT NULL,
    byte_count     bigint NOT NULL
);

CREATE TABLE card_sets (
    id            text COLLATE "C" PRIMARY KEY,
    name          text NOT NULL,
    booster_slots jsonb,
    is_draftable  boolean NOT NULL
);

CREATE TABLE cards (
    id              text COLLATE "C" PRIMARY KEY,
    set_id          text COLLATE "C" NOT NULL,
    name            text NOT NULL,
    rarity          text NOT NULL,
    color_identity  jsonb,
    mana_cost       text NOT NULL,
    variants        jsonb NOT NULL,
    draft_rating    double precision NOT NULL,
    is_land         boolean NOT NULL,
    is_basic_land   boolean NOT NULL,
    is_booster_card boolean NOT NULL,
    image_urls      jsonb,
    price_date      date -- The date of the card's rows in card_prices.
);
CREATE INDEX ON cards (set_id) WHERE is_booster_card;

CREATE TABLE card_prices (
    card_id   text COLLATE "C" NOT NULL REFERENCES cards ON DELETE CASCADE,
    variant   text NOT NULL,
    price_eur numeric(12, 2) NOT NULL,
    PRIMARY KEY (card_id, variant)
);
