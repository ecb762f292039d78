import type {FC} from 'react';
import type {FakeFiles} from '../../fakes/fakeFiles';
import {useObservedValue} from '../useObservedValue';
import {downloadFile} from './browserFiles';
import type {BrowserShare} from './browserShare';

interface ShareDialogProps {
  share: BrowserShare;
  files: FakeFiles;
}

/** Stands in for the mail composer and the share sheet, and shows their input. */
export const ShareDialog: FC<ShareDialogProps> = ({share, files}) => {
  const request = useObservedValue(share.openRequest);
  if (!request) {
    return null;
  }
  const draft = 'recipients' in request ? request : null;
  const title = draft ? 'Mail composer' : 'Share sheet';
  const closeDialog = () => share.openRequest.setValue(null);
  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      className="system-dialog"
      aria-label={title}
      onClose={closeDialog}>
      <header>
        <h2>{title}</h2>
        <button onClick={closeDialog}>Close</button>
      </header>
      <dl>
        {draft && (
          <>
            <dt>To</dt>
            {draft.recipients.map(recipient => (
              <dd key={recipient}>{recipient}</dd>
            ))}
            <dt>Subject</dt>
            <dd>{draft.subject}</dd>
            <dt>Message</dt>
            <dd>{draft.message}</dd>
          </>
        )}
        <dt>Files</dt>
        {request.attachments.map(file => (
          <dd key={file.path}>
            <a href="#download" onClick={() => downloadFile(files, file)}>
              {file.name}
            </a>
          </dd>
        ))}
      </dl>
    </dialog>
  );
};
