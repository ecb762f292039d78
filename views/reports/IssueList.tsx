import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import type {FC, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {spacing} from '../../helpers/metrics';
import {ISSUE_KINDS} from '../../reports/checks';
import type {IssueKind, ReportIssue} from '../../reports/checks';
import type {ReportSource} from '../../reports/reportSource';
import {IssueRow} from './IssueRow';
import {messages} from './messages';

type ListItem =
  | {type: 'heading'; kind: IssueKind; count: number}
  | {type: 'issue'; issue: ReportIssue; isFirst: boolean; isLast: boolean};

interface IssueListProps {
  source: ReportSource;
  issues: readonly ReportIssue[];
  header: ReactNode;
}

const buildItems = (issues: readonly ReportIssue[]): ListItem[] =>
  ISSUE_KINDS.flatMap((kind): ListItem[] => {
    const rows = issues
      .filter(issue => issue.kind === kind)
      .map((issue, index, {length}): ListItem => ({
        type: 'issue',
        issue,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    return rows.length > 0
      ? [{type: 'heading', kind, count: rows.length}, ...rows]
      : [];
  });

export const IssueList: FC<IssueListProps> = ({source, issues, header}) => {
  const {formatMessage} = useIntl();
  const items = useMemo(() => buildItems(issues), [issues]);
  return (
    <FlashList
      data={items}
      getItemType={({type}) => type}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <AppText color="textSecondary">
            {formatMessage(messages.checksIntro)}
          </AppText>
        </View>
      }
      renderItem={({item}) =>
        item.type === 'heading' ? (
          <AppText
            role="heading"
            variant="label"
            color="textSecondary"
            style={styles.heading}>
            {formatMessage(messages[item.kind], {count: item.count})}
          </AppText>
        ) : (
          <IssueRow
            source={source}
            issue={item.issue}
            isFirst={item.isFirst}
            isLast={item.isLast}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
  header: {gap: spacing.md},
  heading: {paddingTop: spacing.xl, paddingBottom: spacing.sm},
});
