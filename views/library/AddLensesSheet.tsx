import Aperture from 'lucide-react-native/icons/aperture';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useNavigation} from '../shell/useNavigation';
import type {LibrarySheet} from './LibrarySheet';
import {messages} from './messages';

interface AddLensesSheetProps {
  projectId: string;
  onSheetChange: (sheet: LibrarySheet) => void;
  onClose: () => void;
}

export const AddLensesSheet: FC<AddLensesSheetProps> = ({
  projectId,
  onSheetChange,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const openScreen = (route: 'LensSetEditor' | 'LensImport'): void => {
    onClose();
    navigation.push(route, {projectId});
  };
  return (
    <Sheet title={formatMessage(messages.addLenses)} onClose={onClose}>
      <ListCard style={styles.list}>
        <ListRow
          icon={Layers}
          title={formatMessage(messages.addSet)}
          subtitle={formatMessage(messages.addSetDetail)}
          onPress={() => openScreen('LensSetEditor')}
        />
        <ListRow
          icon={Aperture}
          title={formatMessage(messages.addOneLens)}
          subtitle={formatMessage(messages.addOneLensDetail)}
          onPress={() =>
            onSheetChange({type: 'entry', table: 'lenses', rowId: null})
          }
        />
        <ListRow
          icon={ClipboardPaste}
          title={formatMessage(messages.pasteList)}
          subtitle={formatMessage(messages.pasteListDetail)}
          onPress={() => openScreen('LensImport')}
        />
        <ListRow
          icon={Copy}
          title={formatMessage(messages.copyLibrary)}
          subtitle={formatMessage(messages.copyLibraryDetail)}
          onPress={() => onSheetChange({type: 'copy'})}
        />
      </ListCard>
    </Sheet>
  );
};

const styles = StyleSheet.create({list: {paddingHorizontal: 0}});
