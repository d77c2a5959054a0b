import { createTransport } from 'nodemailer';
import type { SendMail } from '../common/services';

const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|\[::1\])$/;

export interface MailSettings {
  url: string;
  from: string;
}

/** Throws an error that says what to change. It never quotes the URL, which holds a password. */
export function readMailSettings({ SMTP_URL: url, MAIL_FROM: from }: NodeJS.ProcessEnv): MailSettings | undefined {
  if (!url) return undefined;
  if (!/^smtps?:\/\/[^/]/.test(url) || !URL.canParse(url)) {
    throw new Error('SMTP_URL must look like smtp://user:password@host:587, with signs in the password %-encoded.');
  }
  if (!from?.includes('@')) throw new Error('With SMTP_URL, set MAIL_FROM to the address that mail is sent from.');
  return { url, from };
}

/** A code opens an account, so it leaves this machine only under TLS. A relay on it seldom has a good certificate. */
export function transportOptions(url: string) {
  const isLocal = LOOPBACK.test(new URL(url).hostname);
  return { url, requireTLS: !isLocal, ignoreTLS: isLocal };
}

export function smtpSender({ url, from }: MailSettings): SendMail {
  const transport = createTransport(transportOptions(url));
  return (mail) => transport.sendMail({ ...mail, from });
}
