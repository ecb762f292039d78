import type {MailDraft} from '../../../services/ShareService';
import {createFakeShare} from '../../fakes/fakeShare';
import type {FakeShare} from '../../fakes/fakeShare';
import {createObservableValue} from '../../fakes/observableValue';
import type {ObservableValue} from '../../fakes/observableValue';

export type ShareRequest = MailDraft | Pick<MailDraft, 'attachments'>;

export interface BrowserShare extends FakeShare {
  /** What `ShareDialog` shows. */
  openRequest: ObservableValue<ShareRequest | null>;
}

export const createBrowserShare = (): BrowserShare => {
  const share = createFakeShare();
  const {composeMail, openShareSheet} = share;
  const openRequest = createObservableValue<ShareRequest | null>(null);
  const overrides: Pick<BrowserShare, 'composeMail' | 'openShareSheet'> = {
    async composeMail(draft) {
      const result = await composeMail(draft);
      openRequest.setValue(result === 'opened' ? draft : null);
      return result;
    },
    async openShareSheet(attachments) {
      await openShareSheet(attachments);
      openRequest.setValue({attachments});
    },
  };
  return Object.assign(share, overrides, {openRequest});
};
