import {randomUUID} from 'node:crypto';
import * as z from 'zod';

/** The notification topic for changes to a user's sessions or entitlement. */
export const getAccessTopic = userId => `access:${userId}`;

/** Returns `{userId, email, epoch}`. */
export async function findOrCreateUser(client, email) {
  await client.query(
    'INSERT INTO users (id, email) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [randomUUID(), email],
  );
  const {rows} = await client.query(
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
