import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {spacing} from '../../helpers/metrics';
import {moveRecipient, removeRecipient} from '../../store/distributionThunks';
import {useAppDispatch} from '../../store/hooks';
import {useAction} from '../shell/useAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

export type RecipientControls = 'none' | 'remove' | 'reorder';

interface RecipientRowProps {
  projectId: string;
  address: string;
  controls: RecipientControls;
  isFirst: boolean;
  isLast: boolean;
}

export const RecipientRow = memo<RecipientRowProps>(
  ({projectId, address, controls, isFirst, isLast}) => {
    const {formatMessage} = useIntl();
    const dispatch = useAppDispatch();
    const runAction = useAction();
    const {showUndo} = useNotice();

    const moveAddress = (offset: -1 | 1): Promise<boolean> =>
      runAction(() => dispatch(moveRecipient(projectId, address, offset)));

    const removeAddress = async (): Promise<void> => {
      const undo = await dispatch(removeRecipient(projectId, address));
      if (undo) {
        showUndo(formatMessage(messages.removed, {address}), undo);
      }
    };

    return (
      <ListRow
        title={address}
        isTitleSingleLine
        trailing={
          <View style={styles.controls}>
            {controls === 'reorder' && (
              <>
                <IconButton
                  icon={ArrowUp}
                  color="textPrimary"
                  accessibilityLabel={formatMessage(messages.moveUp, {address})}
                  isDisabled={isFirst}
                  onPress={() => moveAddress(-1)}
                />
                <IconButton
                  icon={ArrowDown}
                  color="textPrimary"
                  accessibilityLabel={formatMessage(messages.moveDown, {
                    address,
                  })}
                  isDisabled={isLast}
                  onPress={() => moveAddress(1)}
                />
              </>
            )}
            {controls === 'remove' && (
              <IconButton
                icon={X}
                accessibilityLabel={formatMessage(messages.remove, {address})}
                onPress={() => runAction(removeAddress)}
              />
            )}
          </View>
        }
      />
    );
  },
);

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', marginRight: -spacing.md},
});
