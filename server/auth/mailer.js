import nodemailer from 'nodemailer';

// A client is waiting for the response, and nodemailer's defaults are up to ten minutes.
const SMTP_TIMEOUT_MS = 10_000;

export const createMailer = smtpUrl =>
  nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
