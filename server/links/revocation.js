/** Revokes every share link of the notes `noteIds`; their snapshots are deleted with them. */
export async function revokeNoteLinks(client, userId, noteIds) {
  await client.query(
    'DELETE FROM share_links WHERE user_id = $1 AND note_id = ANY($2::uuid[])',
    [userId, noteIds],
  );
}
