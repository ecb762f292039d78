import type {FC} from 'react';
import {FocusSheet} from './FocusSheet';
import type {FieldSheetProps} from './FieldSheetProps';
import {FiltersSheet} from './FiltersSheet';
import {LensSheet} from './LensSheet';
import {LutSheet} from './LutSheet';
import {NotesSheet} from './NotesSheet';
import {SettingSheet} from './SettingSheet';
import {StopSheet} from './StopSheet';
import type {FieldName} from './useFieldContents';

export const FieldSheet: FC<FieldSheetProps & {name: FieldName}> = ({
  name,
  ...props
}) => {
  switch (name) {
    case 'lens':
      return <LensSheet {...props} />;
    case 'filters':
      return <FiltersSheet {...props} />;
    case 'lut':
      return <LutSheet {...props} />;
    case 'stop':
      return <StopSheet {...props} />;
    case 'focus':
      return <FocusSheet {...props} />;
    case 'notes':
      return (
        <NotesSheet
          {...props}
          notes={props.settings.notes}
          onSubmit={notes => {
            props.onChange({notes});
            props.onClose();
          }}
        />
      );
    default:
      return <SettingSheet {...props} name={name} />;
  }
};
