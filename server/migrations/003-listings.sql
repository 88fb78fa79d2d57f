CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seller_id uuid NOT NULL REFERENCES users,
  game_id uuid NOT NULL REFERENCES games,
  section_label text NOT NULL,
  -- Null for general admission, which has no seats either.
  "row" text,
  -- Every seat not in an order. The longest side-by-side run of them is on offer.
  seats_left text[] NOT NULL,
  quantity_available integer NOT NULL CHECK (quantity_available BETWEEN 0 AND 8),
  price_per_ticket_cents integer NOT NULL CHECK (price_per_ticket_cents BETWEEN 100 AND 10000000),
  split_rule text NOT NULL CHECK (split_rule IN ('any', 'pairs', 'all')),
  perks jsonb NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'paused', 'sold', 'expired', 'removed')),
  confirmed_today_at timestamptz,
  price_history jsonb NOT NULL,
  -- {seats, quantity, perks} before any order took its share.
  as_listed jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX listings_live_by_game ON listings (game_id, status, quantity_available, price_per_ticket_cents)
  WHERE status IN ('active', 'paused');
CREATE INDEX listings_by_seller ON listings (seller_id);

-- One row for each numbered seat that is listed, in an open order, or sold.
CREATE TABLE seat_claims (
  listing_id uuid NOT NULL REFERENCES listings,
  seat text NOT NULL,
  game_id uuid NOT NULL,
  section_label text NOT NULL,
  "row" text NOT NULL,
  seller_id uuid NOT NULL,
  order_id uuid,
  sold boolean NOT NULL DEFAULT false,
  PRIMARY KEY (listing_id, seat)
);
CREATE UNIQUE INDEX seat_offered_once ON seat_claims (game_id, section_label, "row", seat) WHERE NOT sold;
CREATE UNIQUE INDEX seat_sold_once_by_seller ON seat_claims (seller_id, game_id, section_label, "row", seat);
