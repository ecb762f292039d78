import type {FC} from 'react';
import type {FieldSheetProps} from './FieldSheetProps';
import {NameSheet} from './NameSheet';

export const LutSheet: FC<FieldSheetProps> = props => {
  const {settings, onChange, onClose} = props;
  const chooseLut = (lutId: string | null): void => {
    onChange({lutId});
    onClose();
  };
  return (
    <NameSheet
      {...props}
      table="luts"
      selectedIds={settings.lutId === null ? [] : [settings.lutId]}
      onSelect={chooseLut}
      onDeselect={onClose}
      onClear={() => chooseLut(null)}
    />
  );
};
