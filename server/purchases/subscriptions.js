const COLUMNS = `store, purchase_id AS "purchaseId", user_id AS "userId",
  product_id AS "productId", is_sandbox AS "isSandbox", will_renew AS "willRenew",
  replaced_purchase_id AS "replacedPurchaseId", expires_at AS "expiresAt",
  checked_at AS "checkedAt", next_check_at AS "nextCheckAt"`;

async function querySubscriptions(client, sql, params) {
  const {rows} = await client.query(sql, params);
  return rows.map(row => ({
    ...row,
    expiresAt: row.expiresAt.getTime(),
    checkedAt: row.checkedAt.getTime(),
    nextCheckAt: row.nextCheckAt.getTime(),
  }));
}

/** Returns the subscriptions of `userId`, without those that another purchase supersedes. */
export function readSubscriptions(client, userId) {
  return querySubscriptions(
    client,
    `SELECT ${COLUMNS} FROM subscriptions
     WHERE user_id = $1 AND NOT EXISTS (
       SELECT FROM subscriptions AS successor
       WHERE successor.store = subscriptions.store
         AND successor.replaced_purchase_id = subscriptions.purchase_id)`,
    [userId],
  );
}

export async function findOwnerId(client, store, purchaseId) {
  const {rows} = await client.query(
    'SELECT user_id FROM subscriptions WHERE store = $1 AND purchase_id = $2',
    [store, purchaseId],
  );
  return rows[0]?.user_id;
}

/** Returns up to `limit` subscriptions that were active at their last check and due by `dueAt`. */
export function readDueSubscriptions(client, dueAt, limit) {
  return querySubscriptions(
    client,
    `SELECT ${COLUMNS} FROM subscriptions
     WHERE checked_at < expires_at AND next_check_at <= $1
     ORDER BY next_check_at LIMIT $2`,
    [new Date(dueAt), limit],
  );
}

/** Postpones a due check to `retryAt`. Returns false if another caller did so first. */
export async function claimCheck(client, {store, purchaseId}, retryAt) {
  const {rowCount} = await client.query(
    `UPDATE subscriptions SET next_check_at = $3
     WHERE store = $1 AND purchase_id = $2 AND next_check_at <= $4`,
    [store, purchaseId, new Date(retryAt), new Date()],
  );
  return rowCount > 0;
}

/**
 * Inserts or updates `subscription`, unless the stored one is newer or, without
 * `allowOwnerChange`, belongs to another user.
 */
export async function saveSubscription(
  client,
  subscription,
  {allowOwnerChange},
) {
  await client.query(
    `INSERT INTO subscriptions AS stored (store, purchase_id, user_id, product_id, is_sandbox,
       replaced_purchase_id, expires_at, will_renew, checked_at, next_check_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (store, purchase_id) DO UPDATE
     SET user_id = $3, product_id = $4,
       replaced_purchase_id = coalesce($6, stored.replaced_purchase_id),
       expires_at = $7, will_renew = $8, checked_at = $9, next_check_at = $10
     WHERE (stored.user_id = $3 OR $11) AND stored.is_sandbox = $5 AND stored.checked_at <= $9`,
    [
      subscription.store,
      subscription.purchaseId,
      subscription.userId,
      subscription.productId,
      subscription.isSandbox,
      subscription.replacedPurchaseId,
      new Date(subscription.expiresAt),
      subscription.willRenew,
      new Date(subscription.checkedAt),
      new Date(subscription.nextCheckAt),
      allowOwnerChange,
    ],
  );
}
