import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {IconGlyph} from '../../components/Icon';
import type {ColorName} from '../../helpers/colors';
import {intl} from '../../i18n/intl';
import type {SyncPhase, SyncStatus} from '../../store/syncStatus';
import type {DownloadProgress} from '../../sync/SyncContext';
import {messages} from './messages';

export interface SyncDescription {
  phase: SyncPhase;
  glyph: IconGlyph;
  color: ColorName;
  label: string;
  explanation: string;
}

const APPEARANCES: Record<SyncPhase, {glyph: IconGlyph; color: ColorName}> = {
  synced: {glyph: CloudCheck, color: 'success'},
  connecting: {glyph: CloudSync, color: 'textSecondary'},
  pending: {glyph: CloudUpload, color: 'textSecondary'},
  downloading: {glyph: CloudDownload, color: 'accent'},
  offline: {glyph: CloudOff, color: 'accent'},
  signedOut: {glyph: CloudOff, color: 'danger'},
  refused: {glyph: CloudAlert, color: 'danger'},
  failed: {glyph: CloudAlert, color: 'danger'},
};

const AGE_UNITS = [
  {durationMs: millisecondsInDay, message: messages.daysAgo},
  {durationMs: millisecondsInHour, message: messages.hoursAgo},
  {durationMs: millisecondsInMinute, message: messages.minutesAgo},
];

const formatAge = (ageMs: number): string => {
  const unit = AGE_UNITS.find(({durationMs}) => ageMs >= durationMs);
  return unit
    ? intl.formatMessage(unit.message, {
        count: Math.floor(ageMs / unit.durationMs),
      })
    : intl.formatMessage(messages.justNow);
};

const formatLabel = (
  {phase, pendingCount, refusedCount, lastSyncedAt}: SyncStatus,
  download: DownloadProgress | undefined,
  now: number,
): string => {
  const {formatMessage} = intl;
  const time = lastSyncedAt === null ? null : formatAge(now - lastSyncedAt);
  switch (phase) {
    case 'synced':
      return time
        ? formatMessage(messages.syncedLabel, {time})
        : formatMessage(messages.upToDateLabel);
    case 'pending':
    case 'offline':
      if (pendingCount > 0) {
        return formatMessage(messages.waitingLabel, {count: pendingCount});
      }
      return time
        ? formatMessage(messages.offlineSinceLabel, {time})
        : formatMessage(messages.offlineLabel);
    case 'downloading':
      return download
        ? formatMessage(messages.downloadProgressLabel, {
            fraction: download.pulledCount / download.totalCount,
          })
        : formatMessage(messages.downloadingLabel);
    case 'refused':
      return formatMessage(messages.refusedLabel, {count: refusedCount});
    case 'connecting':
    case 'signedOut':
    case 'failed':
      return formatMessage(messages[`${phase}Label`]);
  }
};

export const describeSyncStatus = (
  status: SyncStatus,
  download: DownloadProgress | undefined,
  now: number,
): SyncDescription => ({
  phase: status.phase,
  ...APPEARANCES[status.phase],
  label: formatLabel(status, download, now),
  explanation: intl.formatMessage(messages[status.phase]),
});
