import {HttpError} from '../http/HttpError.js';

export const createInvalidReceiptError = cause =>
  new HttpError(
    400,
    'invalid_receipt',
    'body.receipt: Not a subscription to this app in this store',
    {cause},
  );

export const createStoreUnavailableError = cause =>
  new HttpError(
    503,
    'store_unavailable',
    'The store is unreachable or not configured',
    {cause},
  );

export const createInvalidNotificationError = cause =>
  new HttpError(
    401,
    'invalid_notification',
    'The notification is not authenticated by the store',
    {cause},
  );
