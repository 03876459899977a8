-- Up Migration

-- Revoking a link deletes its row, and with it the snapshot and the photos.
CREATE TABLE share_links (
  id text PRIMARY KEY,
  user_id uuid NOT NULL,
  note_id uuid NOT NULL,
  title text NOT NULL,
  snapshot json NOT NULL,
  -- Size of the snapshot and of its photos, for the account's quota.
  byte_count bigint NOT NULL,
  created_at bigint NOT NULL,
  FOREIGN KEY (user_id, note_id) REFERENCES notes ON DELETE CASCADE
);
CREATE INDEX ON share_links (user_id, note_id);

-- Copies, so that a link keeps its photos when they are removed from the note.
CREATE TABLE share_link_images (
  link_id text NOT NULL REFERENCES share_links ON DELETE CASCADE,
  image_id uuid NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (link_id, image_id)
);
ALTER TABLE share_link_images ALTER data SET STORAGE EXTERNAL;

CREATE FUNCTION revoke_note_links() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM share_links WHERE user_id = NEW.user_id AND note_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER revoke_note_links AFTER UPDATE OF deleted_at ON notes
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION revoke_note_links();
