import truncate from 'lodash/truncate';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {CameraBadge} from '../../components/CameraBadge';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {joinParts} from '../../domain/joinParts';
import {formatSlateLabel} from '../../domain/slate';
import {formatClip} from '../../domain/takeLabels';
import {colors} from '../../helpers/colors';
import {radii, spacing} from '../../helpers/metrics';
import {intl} from '../../i18n/intl';
import type {ReportIssue} from '../../reports/checks';
import {formatRange} from '../../reports/listSection';
import type {ReportSource} from '../../reports/reportSource';
import {formatDayName} from '../days/formatDayName';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';

const MAX_LISTED_CHARACTERS = 8;
const MAX_QUOTE_LENGTH = 60;

interface IssueRowProps {
  source: ReportSource;
  issue: ReportIssue;
  isFirst: boolean;
  isLast: boolean;
}

const describeIssue = (issue: ReportIssue): string | null => {
  if (issue.kind === 'clipGap') {
    const clips = formatRange(
      [issue.firstMissingClip, issue.lastMissingClip].map(formatClip),
    );
    return intl.formatMessage(messages.missingClips, {clips});
  }
  if (issue.kind === 'unprintable') {
    return intl.formatMessage(messages.unprintableDetail, {
      characters: issue.characters.slice(0, MAX_LISTED_CHARACTERS).join(' '),
      text: truncate(issue.text.replace(/\s+/g, ' '), {
        length: MAX_QUOTE_LENGTH,
        omission: '…',
      }),
    });
  }
  return null;
};

export const IssueRow: FC<IssueRowProps> = ({
  source: {project, days, cameras, rolls},
  issue,
  isFirst,
  isLast,
}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {take} = issue;
  const day = days.byRowId[take.dayId]?.row;
  const camera = cameras.byRowId[take.cameraId]?.row;
  const position = joinParts(
    rolls.byRowId[take.rollId]?.row.code,
    formatClip(take.clipNumber),
    day && formatDayName(day),
  );
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        leading={camera && <CameraBadge letter={camera.letter} />}
        title={formatMessage(
          take.takeNumber === null ? messages.falseClipName : messages.takeName,
          {
            slate: formatSlateLabel(take),
            takeNumber: take.takeNumber,
          },
        )}
        subtitle={[position, describeIssue(issue)].filter(Boolean).join('\n')}
        onPress={() =>
          navigation.push('TakeEditor', {
            projectId: project.id,
            takeId: take.id,
          })
        }
      />
      {!isLast && <Divider />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, backgroundColor: colors.surface},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
