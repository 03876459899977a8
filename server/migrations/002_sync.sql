-- Up Migration

ALTER TABLE users
  -- The highest server_updated_at assigned so far, and the highest one purged.
  ADD last_server_updated_at bigint NOT NULL DEFAULT 0,
  ADD purge_cursor bigint NOT NULL DEFAULT 0,
  ADD record_byte_count bigint NOT NULL DEFAULT 0,
  ADD image_byte_count bigint NOT NULL DEFAULT 0;

-- Times are UTC milliseconds. Only server_updated_at comes from the server's clock.
CREATE TABLE notes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  created_at bigint NOT NULL,
  updated_at bigint NOT NULL,
  server_updated_at bigint NOT NULL,
  rev bigint NOT NULL,
  deleted_at bigint,
  deletion_batch_id uuid,
  deletion_reason text,
  version_id text NOT NULL,
  base_version_id text,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE entries (
  LIKE notes,
  note_id uuid NOT NULL,
  conflict_source_id uuid,
  tz_offset_min integer NOT NULL,
  sort_key text NOT NULL,
  text text NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, note_id) REFERENCES notes ON DELETE CASCADE
);
CREATE INDEX ON entries (note_id, user_id);

CREATE TABLE images (
  LIKE notes,
  entry_id uuid NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  bytes integer NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, entry_id) REFERENCES entries ON DELETE CASCADE
);
CREATE INDEX ON images (entry_id, user_id);

-- The predicate is always true. It keeps the planner from using these indexes for lookups by id,
-- which would scan all rows of a user that the statistics do not know yet.
CREATE INDEX ON notes (user_id, server_updated_at) WHERE server_updated_at > 0;
CREATE INDEX ON entries (user_id, server_updated_at) WHERE server_updated_at > 0;
CREATE INDEX ON images (user_id, server_updated_at) WHERE server_updated_at > 0;

CREATE INDEX ON notes (server_updated_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON entries (server_updated_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON images (server_updated_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE image_files (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, id) REFERENCES images ON DELETE CASCADE
);
-- JPEG data does not compress.
ALTER TABLE image_files ALTER data SET STORAGE EXTERNAL;

CREATE FUNCTION count_image_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users
  SET image_byte_count = image_byte_count
    + coalesce(octet_length(NEW.data), 0) - coalesce(octet_length(OLD.data), 0)
  WHERE id = coalesce(NEW.user_id, OLD.user_id);
  RETURN NULL;
END $$;

CREATE TRIGGER count_image_bytes AFTER INSERT OR DELETE ON image_files
  FOR EACH ROW EXECUTE FUNCTION count_image_bytes();
