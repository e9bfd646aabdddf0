import { SECOND_MS } from '@planner/core/time/durations';
import { createTransport } from 'nodemailer';
import type { NotificationSender } from '../notification-sender.ts';

const IMPLICIT_TLS_PORT = 465;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
const TIMEOUT_MS = 30 * SECOND_MS;

interface SmtpOptions {
  from: string;
  host: string;
  port: number;
  user?: string;
  password?: string;
}

export function createMailSender({
  from,
  host,
  port,
  user,
  password,
}: SmtpOptions): NotificationSender['sendMail'] {
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !LOOPBACK_HOSTS.includes(host),
    auth: user === undefined ? undefined : { user, pass: password },
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    await transport.sendMail({
      from: { name: 'Daily Planner Notes', address: from },
      to,
      subject,
      text,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  };
}
