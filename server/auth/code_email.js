import {CODE_LIFETIME_MINUTES} from './limits.js';

export function renderCodeEmail({code}) {
  return {
    subject: `${code} is your Minuted code`,
    text: `Your Minuted code is ${code}. It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
  };
}
