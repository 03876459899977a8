import nodemailer from 'nodemailer';
import {isLoopbackUrl} from '../config.js';

// A client is waiting for the response, and nodemailer's defaults are up to ten minutes.
const SMTP_TIMEOUT_MS = 10_000;

/** Query parameters of `smtpUrl` override these options. */
export const createMailer = smtpUrl =>
  nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: !isLoopbackUrl(smtpUrl),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
