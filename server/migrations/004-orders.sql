CREATE FUNCTION refuse() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE integrity_constraint_violation USING MESSAGE = TG_ARGV[0];
END $$;

-- An attempt to buy, written before the card is touched. Its id becomes the order's.
CREATE TABLE checkouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  buyer_id uuid NOT NULL REFERENCES users,
  key text NOT NULL,
  request_hash text NOT NULL,
  total_cents integer NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'placed', 'failed')),
  refusal jsonb,
  tried_at timestamptz NOT NULL,
  UNIQUE (buyer_id, key)
);
CREATE INDEX checkouts_open ON checkouts (tried_at) WHERE status = 'open';
CREATE INDEX checkouts_unplaced_by_buyer ON checkouts (buyer_id, tried_at) WHERE status <> 'placed';

CREATE TABLE orders (
  id uuid PRIMARY KEY REFERENCES checkouts,
  code text NOT NULL UNIQUE,
  listing_id uuid NOT NULL REFERENCES listings,
  game_id uuid NOT NULL REFERENCES games,
  game_revision integer NOT NULL,
  buyer_id uuid NOT NULL REFERENCES users,
  seller_id uuid NOT NULL REFERENCES users CHECK (seller_id <> buyer_id),
  section_label text NOT NULL,
  "row" text,
  seats text[] NOT NULL,
  perks jsonb NOT NULL,
  quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 8),
  price_per_ticket_cents integer NOT NULL,
  seller_amount_cents integer NOT NULL,
  service_fee_cents integer NOT NULL CHECK (service_fee_cents >= 0),
  fee_waived boolean NOT NULL,
  total_cents integer NOT NULL,
  payment_ref text NOT NULL,
  -- Null once the buyer has deleted their account.
  buyer_ticket_email text,
  status text NOT NULL CHECK (status IN (
    'awaiting_seller_confirm', 'awaiting_transfer', 'transfer_sent', 'reported', 'completed', 'cancelled', 'refunded'
  )),
  game_day boolean NOT NULL,
  confirm_by_at timestamptz,
  confirmed_at timestamptz,
  captured_at timestamptz,
  transfer_by_at timestamptz NOT NULL,
  transfer_sent_at timestamptz,
  received_at timestamptz,
  report_by_at timestamptz,
  reported_at timestamptz,
  answer_by_at timestamptz,
  answered_at timestamptz,
  answer_note text,
  answer_photo_id uuid REFERENCES photos ON DELETE SET NULL,
  cancel_reason text CHECK (cancel_reason IN (
    'seller_no_confirm', 'seller_no_transfer', 'not_received', 'game_cancelled', 'buyer_request', 'payment_failed'
  )),
  seller_fault boolean NOT NULL DEFAULT false,
  reminded_at timestamptz,
  -- The next deadline or reminder.
  due_at timestamptz,
  closed_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT seller_gets_asking_price CHECK (seller_amount_cents = price_per_ticket_cents * quantity),
  CONSTRAINT total_is_price_plus_fee CHECK (
    total_cents = seller_amount_cents + CASE WHEN fee_waived THEN 0 ELSE service_fee_cents END
  ),
  CONSTRAINT closed_once_ended CHECK ((closed_at IS NOT NULL) = (status IN ('completed', 'cancelled', 'refunded'))),
  CONSTRAINT captured_before_delivery CHECK (
    captured_at IS NOT NULL OR status IN ('awaiting_seller_confirm', 'awaiting_transfer', 'cancelled')
  )
);
CREATE INDEX orders_by_buyer ON orders (buyer_id);
CREATE INDEX orders_by_seller ON orders (seller_id, created_at);
CREATE INDEX orders_open_by_listing ON orders (listing_id) WHERE closed_at IS NULL;
CREATE INDEX orders_open_by_game ON orders (game_id, game_revision) WHERE closed_at IS NULL;
CREATE INDEX orders_for_staff ON orders (status, game_id) WHERE status IN ('reported', 'completed');
CREATE INDEX orders_due ON orders (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX orders_by_photo ON orders (answer_photo_id) WHERE answer_photo_id IS NOT NULL;

CREATE TRIGGER terms_are_fixed
  BEFORE DELETE OR UPDATE OF buyer_id, seller_id, quantity, price_per_ticket_cents, seller_amount_cents,
    service_fee_cents, fee_waived, total_cents, payment_ref ON orders
  FOR EACH ROW EXECUTE FUNCTION refuse('An order''s parties and amounts never change');

CREATE TRIGGER seat_in_one_order BEFORE UPDATE OF order_id ON seat_claims
  FOR EACH ROW WHEN (OLD.order_id <> NEW.order_id) EXECUTE FUNCTION refuse('That seat is already in an order');

CREATE TABLE order_events (
  order_id uuid NOT NULL REFERENCES orders,
  id bigint GENERATED ALWAYS AS IDENTITY,
  action text NOT NULL,
  status text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (order_id, id)
);
