import * as z from 'zod';
import {computeHmac} from '../hashes.js';

/** The notification topic for changes to a user's sessions or entitlement. */
export const getAccessTopic = userId => `access:${userId}`;

/**
 * Derives a version 8 UUID from `email`. Devices keep one database per user id, so an account
 * that a restored backup lacks must get its former id when it signs in again.
 */
function deriveUserId(authSecret, email) {
  return computeHmac(authSecret, 'user_id', email)
    .toString('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Returns `{userId, email, epoch}`. */
export async function findOrCreateUser({pool, config}, email) {
  await pool.query(
    'INSERT INTO users (id, email) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [deriveUserId(config.authSecret, email), email],
  );
  const {rows} = await pool.query(
    'SELECT id AS "userId", email, epoch FROM users WHERE email = $1',
    [email],
  );
  return rows[0];
}

/** Returns `candidateId`, which may be any value, if it is the id of a user. */
export async function findUserId(client, candidateId) {
  const {rows} = await client.query('SELECT id FROM users WHERE id = $1', [
    z.uuid().safeParse(candidateId).data,
  ]);
  return rows[0]?.id;
}

/** Deletes the user and, through cascading foreign keys, everything that the user owns. */
export async function deleteUser(client, userId) {
  await client.query('DELETE FROM users WHERE id = $1', [userId]);
}

/** Makes every device upload its records again. Returns the number of users. */
export async function renewEpochs(client) {
  const {rowCount} = await client.query(
    'UPDATE users SET epoch = gen_random_uuid()',
  );
  return rowCount;
}
