CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  password_hash text,
  display_name text NOT NULL,
  role text NOT NULL DEFAULT 'fan' CHECK (role IN ('fan', 'staff')),
  phone_e164 text UNIQUE,
  phone_verified_at timestamptz,
  payout_account_id text UNIQUE,
  payout_status text NOT NULL DEFAULT 'none' CHECK (payout_status IN ('none', 'pending', 'active')),
  bank_label text,
  -- The provider's count of changes to the bank, so that an old answer never replaces a newer one.
  bank_revision integer NOT NULL DEFAULT 0,
  fee_credit_count integer NOT NULL DEFAULT 0 CHECK (fee_credit_count >= 0),
  fulfilled_sales_count integer NOT NULL DEFAULT 0 CHECK (fulfilled_sales_count >= 0),
  alerts jsonb NOT NULL DEFAULT '{"sales": true, "transfers": true, "priceDrops": true, "reminders": true}',
  suspended_at timestamptz,
  deleted_at timestamptz,
  -- Only for an account deleted while suspended, so that its number can't start afresh.
  suspended_phone_hash text,
  last_active_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX users_by_suspended_phone ON users (suspended_phone_hash) WHERE suspended_phone_hash IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  device text NOT NULL,
  push_token text UNIQUE,
  last_used_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  jpeg bytea NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX photos_by_user ON photos (user_id);

CREATE TABLE season_verifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  team_id text NOT NULL REFERENCES teams,
  section_label text NOT NULL,
  "row" text NOT NULL,
  photo_id uuid NOT NULL REFERENCES photos,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  reason text,
  created_at timestamptz NOT NULL
);
CREATE INDEX season_verifications_by_user ON season_verifications (user_id);
CREATE INDEX season_verifications_by_photo ON season_verifications (photo_id);
CREATE UNIQUE INDEX seats_verified_once ON season_verifications (user_id, team_id, section_label, "row")
  WHERE status <> 'rejected';
