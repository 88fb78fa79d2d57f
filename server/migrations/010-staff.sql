CREATE TABLE staff_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Null when it was done by a command on the server.
  staff_id uuid REFERENCES users,
  action text NOT NULL,
  subject_id text,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX staff_actions_by_subject ON staff_actions (subject_id, id);

CREATE TRIGGER staff_log_is_append_only BEFORE UPDATE OR DELETE ON staff_actions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse('The staff log is append-only');

CREATE INDEX season_verifications_pending ON season_verifications (created_at) WHERE status = 'pending';
