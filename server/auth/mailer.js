import nodemailer from 'nodemailer';
import {isLoopbackUrl} from '../config.js';

// A client is waiting for the response, and nodemailer's defaults are up to ten minutes.
const SMTP_TIMEOUT_MS = 10_000;

function isTlsRequired(smtpUrl) {
  const parameter = new URL(smtpUrl).searchParams.get('requireTLS');
  return parameter ? parameter !== 'false' : !isLoopbackUrl(smtpUrl);
}

export const createMailer = smtpUrl =>
  nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: isTlsRequired(smtpUrl),
    // A local relay usually offers STARTTLS with a self-signed certificate.
    ...(isLoopbackUrl(smtpUrl) && {tls: {rejectUnauthorized: false}}),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
