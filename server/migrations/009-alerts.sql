CREATE TABLE notifications (
  user_id uuid NOT NULL REFERENCES users,
  -- Orders an inbox, where several alerts may share an instant.
  position bigint GENERATED ALWAYS AS IDENTITY,
  id uuid NOT NULL,
  type text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  order_id uuid,
  listing_id uuid,
  game_id uuid,
  read_at timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, position)
);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;

-- A watch on one listing, on one section of a game, or with neither on the whole game.
CREATE TABLE watches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  game_id uuid NOT NULL REFERENCES games,
  listing_id uuid REFERENCES listings,
  section_label text,
  -- The asking price to beat. Null while there have been no seats to compare with.
  last_notified_cents integer,
  CHECK (listing_id IS NULL OR section_label IS NULL)
);
CREATE UNIQUE INDEX watched_once ON watches (user_id, game_id, coalesce(listing_id::text, section_label, ''));
CREATE INDEX watches_by_game ON watches (game_id, user_id);
