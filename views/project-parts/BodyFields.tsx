import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {TextField} from '../../components/forms/TextField';
import {messages} from './messages';

interface BodyFieldsProps {
  modelName: string;
  serialName: string;
  isReadOnly: boolean;
}

/** The model and serial of a camera body. */
export const BodyFields: FC<BodyFieldsProps> = ({
  modelName,
  serialName,
  isReadOnly,
}) => {
  const {formatMessage} = useIntl();
  return (
    <>
      <TextField
        name={modelName}
        label={formatMessage(messages.model)}
        placeholder={
          isReadOnly ? undefined : formatMessage(messages.modelPlaceholder)
        }
        autoCapitalize="words"
        readOnly={isReadOnly}
      />
      <TextField
        name={serialName}
        label={formatMessage(messages.serial)}
        autoCapitalize="characters"
        readOnly={isReadOnly}
      />
    </>
  );
};
