CREATE TABLE actions (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  site_id uuid NOT NULL REFERENCES sites,
  form_id uuid, -- no foreign key: an action can arrive before its form, and outlives a draft
  question_id uuid,
  type text NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  priority text NOT NULL,
  assignee_id uuid NOT NULL REFERENCES users,
  assigner_id uuid NOT NULL REFERENCES users,
  due_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'in_progress', 'done', 'verified')),
  confidential boolean NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX actions_by_due_date ON actions (org_id, due_date, id);
CREATE INDEX actions_by_status ON actions (org_id, status, due_date, id);
CREATE INDEX actions_outstanding ON actions (org_id, due_date, id)
  WHERE status IN ('open', 'in_progress');
CREATE INDEX actions_by_form ON actions (form_id);

CREATE TABLE action_events (
  action_id uuid NOT NULL REFERENCES actions,
  id uuid NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  -- 'overtaken' is a move made offline that no longer fitted when it arrived.
  type text NOT NULL CHECK (type IN ('raised', 'moved', 'overtaken', 'reassigned')),
  from_status text,
  to_status text NOT NULL,
  assignee_id uuid NOT NULL REFERENCES users, -- these two as they stood after the event
  due_date date NOT NULL,
  comment text NOT NULL,
  photos jsonb NOT NULL,
  refused_photo_ids uuid[] NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (action_id, id)
);

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  title text NOT NULL,
  category text NOT NULL,
  version text NOT NULL,
  file_key uuid NOT NULL REFERENCES media (key),
  review_date date NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'retired')),
  regulation_refs text[] NOT NULL
);
