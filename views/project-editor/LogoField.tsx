import {useField} from 'formik';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Field} from '../../components/forms/Field';
import {IconButton} from '../../components/IconButton';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {spacing} from '../../helpers/metrics';
import {useAppDispatch} from '../../store/hooks';
import {pickLogo} from '../../store/logoThunks';
import {ProjectLogo} from '../project-parts/ProjectLogo';
import {toJpegUri, useLogoUri} from '../project-parts/useLogoUri';
import {useBusyAction} from '../shell/useBusyAction';
import {messages} from './messages';

/** The form's `logoChange`; `null` there leaves the saved logo as it is. */
export interface LogoChange {
  /** `null` removes the logo. */
  jpegBase64: string | null;
}

type PickFailure = 'permissionDenied' | 'unreadable';

interface LogoFieldProps {
  projectId: string;
  projectName: string;
  savedLogoKey: string | null;
  isReadOnly: boolean;
}

export const LogoField: FC<LogoFieldProps> = ({
  projectId,
  projectName,
  savedLogoKey,
  isReadOnly,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const [isPicking, runAction] = useBusyAction();
  const [failure, setFailure] = useState<PickFailure | null>(null);
  const [{value: change}, , {setValue}] = useField<LogoChange | null>(
    'logoChange',
  );
  const savedUri = useLogoUri(projectId, savedLogoKey);
  const pickedUri = change?.jpegBase64 ? toJpegUri(change.jpegBase64) : null;
  const hasLogo = (change ? change.jpegBase64 : savedLogoKey) !== null;

  const chooseLogo = async (): Promise<void> => {
    setFailure(null);
    const result = await dispatch(pickLogo());
    if (result.status === 'picked') {
      await setValue({jpegBase64: result.jpegBase64});
    } else if (result.status !== 'cancelled') {
      setFailure(result.status);
    }
  };

  const controls = (
    <View style={styles.controls}>
      <Button
        label={formatMessage(
          hasLogo ? messages.changeLogo : messages.chooseLogo,
        )}
        accessibilityLabel={formatMessage(
          hasLogo ? messages.changeLogoLabel : messages.chooseLogoLabel,
        )}
        variant="text"
        size="inline"
        isBusy={isPicking}
        onPress={() => runAction(chooseLogo)}
      />
      {hasLogo && (
        <IconButton
          icon={X}
          accessibilityLabel={formatMessage(messages.removeLogo)}
          style={styles.remove}
          onPress={() => setValue(savedLogoKey ? {jpegBase64: null} : null)}
        />
      )}
    </View>
  );

  return (
    <Field error={failure ? formatMessage(messages[failure]) : undefined}>
      <ListCard>
        <ListRow
          leading={
            <ProjectLogo
              projectId={projectId}
              name={projectName}
              uri={change ? pickedUri : savedUri}
            />
          }
          title={formatMessage(messages.logo)}
          subtitle={formatMessage(
            isReadOnly && !hasLogo ? messages.noLogo : messages.logoHint,
          )}
          trailing={!isReadOnly && controls}
        />
      </ListCard>
    </Field>
  );
};

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'center'},
  remove: {marginRight: -spacing.md},
});
