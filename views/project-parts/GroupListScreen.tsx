import {FlashList} from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Divider';
import {EmptyState} from '../../components/EmptyState';
import type {IconGlyph} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import type {RowGroup} from '../../domain/rowGroups';
import type {BaseRow} from '../../domain/rows';
import {colors} from '../../helpers/colors';
import {radii, spacing} from '../../helpers/metrics';
import {ReadOnlyBanner} from './ReadOnlyBanner';

interface GroupListScreenProps<Row extends BaseRow> {
  groups: readonly RowGroup<Row>[];
  renderRow: (group: RowGroup<Row>) => ReactElement;
  emptyState: {icon: IconGlyph; title: string; message: string};
  addAction: {label: string; isDisabled?: boolean; onPress: () => void};
  guideLink: ReactElement;
  isReadOnly: boolean;
}

/** A virtualised card of cameras, rolls or days, with a button to add one. */
export const GroupListScreen = <Row extends BaseRow>({
  groups,
  renderRow,
  emptyState,
  addAction,
  guideLink,
  isReadOnly,
}: GroupListScreenProps<Row>): ReactElement => {
  const header = isReadOnly && <ReadOnlyBanner />;
  const addButton = !isReadOnly && <Button icon={Plus} {...addAction} />;

  if (groups.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState {...emptyState}>{addButton}</EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={addButton} isScrollable={false}>
      <FlashList
        data={groups}
        keyExtractor={({key}) => key}
        // A row added at the top must come into view.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        ListFooterComponent={guideLink}
        ListFooterComponentStyle={styles.guideLink}
        renderItem={({item, index}) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === groups.length - 1 && styles.lastRow,
            ]}>
            {index > 0 && <Divider />}
            {renderRow(item)}
          </View>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
  guideLink: {paddingTop: spacing.sm},
  row: {paddingHorizontal: spacing.lg, backgroundColor: colors.surface},
  firstRow: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
