import {formatShortDate, getDay} from '../../../common/time';

/** What the user is told for each `purchases.outcome`. */
export const OUTCOME_NOTICES = {
  cancelled: {message: 'Purchase cancelled. You were not charged.'},
  failed: {
    isError: true,
    message: 'The purchase did not go through. Try again.',
  },
  restoreFailed: {
    isError: true,
    message:
      'Purchases could not be restored. Check your connection and try again.',
  },
  notFound: {message: 'No active subscription was found.'},
  invalid: {
    isError: true,
    message: 'The store could not verify this purchase. Try Restore purchases.',
  },
  otherAccount: {
    isError: true,
    message:
      'This subscription belongs to another Minuted account. Sign in with that account’s email to use it.',
  },
};

export const PENDING_NOTICE = {
  title: 'Purchase pending',
  message:
    'Pro starts as soon as the payment is approved. You can keep writing meanwhile.',
};

/** Formats the end of the paid period as `Paid until 7 Jan 2028`; undefined if it has no end. */
export function formatPaidPeriod({account, clock, services}) {
  const createdAt = account.proExpiresAt;
  if (createdAt === null) {
    return undefined;
  }
  const day = getDay({
    createdAt,
    tzOffsetMin: services.locale.getTzOffsetMin(createdAt),
  });
  return `Paid until ${formatShortDate(day, clock.today)}`;
}
