/** @jsxImportSource preact */
import { CODE_LIFETIME_MS, INVITATION_LIFETIME_DAYS, MINUTE_MS, type Language } from '@chairday/domain';
import { logger } from 'firebase-functions/logger';
import { renderToString } from 'preact-render-to-string';
import { sendEmail } from '../platform/mailer';
import type { Settings } from '../platform/settings';

const CODE_LIFETIME_MIN = CODE_LIFETIME_MS / MINUTE_MS;

interface EmailContent {
  subject: string;
  introduction: string;
  /** Shown large: the code, or the shop's name. */
  highlight: string;
  note: string;
}

export const SIGN_IN_EMAILS: Record<Language, (code: string) => EmailContent> = {
  en: (code) => ({
    subject: 'Your Chairday sign-in code',
    introduction: 'Enter this code in Chairday:',
    highlight: code,
    note: `It works once, for ${CODE_LIFETIME_MIN} minutes. If you did not ask for it, you can ignore this e-mail.`,
  }),
  fr: (code) => ({
    subject: 'Votre code de connexion Chairday',
    introduction: 'Saisissez ce code dans Chairday :',
    highlight: code,
    note: `Il sert une seule fois, pendant ${CODE_LIFETIME_MIN} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
  }),
  ar: (code) => ({
    subject: 'رمز الدخول إلى Chairday',
    introduction: 'أدخل هذا الرمز في Chairday:',
    highlight: code,
    note: `يصلح مرة واحدة لمدة ${CODE_LIFETIME_MIN} دقائق. إن لم تطلبه فتجاهل هذه الرسالة.`,
  }),
};

export const INVITATION_EMAILS: Record<Language, (shopName: string, ownerEmail: string) => EmailContent> = {
  en: (shopName, ownerEmail) => ({
    subject: 'You are invited to manage a shop on Chairday',
    introduction: `${ownerEmail} invites you to be a manager of:`,
    highlight: shopName,
    note: `Open the Chairday app and sign in with this e-mail address to accept. The invitation lasts ${INVITATION_LIFETIME_DAYS} days.`,
  }),
  fr: (shopName, ownerEmail) => ({
    subject: 'Invitation à gérer un salon sur Chairday',
    introduction: `${ownerEmail} vous invite à gérer le salon :`,
    highlight: shopName,
    note: `Ouvrez l’application Chairday et connectez-vous avec cette adresse pour accepter. L’invitation est valable ${INVITATION_LIFETIME_DAYS} jours.`,
  }),
  ar: (shopName, ownerEmail) => ({
    subject: 'دعوة لإدارة صالون على Chairday',
    introduction: `يدعوك ${ownerEmail} لتكون مديرًا في:`,
    highlight: shopName,
    note: `افتح تطبيق Chairday وسجّل الدخول بهذا البريد لقبول الدعوة. الدعوة صالحة ${INVITATION_LIFETIME_DAYS} يومًا.`,
  }),
};

function renderHtml(language: Language, { introduction, highlight, note }: EmailContent): string {
  return renderToString(
    <div
      lang={language}
      dir={language === 'ar' ? 'rtl' : 'ltr'}
      style="max-width:440px;margin:0 auto;padding:32px;border-radius:20px;background:#F7F6F2;color:#0B0E14;font:16px/24px sans-serif"
    >
      <p style="margin:0 0 24px;color:#0A5C51;font-size:20px;font-weight:700">Chairday</p>
      <p style="margin:0">{introduction}</p>
      <p style="margin:16px 0;font-size:32px;line-height:40px;font-weight:700">{highlight}</p>
      <p style="margin:0;color:#59636F;font-size:14px">{note}</p>
    </div>,
  );
}

/** Resolves to false when the mail server did not accept the message. */
export async function sendAccountEmail(
  settings: Settings,
  to: string,
  language: Language,
  content: EmailContent,
): Promise<boolean> {
  const text = [content.introduction, content.highlight, content.note].join('\n\n');
  try {
    await sendEmail(settings, { to, subject: content.subject, text, html: renderHtml(language, content) });
    return true;
  } catch (error) {
    logger.error('An account e-mail was not sent', { cause: error instanceof Error ? error.message : 'unknown' });
    return false;
  }
}
