import {object, string} from 'yup';

/** The app link `rollsheet://invite/<token>`, or the mailed `https://…#<token>`. */
const INVITE_LINK_PATTERN =
  /(?:rollsheet:\/\/invite\/|https?:\/\/[^\s#]+(?:#|%23))([\w-]{32,128})(?![\w-])/i;
const MAX_LINK_TEXT_LENGTH = 10_000;

/** The token of the first invite link in `text`, which may be a whole mail. */
export const parseInviteToken = (text: string): string | null =>
  INVITE_LINK_PATTERN.exec(text.slice(0, MAX_LINK_TEXT_LENGTH))?.[1] ?? null;

export const inviteLinkSchema = object({
  link: string()
    .required('linkRequired')
    .test(
      'inviteLink',
      'linkInvalid',
      text => !text || parseInviteToken(text) !== null,
    ),
});
