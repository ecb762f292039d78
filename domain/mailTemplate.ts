import {object, string} from 'yup';
import {MAX_LENGTH} from './limits';
import type {DistroTemplate} from './rows';
import {formatShootDate} from './shootDate';
import {collapseWhitespace, createRequiredLineSchema} from './textSchemas';

export type MailTemplate = Pick<DistroTemplate, 'subject' | 'message'>;

export const MAIL_TOKENS = ['project', 'day', 'date'] as const;
export type MailToken = (typeof MAIL_TOKENS)[number];

export const DEFAULT_MAIL_TEMPLATE: MailTemplate = {
  subject: '{project} camera report, Day {day}, {date}',
  message:
    'Hello,\n\nAttached is the camera report for {project}, Day {day} ({date}).\n\nCamera department',
};

/** The value of `{date}`; the month is a word, so no region misreads it. */
export const formatMailDate = (date: string): string =>
  formatShootDate(date, 'd MMM yyyy');

const TOKEN_PATTERN = /\{ *(\w+) *\}/g;

const findToken = (name: string): MailToken | undefined =>
  MAIL_TOKENS.find(token => token === name.toLowerCase());

/**
 * Substitutes the tokens in one pass, so a value is never read as a token or a
 * replacement pattern. The subject is reduced to one line.
 */
export const fillMailTemplate = (
  {subject, message}: MailTemplate,
  values: Record<MailToken, string>,
): MailTemplate => {
  const fillTokens = (text: string): string =>
    text.replace(TOKEN_PATTERN, (placeholder, name: string) => {
      const token = findToken(name);
      return token ? values[token] : placeholder;
    });
  return {
    subject: collapseWhitespace(fillTokens(subject)),
    message: fillTokens(message),
  };
};

export const mailTemplateSchema = object({
  subject: createRequiredLineSchema(
    MAX_LENGTH.subject,
    'subjectRequired',
    'subjectTooLong',
  ),
  message: string().max(MAX_LENGTH.message, 'messageTooLong').default(''),
});
