import type {CachedFile} from '../../services/FileService';
import type {MailDraft, ShareService} from '../../services/ShareService';
import {createFaultInjector} from './faultInjector';
import type {FaultInjector} from './faultInjector';

export interface FakeShare extends ShareService {
  hasMailAccount: boolean;
  mailDrafts: MailDraft[];
  /** One entry for each opened share sheet. */
  sharedFiles: (readonly CachedFile[])[];
  faults: FaultInjector<keyof ShareService>;
}

export const createFakeShare = (): FakeShare => {
  const share: FakeShare = {
    hasMailAccount: true,
    mailDrafts: [],
    sharedFiles: [],
    faults: createFaultInjector(),
    async composeMail(draft) {
      await share.faults.applyFaults('composeMail');
      if (!share.hasMailAccount) {
        return 'noMailAccount';
      }
      share.mailDrafts.push(draft);
      return 'opened';
    },
    async openShareSheet(files) {
      await share.faults.applyFaults('openShareSheet');
      share.sharedFiles.push(files);
    },
  };
  return share;
};
