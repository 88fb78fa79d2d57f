-- The latest code for each thing that a code can prove. The attempts and the lock outlive a resend.
CREATE TABLE codes (
  subject text PRIMARY KEY,
  -- Both null for the password reset of an email that has no account, or no phone to text.
  user_id uuid REFERENCES users,
  phone_e164 text,
  code_hash text,
  expires_at timestamptz,
  resend_at timestamptz NOT NULL,
  wrong_attempts integer NOT NULL DEFAULT 0,
  locked_until timestamptz
);
CREATE INDEX codes_by_user ON codes (user_id);
