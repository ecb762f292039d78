import {useField} from 'formik';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Field} from '../../components/forms/Field';
import {useFieldError} from '../../components/forms/useFieldError';
import {OptionTile} from '../../components/OptionTile';
import {TileGrid} from '../../components/TileGrid';
import type {RowGroups} from '../../domain/rowGroups';
import {isLiveRow} from '../../domain/rows';
import type {Camera} from '../../domain/rows';
import {messages} from './messages';

const COLUMN_COUNT = 6;

interface CameraFieldProps {
  cameras: RowGroups<Camera>;
}

/** Chooses the form's `cameraId`. A deleted camera shows only while chosen. */
export const CameraField: FC<CameraFieldProps> = ({cameras}) => {
  const {formatMessage} = useIntl();
  const [{value}, , {setValue}] = useField<string>('cameraId');
  return (
    <Field
      label={formatMessage(messages.camera)}
      error={useFieldError('cameraId')}>
      <TileGrid columnCount={COLUMN_COUNT}>
        {cameras.all
          .filter(({row, ids}) => isLiveRow(row) || ids.includes(value))
          .map(({row: {id, letter}, ids}) => (
            <OptionTile
              key={id}
              label={letter}
              accessibilityLabel={formatMessage(messages.cameraName, {letter})}
              isSelected={ids.includes(value)}
              onPress={() => setValue(id)}
            />
          ))}
      </TileGrid>
    </Field>
  );
};
