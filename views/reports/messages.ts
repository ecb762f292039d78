import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('reports', {
  title: 'Reports',
  noProjectTitle: 'No project is open',
  noProjectMessage: 'Open a project to make its camera reports.',
  goToProjects: 'Go to Projects',

  reportType: 'Report type',
  cameraReport: 'Camera Report',
  cameraList: 'Camera List',
  lensList: 'Lens List',

  day: 'Day',
  camera: 'Camera',
  roll: 'Roll',
  all: 'All',
  allDays: 'All days',
  allCameras: 'All cameras',
  allRolls: 'All rolls',
  cameraName: 'Camera {letter}',
  filePerRoll: 'All, a file each',
  filePerRollDetail: 'A separate report for each roll',
  filePerDay: 'All, one file a day',
  filePerDayDetail: 'Each roll starts a new page',
  circledOnly: 'Circled takes only',
  clipCount: '{count, plural, =0 {No clips} one {# clip} other {# clips}}',

  format: 'Format',
  pdf: 'PDF',
  csv: 'CSV',
  forPost: 'For post',
  forPostCount: 'For post · {count}',
  zoeLog: 'ZoeLog CSV',
  zoeLogDetail: 'The ZoeLog column layout, for the DIT and dailies',
  ves: 'VES CSV',
  vesDetail: 'VES Camera Report Interchange Format 1.1, for VFX',
  done: 'Done',

  fileSummary:
    '{fileCount, plural, one {# file} other {# files}} · {takeCount, plural, one {# take} other {# takes}}',
  sentAsArchive: 'More than {maxCount} files are sent as one ZIP file, {name}.',
  fileCounts:
    '{takeCount, plural, one {# take} other {# takes}} · {circledCount, number} circled',
  preview: 'Preview',
  previewFile: 'Preview {name}',
  showMoreFiles: 'Show {count} more of {remainingCount, number}',
  loadingTakes: 'Loading takes…',
  loadFailedTitle: 'The takes couldn’t be loaded',
  loadFailedMessage:
    'Nothing is lost. Try again, and restart the app if it keeps happening.',
  retry: 'Try again',
  noTakesTitle: 'No takes yet',
  noTakesMessage: 'Log a take and its camera report will be ready here.',
  noTakesReaderMessage: 'Reports appear here once the camera team logs a take.',
  goToLog: 'Go to Log',
  noMatchTitle: 'No takes match',
  noMatchMessage: 'There is no file to make for this selection.',
  showAllTakes: 'Show all takes',
  noFormatTitle: 'Choose a format',
  noFormatMessage: 'Turn on PDF or CSV to see the files.',

  shareOrSave: 'Share/Save',
  sendToDistro: 'Send to distro',
  shareTitle:
    '{count, plural, one {Share or save # file} other {Share or save # files}}',
  saveToDevice: 'Save to this device',
  saveToDeviceDetail: 'Always free',
  saveArchive: 'Save as one ZIP file',
  shareWithApp: 'Send with another app',
  shareWithAppDetail: 'Part of the subscription',
  saved: '{count, plural, one {# file} other {# files}} saved',
  savedSome: '{count} of {totalCount} files saved. The rest were cancelled.',
  makingFiles: 'Making {count, plural, one {the file} other {# files}}…',
  cancel: 'Cancel',
  saveFailed:
    'The files couldn’t be saved. Check that the device has free space, then try again.',
  shareFailed:
    'The files couldn’t be prepared for sending. Check that the device has free space, then try again.',
  noRecipientsTitle: 'Add recipients first',
  noRecipientsMessage:
    'This project’s distribution list is empty. Add the people who get the reports, and sending takes one tap.',
  noRecipientsParticipantTitle: 'No recipients yet',
  noRecipientsParticipantMessage:
    'This project’s distribution list is empty, and only its owner can add to it. You can still send the files with another app.',
  addRecipients: 'Add recipients',
  archiveTooLarge:
    'That is too much for one ZIP file. Choose one file a day, one camera or fewer formats.',
  tooLargeTitle: 'Too large for email',
  tooLargeMessage:
    'These reports come to {size} MB, and most mail servers bounce more than {maxSize} MB. Send them with another app, or choose fewer days.',
  mailAnyway: 'Email them anyway',
  noMailTitle: 'No mail account',
  noMailMessage:
    'This device has no mail account set up. You can send the files with another app instead.',

  makingPreview: 'Making the PDF…',
  previewFailedTitle: 'The preview couldn’t be shown',
  previewFailedMessage:
    'Your takes are safe. Check that the device has free space, then try again.',
  missingReportTitle: 'This report is no longer here',
  missingReportMessage: 'Its takes or its project were moved or deleted.',
  backToReports: 'Back to Reports',

  review: 'Review',
  takesMayBeMissing: 'Some takes may be missing',
  checksFailed: 'The checks couldn’t run',
  issueCount: '{count, number} things to check',
  noLens: '{count, plural, one {# take has} other {# takes have}} no lens',
  repeatedTake:
    '{count, plural, one {# take repeats} other {# takes repeat}} a slate and take',
  clipGap: '{count, plural, one {# gap} other {# gaps}} in clip numbers',
  repeatedClip:
    '{count, plural, one {# take shares} other {# takes share}} a clip number',
  unprintable:
    '{count, plural, one {# text has} other {# texts have}} characters that won’t print',
  checksIntro: 'None of these stops you from sending. Tap a take to open it.',
  checking: 'Checking the takes…',
  checksFailedMessage:
    'You can still send the reports, or try the checks again.',
  allClearTitle: 'These takes look right',
  allClearMessage:
    'Every take has a lens, nothing repeats and the clip numbers run without gaps.',
  takeName: '{slate} take {takeNumber}',
  falseClipName: '{slate} false clip',
  missingClips: '{clips} missing before this clip',
  unprintableDetail: '{characters} will print as a box in “{text}”',
  unreadableRows:
    '{count, plural, one {# saved entry} other {# saved entries}} couldn’t be read on this device, so takes may be missing.',
  staleSync:
    'This project last synced on {date} at {time}, so takes from other devices may be missing.',
  neverSynced:
    'This project hasn’t finished syncing, so takes from other devices may be missing.',
  syncNow: 'Sync now',
  syncing: 'Syncing…',
  syncFailed: 'Couldn’t sync. Check the connection and try again.',
});
