import {mapValues} from 'es-toolkit';
import {PRODUCT_IDS} from '../common/products.js';
import {SIGN_IN_LIMITS} from '../server/auth/limits.js';

export const TEST_LOGINS = [
  {email: 'pro@example.com', description: 'Pro, like any pro…@example.com'},
  {email: 'free@example.com', description: 'Free, like any other address'},
  {email: 'limited@example.com', description: 'Free, with sign-in rate limits'},
];

/** Exempts every IP address, and every email address but `limited…`. */
export const DEV_SIGN_IN_LIMITS = mapValues(SIGN_IN_LIMITS, limit => ({
  ...limit,
  allowList: (request, key) => !key.startsWith('limited'),
}));

/** Gives each new `pro…@example.com` account a fake purchase whose id is the address. */
export async function installTestLogins(pool) {
  await pool.query(`
    CREATE OR REPLACE FUNCTION grant_test_subscription() RETURNS trigger AS $$
    BEGIN
      INSERT INTO subscriptions
        (store, purchase_id, user_id, product_id, expires_at, checked_at, next_check_at)
      VALUES ('fake', NEW.email, NEW.id, '${PRODUCT_IDS[0]}',
        now() + interval '1 year', to_timestamp(0), now() + interval '1 year')
      ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$ LANGUAGE plpgsql;

    CREATE OR REPLACE TRIGGER grant_test_subscription AFTER INSERT ON users
    FOR EACH ROW WHEN (NEW.email LIKE 'pro%@example.com')
    EXECUTE FUNCTION grant_test_subscription()`);
}
