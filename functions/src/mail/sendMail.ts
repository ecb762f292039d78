import * as logger from 'firebase-functions/logger';
import {createTransport} from 'nodemailer';
import pick from 'lodash/pick';
import {ServerError} from '../../../domain/serverApi';
import {
  mailFrom,
  smtpHost,
  smtpPassword,
  smtpPort,
  smtpSecurity,
  smtpUser,
} from '../shared/settings';

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

/** Below the app's 15 s timeout, so that the app can name the cause. */
const SMTP_TIMEOUT_MS = 10_000;

export const sendMail = async (
  recipientAddress: string,
  content: MailContent,
): Promise<void> => {
  const user = smtpUser.value();
  const transport = createTransport({
    host: smtpHost.value(),
    port: smtpPort.value(),
    secure: smtpSecurity.value() === 'tls',
    requireTLS: smtpSecurity.value() !== 'none',
    ignoreTLS: smtpSecurity.value() === 'none',
    auth: user === '' ? undefined : {user, pass: smtpPassword.value()},
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({
      from: mailFrom.value(),
      to: {name: '', address: recipientAddress},
      ...content,
    });
  } catch (error) {
    // The error's message can quote the recipient, so only its codes are logged.
    logger.error(
      'SMTP delivery failed',
      pick(error, ['code', 'command', 'responseCode']),
    );
    throw new ServerError(
      'mailFailed',
      'The SMTP server did not accept the mail',
    );
  }
};
