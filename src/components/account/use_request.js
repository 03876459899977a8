import {useRef, useState} from 'react';
import {formatCount} from '../../../common/plural';
import {HOUR_MS, MINUTE_MS} from '../../../common/time';
import {NetworkError} from '../../api/ApiClient';

const CODE_MESSAGES = {
  invalid_code: 'Code invalid or expired',
  email_rejected: 'That address cannot receive email. Check it for typos.',
  email_unavailable: 'The email could not be sent. Try again in a moment.',
};

function formatRetryTime(delayMs) {
  if (!delayMs) {
    return 'later';
  }
  return delayMs > HOUR_MS
    ? `in ${formatCount(Math.ceil(delayMs / HOUR_MS), 'hour')}`
    : `in ${formatCount(Math.ceil(delayMs / MINUTE_MS), 'minute')}`;
}

function describeError(error, invalidInputMessage) {
  if (error instanceof NetworkError) {
    return 'You seem to be offline. Check your connection and try again.';
  }
  if (error.status === 429) {
    return `Too many attempts. Try again ${formatRetryTime(error.retryAfterMs)}.`;
  }
  return (
    CODE_MESSAGES[error.code] ??
    (error.status === 400 ? invalidInputMessage : undefined) ??
    'Something went wrong. Try again in a moment.'
  );
}

/**
 * Tracks one request at a time. `runRequest(task)` never rejects: a failure sets `errorMessage`,
 * which is `invalidInputMessage` if the server's schema refused the input.
 */
export function useRequest(invalidInputMessage) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  // Autofill and Enter can both submit before `isBusy` has rendered.
  const isRunningRef = useRef(false);

  async function runRequest(task) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await task();
    } catch (error) {
      setErrorMessage(describeError(error, invalidInputMessage));
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return {isBusy, errorMessage, setErrorMessage, runRequest};
}
