import nodemailer from 'nodemailer';
import {config} from '../config/index.js';

const CONNECTION_ERROR_CODES = ['ECONNECTION', 'EDNS', 'ESOCKET', 'ETIMEDOUT', 'ETLS'];

export const mailTransport = nodemailer.createTransport({
  url: config.smtpUrl,
  requireTLS: config.isSmtpTlsRequired,
  // A local server often offers STARTTLS with a self-signed certificate.
  tls: {rejectUnauthorized: config.isSmtpTlsRequired},
  connectionTimeout: 15_000,
  greetingTimeout: 15_000,
  socketTimeout: 60_000,
  disableFileAccess: true,
  disableUrlAccess: true,
});

/**
 * Describes a failed attempt for the log. Only the message of a connection error tells a rejected
 * certificate from a server that is down. Any other message can quote the recipient.
 */
export function describeSmtpError({code, responseCode, message}) {
  const isConnectionError = CONNECTION_ERROR_CODES.includes(code) && !responseCode;
  return isConnectionError ? `${code}: ${message}` : String(responseCode ?? code);
}
