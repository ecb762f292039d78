/** More files than this are sent as one ZIP archive. */
export const MAX_ATTACHMENT_COUNT = 50;

/** Common mail servers accept 25 MB, and base64 adds 37% to an attachment. */
export const MAX_MAIL_BYTE_COUNT = 18_000_000;
