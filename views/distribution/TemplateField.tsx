import {useField} from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import {useRef} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Field} from '../../components/forms/Field';
import {TextField} from '../../components/forms/TextField';
import {MAIL_TOKENS} from '../../domain/mailTemplate';
import type {MailTemplate, MailToken} from '../../domain/mailTemplate';
import {spacing} from '../../helpers/metrics';
import {messages} from './messages';

interface TemplateFieldProps {
  name: keyof MailTemplate;
  isReadOnly: boolean;
}

/** A template's text, with chips that insert a token at the cursor. */
export const TemplateField: FC<TemplateFieldProps> = ({name, isReadOnly}) => {
  const {formatMessage} = useIntl();
  const [{value: text}, , {setValue}] = useField<string>(name);
  const selection = useRef<{start: number; end: number}>(null);
  const field = formatMessage(messages[name]);

  const insertToken = (token: MailToken): void => {
    const {start, end} = selection.current ?? {
      start: text.length,
      end: text.length,
    };
    const textBefore = text.slice(0, start);
    const separator = /[\w}]$/.test(textBefore) ? ' ' : '';
    const textWithToken = `${textBefore}${separator}{${token}}`;
    selection.current = {
      start: textWithToken.length,
      end: textWithToken.length,
    };
    setValue(textWithToken + text.slice(end));
  };

  return (
    <Field style={styles.field}>
      <TextField
        name={name}
        label={field}
        multiline
        submitBehavior={name === 'subject' ? 'blurAndSubmit' : 'newline'}
        autoCorrect
        readOnly={isReadOnly}
        style={styles[name]}
        onSelectionChange={({nativeEvent}) => {
          selection.current = nativeEvent.selection;
        }}
      />
      {!isReadOnly && (
        <ChipGroup>
          {MAIL_TOKENS.map(token => {
            const label = formatMessage(messages[`${token}Token`]);
            return (
              <Chip
                key={token}
                label={label}
                icon={Plus}
                accessibilityLabel={formatMessage(messages.insertToken, {
                  token: label,
                  field,
                })}
                onPress={() => insertToken(token)}
              />
            );
          })}
        </ChipGroup>
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm, paddingTop: spacing.sm},
  subject: {minHeight: 72},
  message: {minHeight: 156},
});
