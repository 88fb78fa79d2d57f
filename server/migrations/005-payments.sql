CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL CONSTRAINT one_payout_per_order UNIQUE REFERENCES orders,
  seller_id uuid NOT NULL REFERENCES users,
  amount_cents integer NOT NULL,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'paid', 'failed', 'stopped')),
  -- Set while the payout waits to be handed to the provider.
  send_at timestamptz,
  paid_at timestamptz,
  -- Set when staff refund the completed order. Paid and 'open' means that the seller owes the money back.
  reclaim text CHECK (reclaim IN ('open', 'settled', 'written_off')),
  created_at timestamptz NOT NULL
);
CREATE INDEX payouts_by_seller ON payouts (seller_id, created_at);
CREATE INDEX payouts_to_send ON payouts (send_at) WHERE send_at IS NOT NULL;
CREATE INDEX payouts_for_staff ON payouts (status) WHERE status = 'failed' OR reclaim = 'open';

CREATE FUNCTION check_payout() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (
    SELECT FROM orders
    WHERE id = NEW.order_id AND status = 'completed'
      AND seller_id = NEW.seller_id AND seller_amount_cents = NEW.amount_cents
  ) THEN
    RAISE integrity_constraint_violation USING MESSAGE = 'A payout is the seller amount of a completed order';
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER payout_is_asking_price BEFORE INSERT ON payouts FOR EACH ROW EXECUTE FUNCTION check_payout();
CREATE TRIGGER payout_is_fixed BEFORE DELETE OR UPDATE OF order_id, seller_id, amount_cents ON payouts
  FOR EACH ROW EXECUTE FUNCTION refuse('A payout''s seller and amount never change');

-- What we have asked, or are about to ask, the provider to do. The id is the idempotency key.
CREATE TABLE provider_calls (
  id uuid PRIMARY KEY,
  checkout_id uuid NOT NULL REFERENCES checkouts,
  kind text NOT NULL CHECK (kind IN ('capture', 'release', 'refund', 'payout')),
  amount_cents integer NOT NULL,
  payment_ref text,
  account_id text,
  -- Queued: no answer yet. Pending: the provider has it and will answer later.
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'pending', 'succeeded', 'failed')),
  reason text,
  -- No longer wanted: it is only finished if the provider already has it.
  withdrawn boolean NOT NULL DEFAULT false,
  attempts integer NOT NULL DEFAULT 0,
  -- Null while a job is waiting to try it, so that a backlog is never queued twice, and once it has ended.
  next_try_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX money_moves_once ON provider_calls (checkout_id, kind) WHERE status <> 'failed';
CREATE INDEX provider_calls_failed ON provider_calls (checkout_id) WHERE status = 'failed';
CREATE INDEX provider_calls_due ON provider_calls (next_try_at) WHERE next_try_at IS NOT NULL;

CREATE FUNCTION check_provider_call() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  whole integer;
BEGIN
  IF NEW.kind = 'payout' THEN
    SELECT amount_cents INTO whole FROM payouts WHERE order_id = NEW.checkout_id;
  ELSE
    SELECT total_cents INTO whole FROM checkouts WHERE id = NEW.checkout_id;
  END IF;
  IF NEW.amount_cents IS DISTINCT FROM whole THEN
    RAISE integrity_constraint_violation USING MESSAGE = 'Money moves only in its whole amount';
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER call_is_for_whole_amount BEFORE INSERT OR UPDATE OF checkout_id, kind, amount_cents ON provider_calls
  FOR EACH ROW EXECUTE FUNCTION check_provider_call();

-- How far we have read the provider's feed of later results.
CREATE TABLE provider_feed (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  cursor text
);
INSERT INTO provider_feed DEFAULT VALUES;

-- Debits are positive and credits negative. A posting is the rows of one order and kind in one statement.
CREATE TABLE ledger_entries (
  order_id uuid NOT NULL REFERENCES orders,
  id bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  account text NOT NULL CHECK (account IN ('provider', 'held', 'seller', 'buyer', 'fees', 'recovered', 'written_off')),
  amount_cents integer NOT NULL CHECK (amount_cents <> 0),
  at timestamptz NOT NULL,
  PRIMARY KEY (order_id, id)
);

CREATE FUNCTION check_posting() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM posted GROUP BY order_id, kind HAVING sum(amount_cents) <> 0) THEN
    RAISE integrity_constraint_violation USING MESSAGE = 'A posting must balance';
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER posting_balances AFTER INSERT ON ledger_entries REFERENCING NEW TABLE AS posted
  FOR EACH STATEMENT EXECUTE FUNCTION check_posting();

CREATE FUNCTION check_paid_out() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (
    SELECT sum(amount_cents) FROM ledger_entries
    WHERE order_id = NEW.order_id AND account = 'seller' AND kind IN ('payout', 'payout_returned')
  ) NOT IN (0, coalesce((SELECT amount_cents FROM payouts WHERE order_id = NEW.order_id), 0)) THEN
    RAISE integrity_constraint_violation USING MESSAGE = 'A seller is paid the whole payout, once';
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER paid_out_once AFTER INSERT ON ledger_entries FOR EACH ROW
  WHEN (NEW.account = 'seller' AND NEW.kind IN ('payout', 'payout_returned')) EXECUTE FUNCTION check_paid_out();

CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse('The ledger is append-only');
