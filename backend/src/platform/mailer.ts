import { getRequiredSetting, isLoopbackUrl, type Settings } from './settings';

const SMTP_TIMEOUT_MS = 10_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

/** Requires TLS, except on loopback. */
export async function sendEmail(settings: Settings, email: Email): Promise<void> {
  const smtpUrl = getRequiredSetting(settings, 'SMTP_URL');
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    host: hostname,
    port: port === '' ? undefined : Number(port),
    secure: protocol === 'smtps:',
    auth: username === '' ? undefined : { user: decodeURIComponent(username), pass: decodeURIComponent(password) },
    requireTLS: !isLoopbackUrl(smtpUrl),
    ignoreTLS: isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ ...email, from: getRequiredSetting(settings, 'MAIL_FROM') });
}
