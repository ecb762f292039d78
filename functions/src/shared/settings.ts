import {
  defineInt,
  defineSecret,
  defineString,
  select,
} from 'firebase-functions/params';

export const smtpHost = defineString('SMTP_HOST');
export const smtpPort = defineInt('SMTP_PORT', {default: 465});
export const smtpSecurity = defineString('SMTP_SECURITY', {
  default: 'tls',
  input: select(['tls', 'starttls', 'none']),
});
export const smtpUser = defineString('SMTP_USER');
export const smtpPassword = defineSecret('SMTP_PASSWORD');
export const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender, such as: Rollsheet <no-reply@example.com>',
});
export const invitePageUrl = defineString('INVITE_PAGE_URL', {
  description: 'The HTTPS address of the function "invite"',
});
/** 32 random bytes in base64. */
export const backupKey = defineSecret('BACKUP_KEY');
