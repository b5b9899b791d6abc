-- The outbox items that have been accepted, so that a resend changes nothing.
CREATE TABLE outbox_receipts (
  item_id uuid NOT NULL,
  entity_id uuid NOT NULL,
  PRIMARY KEY (item_id, entity_id)
);

CREATE TABLE change_counters (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  value bigint NOT NULL DEFAULT 0,
  epoch uuid NOT NULL DEFAULT gen_random_uuid() -- renewed after a restore, to void every cursor
);

-- One row for each record and audience, moved to the end of the feed by every write.
CREATE TABLE changes (
  org_id uuid NOT NULL,
  audience text NOT NULL, -- 'everyone', or a user's id
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  number bigint NOT NULL,
  PRIMARY KEY (entity_id, entity, audience)
);
CREATE INDEX changes_in_order ON changes (org_id, audience, number);

-- Called as the last step of a write. The counter's row stays locked until the commit, so changes
-- become visible in the order of their numbers and a reader's cursor skips none. The audience
-- 'reviewers' gets no rows: their phones only need to hear that the counter has moved.
CREATE FUNCTION record_changes(organisation uuid, announced json) RETURNS bigint
LANGUAGE plpgsql AS $$
DECLARE
  added integer := json_array_length(announced);
  latest bigint;
BEGIN
  IF added = 0 THEN
    RETURN (SELECT value FROM change_counters WHERE org_id = organisation);
  END IF;

  PERFORM pg_notify('changes', organisation || ' ' || (change ->> 'audience'))
  FROM json_array_elements(announced) AS change;

  UPDATE change_counters SET value = value + added
  WHERE org_id = organisation
  RETURNING value INTO latest;

  INSERT INTO changes (org_id, audience, entity, entity_id, number)
  SELECT organisation, change ->> 'audience', change ->> 'entity',
         (change ->> 'entityId')::uuid, latest - added + place
  FROM json_array_elements(announced) WITH ORDINALITY AS listed (change, place)
  WHERE change ->> 'audience' <> 'reviewers'
  ON CONFLICT (entity_id, entity, audience) DO UPDATE SET number = excluded.number;

  RETURN latest;
END
$$;

CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  body text NOT NULL,
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  urgent boolean NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

-- A file's id is chosen by its uploader and means nothing without them, so nobody can claim or
-- replace another person's file by naming its id.
CREATE TABLE media (
  id uuid NOT NULL,
  uploader_id uuid NOT NULL REFERENCES users,
  key uuid UNIQUE, -- null when the phone lost the file before it was sent
  content_type text,
  PRIMARY KEY (id, uploader_id)
);

-- The records that show a file. Whoever may see one of them may see the file.
CREATE TABLE media_uses (
  media_id uuid NOT NULL,
  uploader_id uuid NOT NULL,
  entity text NOT NULL CHECK (entity IN ('draft', 'form', 'action', 'document')),
  entity_id uuid NOT NULL,
  PRIMARY KEY (media_id, uploader_id, entity, entity_id)
);

-- Work that follows a commit: e-mail, and second alerts.
CREATE TABLE jobs (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  task text NOT NULL,
  payload jsonb NOT NULL,
  run_at timestamptz NOT NULL,
  attempts integer NOT NULL DEFAULT 0,
  last_error text
);
CREATE INDEX jobs_by_time ON jobs (run_at);
