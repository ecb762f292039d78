import isMatch from 'lodash/isMatch';
import isObject from 'lodash/isObject';
import {Platform} from 'react-native';
import Share, {Social} from 'react-native-share';
import type {MailDraft, ShareService} from '../../services/ShareService';
import {toFileUri} from './toFileUri';
import {waitForSheetDismissal} from '../../helpers/sheetDismissal';

const openComposer = ({
  recipients,
  subject,
  message,
  attachments,
}: MailDraft): Promise<unknown> => {
  const options = {
    // The patch of react-native-share splits this on commas.
    email: recipients.join(','),
    subject,
    message,
    urls: attachments.map(toFileUri),
  };
  if (Platform.OS === 'android') {
    return Share.open({...options, failOnCancel: false});
  }
  return Share.shareSingle({
    ...options,
    social: Social.Email,
    // The composer accepts a MIME type for a single attachment only.
    ...(attachments.length === 1 && {type: attachments[0]?.mimeType}),
  });
};

const isMailUnavailable = (error: unknown): boolean =>
  isObject(error) &&
  isMatch(
    error,
    Platform.OS === 'ios' ? {code: 'com.rnshare'} : {message: 'not_available'},
  );

export const share: ShareService = {
  async composeMail(draft) {
    await waitForSheetDismissal();
    try {
      await openComposer(draft);
      return 'opened';
    } catch (error) {
      if (isMailUnavailable(error)) {
        return 'noMailAccount';
      }
      throw error;
    }
  },
  async openShareSheet(files) {
    await waitForSheetDismissal();
    await Share.open({urls: files.map(toFileUri), failOnCancel: false});
  },
};
