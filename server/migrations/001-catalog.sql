CREATE TABLE config (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  service_fee_cents integer NOT NULL CHECK (service_fee_cents >= 0)
);
INSERT INTO config (service_fee_cents) VALUES (800);

CREATE TABLE venues (
  id text PRIMARY KEY,
  name text NOT NULL,
  approximate boolean NOT NULL,
  chart_version integer NOT NULL,
  width double precision NOT NULL,
  height double precision NOT NULL,
  chart_svg text NOT NULL,
  sections jsonb NOT NULL
);

CREATE TABLE teams (
  id text PRIMARY KEY,
  position integer NOT NULL,
  name text NOT NULL,
  short_name text NOT NULL,
  sport text NOT NULL CHECK (sport IN ('nba', 'nhl', 'mls', 'ncaaf')),
  color text NOT NULL,
  venue_id text NOT NULL REFERENCES venues,
  ticket_system text NOT NULL,
  transfer_steps jsonb NOT NULL
);

CREATE TABLE games (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id text NOT NULL REFERENCES teams,
  venue_id text NOT NULL REFERENCES venues,
  opponent text NOT NULL,
  starts_at timestamptz NOT NULL,
  time_tba boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'postponed', 'cancelled', 'final')),
  -- Rises when the game is moved, postponed or cancelled. An order with a lower revision has yet to hear of it.
  revision integer NOT NULL DEFAULT 0,
  revised_at timestamptz
);
CREATE INDEX games_by_team ON games (team_id, starts_at);
