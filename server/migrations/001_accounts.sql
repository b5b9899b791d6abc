-- Instants inside JSON are spelled as the API spells them everywhere else.
CREATE FUNCTION iso_time(moment timestamptz) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT to_char(moment AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

CREATE TABLE organisations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  time_zone text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  address text NOT NULL,
  emergency_name text NOT NULL,
  emergency_phone text NOT NULL,
  regulator text NOT NULL,
  active boolean NOT NULL DEFAULT true
);
CREATE INDEX sites_by_organisation ON sites (org_id);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL DEFAULT '',
  org_id uuid REFERENCES organisations,
  role text CHECK (role IN ('worker', 'supervisor', 'manager', 'admin')),
  active boolean NOT NULL DEFAULT true,
  site_ids uuid[] NOT NULL DEFAULT '{}', -- a supervisor's "My sites"; empty means all
  password_hash text,
  CHECK ((org_id IS NULL) = (role IS NULL))
);
CREATE INDEX users_by_organisation ON users (org_id, role);

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  email text NOT NULL,
  name text NOT NULL,
  role text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (email, org_id)
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  refresh_hash text PRIMARY KEY,
  access_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  access_expires_at timestamptz NOT NULL,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
