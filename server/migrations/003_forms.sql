CREATE TABLE templates (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'retired')),
  version integer NOT NULL DEFAULT 0, -- the latest published one
  draft jsonb -- edits that are not published yet
);
CREATE INDEX templates_by_organisation ON templates (org_id);

-- Never changed once written.
CREATE TABLE template_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  template_id uuid NOT NULL REFERENCES templates,
  version integer NOT NULL,
  content jsonb NOT NULL,
  UNIQUE (template_id, version)
);

-- Backups of work in progress. They are kept apart from forms, so no shared read can show one.
CREATE TABLE form_drafts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users,
  updated_at timestamptz NOT NULL,
  content jsonb -- null once deleted, so that a late copy cannot bring it back
);

-- Every form that has been submitted, as it was last submitted.
CREATE TABLE forms (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  site_id uuid NOT NULL REFERENCES sites,
  author_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  status text NOT NULL CHECK (status IN ('submitted', 'returned', 'signed_off')),
  revision integer NOT NULL,
  confidential boolean NOT NULL,
  template_id uuid NOT NULL,
  template_version integer NOT NULL,
  template_name text NOT NULL,

  counted_at timestamptz NOT NULL, -- the time that figures and lists file it under
  received_at timestamptz NOT NULL, -- the server's time of the first submission
  last_received_at timestamptz NOT NULL, -- and of the latest
  created_at timestamptz NOT NULL, -- these four are the phone's times
  updated_at timestamptz NOT NULL,
  submitted_at timestamptz NOT NULL,
  occurred_at timestamptz,

  score double precision,
  passed boolean,
  critical_fail boolean NOT NULL,
  failed_question_ids uuid[] NOT NULL,

  severity text,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  location_text text NOT NULL,
  notes text NOT NULL,
  people jsonb NOT NULL,
  photos jsonb NOT NULL,
  answers json NOT NULL, -- only ever read whole, so it need not be parsed into jsonb

  regulator text NOT NULL,
  closed_at timestamptz,
  urgent_since timestamptz, -- set while an alert waits to be acknowledged

  -- What core's assessCase last made of the form and its follow-ups, kept for lists.
  current_severity text,
  case_open boolean NOT NULL DEFAULT false,
  duty_due_at timestamptz,
  urgent_reasons text[] NOT NULL DEFAULT '{}',

  FOREIGN KEY (template_id, template_version) REFERENCES template_versions (template_id, version)
);
-- Answers are mostly random ids, which take long to compress and shrink little.
ALTER TABLE forms ALTER answers SET STORAGE EXTERNAL;

CREATE INDEX forms_by_time ON forms (org_id, counted_at, id)
  INCLUDE (site_id, kind, passed, confidential);
CREATE INDEX forms_by_site ON forms (site_id, counted_at, id);
CREATE INDEX forms_by_arrival ON forms (org_id, last_received_at);
CREATE INDEX forms_failed ON forms (org_id, counted_at, id) WHERE NOT passed;
CREATE INDEX forms_in_queue ON forms (org_id, last_received_at, id) WHERE status = 'submitted';
CREATE INDEX forms_returned ON forms (org_id, counted_at, id) WHERE status = 'returned';
CREATE INDEX forms_urgent ON forms (org_id, urgent_since) WHERE urgent_since IS NOT NULL;
CREATE INDEX forms_open_cases ON forms (org_id, counted_at, id) WHERE case_open;
CREATE INDEX forms_with_deadline ON forms (org_id, duty_due_at) WHERE duty_due_at IS NOT NULL;

-- What a form said before it was returned and submitted again.
CREATE TABLE past_submissions (
  form_id uuid NOT NULL REFERENCES forms,
  revision integer NOT NULL,
  content jsonb NOT NULL,
  PRIMARY KEY (form_id, revision)
);

CREATE TABLE form_events (
  form_id uuid NOT NULL REFERENCES forms,
  id uuid NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL
    CHECK (type IN ('submitted', 'returned', 'signed_off', 'acknowledged', 'closed', 'reopened')),
  revision integer NOT NULL,
  comment text NOT NULL,
  detail jsonb NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (form_id, id)
);

CREATE TABLE follow_ups (
  form_id uuid NOT NULL REFERENCES forms,
  id uuid NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  entry jsonb NOT NULL, -- as it was sent, with the phone's time
  at timestamptz NOT NULL, -- the phone's time, or its arrival where that is earlier
  received_at timestamptz NOT NULL,
  PRIMARY KEY (form_id, id)
);
