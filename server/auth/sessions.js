import {createHash, randomBytes} from 'node:crypto';
import {SESSION_IDLE_DAYS} from './limits.js';

const TOKEN_BYTE_COUNT = 32;
const EXPIRY_SQL = `now() + interval '${SESSION_IDLE_DAYS} days'`;

export const hashToken = token => createHash('sha256').update(token).digest();

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(client, userId) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await client.query(`INSERT INTO sessions VALUES ($1, $2, ${EXPIRY_SQL})`, [
    hashToken(token),
    userId,
  ]);
  return token;
}

/** Returns `{userId, email, epoch}` or null, and extends the session at most once a day. */
export async function resumeSession(client, tokenHash) {
  const {rows} = await client.query(
    `WITH extended AS (
       UPDATE sessions SET expires_at = ${EXPIRY_SQL}
       WHERE token_hash = $1 AND expires_at > now()
         AND expires_at < ${EXPIRY_SQL} - interval '1 day'
     )
     SELECT users.id AS "userId", users.email, users.epoch
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash],
  );
  return rows[0] ?? null;
}

/** Deletes the session of `tokenHash` or, without it, every session of `userId`. */
export async function deleteSessions(client, userId, tokenHash = null) {
  await client.query(
    'DELETE FROM sessions WHERE user_id = $1 AND token_hash = coalesce($2, token_hash)',
    [userId, tokenHash],
  );
}
