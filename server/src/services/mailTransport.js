import nodemailer from 'nodemailer';
import {config} from '../config/index.js';

export const mailTransport = nodemailer.createTransport({
  url: config.smtpUrl,
  requireTLS: config.isSmtpTlsRequired,
  connectionTimeout: 15_000,
  greetingTimeout: 15_000,
  socketTimeout: 60_000,
  disableFileAccess: true,
  disableUrlAccess: true,
});
