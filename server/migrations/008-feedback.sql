CREATE TABLE feedback (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a guest, and once the author has deleted their account.
  user_id uuid REFERENCES users,
  screen text NOT NULL,
  text text NOT NULL,
  listing_id uuid CONSTRAINT feedback_names_a_listing REFERENCES listings,
  created_at timestamptz NOT NULL
);
CREATE INDEX feedback_by_time ON feedback (created_at, id);
CREATE INDEX feedback_by_user ON feedback (user_id);
