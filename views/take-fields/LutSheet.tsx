import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {CameraBadge} from '../../components/CameraBadge';
import {Sheet} from '../../components/Sheet';
import type {FieldSheetProps} from './FieldSheetProps';
import {messages} from './messages';
import {NameOptions} from './NameOptions';

export const LutSheet: FC<FieldSheetProps> = ({
  projectId,
  cameraLetter,
  takeLabel,
  settings,
  onChange,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const chooseLut = (lutId: string | null): void => {
    onChange({lutId});
    onClose();
  };
  return (
    <Sheet
      title={formatMessage(messages.lutTitle, {takeLabel})}
      leading={<CameraBadge letter={cameraLetter} />}
      action={{label: formatMessage(messages.done), onPress: onClose}}
      onClose={onClose}>
      <NameOptions
        projectId={projectId}
        table="luts"
        selectedIds={settings.lutId === null ? [] : [settings.lutId]}
        onSelect={chooseLut}
        onDeselect={onClose}
      />
      <Button
        label={formatMessage(messages.noLut)}
        variant="secondary"
        size="compact"
        onPress={() => chooseLut(null)}
      />
    </Sheet>
  );
};
