/** Simulates the passing of `durationMs` by moving the stored account times back. */
export async function advanceTime(pool, durationMs) {
  const interval = `interval '${durationMs / 1000} seconds'`;
  await pool.query(`
    UPDATE sign_in_codes SET expires_at = expires_at - ${interval};
    UPDATE sessions SET expires_at = expires_at - ${interval};
    UPDATE rate_limit_counters SET expires_at = expires_at - ${interval};
    UPDATE maintenance_runs SET started_at = started_at - ${interval};
    UPDATE subscriptions SET expires_at = expires_at - ${interval},
      checked_at = checked_at - ${interval}, next_check_at = next_check_at - ${interval}`);
}
