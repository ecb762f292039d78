import type {CachedFile} from './FileService';

export interface MailDraft {
  recipients: readonly string[];
  subject: string;
  message: string;
  attachments: readonly CachedFile[];
}

/** Neither platform reports whether a message was sent. */
export interface ShareService {
  composeMail(draft: MailDraft): Promise<'opened' | 'noMailAccount'>;
  openShareSheet(files: readonly CachedFile[]): Promise<void>;
}
