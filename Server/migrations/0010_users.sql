CREATE EXTENSION unaccent;

-- The form in which text is searched and sorted: lower case, without accents.
-- A capital sigma lowers to ς at the end of a search text, and to σ inside the name that it matches.
CREATE FUNCTION normalize_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN replace(lower(public.unaccent('public.unaccent', value) COLLATE "und-x-icu"), 'ς', 'σ');

-- A LIKE pattern that matches normalized text containing the words of value in order.
CREATE FUNCTION build_search_pattern(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN '%' || regexp_replace(
    regexp_replace(normalize_text(value), '([\\%_])', '\\\1', 'g'), '\s+', '%', 'g'
  ) || '%';

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL CONSTRAINT users_unique_email UNIQUE,
  email_verified_at timestamptz(3),
  password_hash text NOT NULL,
  display_name text NOT NULL,
  time_zone text NOT NULL,
  share_contact boolean NOT NULL DEFAULT false,
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro', 'business')),
  plan_status text NOT NULL DEFAULT 'active'
    CHECK (plan_status IN ('active', 'cancelled', 'past_due')),
  paid_until timestamptz(3),
  push_token text,
  is_staff boolean NOT NULL DEFAULT false,
  suspended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- The latest code that was emailed to a user for each purpose.
CREATE TABLE email_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('verify_email', 'change_email', 'reset_password')),
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

-- A category without a row has push and email on.
CREATE TABLE notification_preferences (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL CHECK (category IN ('lost', 'lending', 'transfer', 'chat')),
  push boolean NOT NULL,
  email boolean NOT NULL,
  PRIMARY KEY (user_id, category)
);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
