import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Field} from '../../components/forms/Field';
import {TextBox} from '../../components/forms/TextBox';
import {Screen} from '../../components/Screen';
import {parseLensList} from '../../domain/lensList';
import {getLensKey} from '../../domain/library';
import {spacing} from '../../helpers/metrics';
import type {RouteParams} from '../../services/RouteParams';
import {useEditor} from '../project-parts/useEditor';
import {UnsavedChangesGuard} from '../shell/UnsavedChangesGuard';
import {buildPreviewItems} from './importPreview';
import {ImportPreviewRow} from './ImportPreviewRow';
import {messages} from './messages';
import {PasteField} from './PasteField';
import {useAddLenses} from './useAddLenses';
import {useLibraryKeys} from './useLibraryKeys';
import {WritePermissionGate} from './WritePermissionGate';

export const LensImport: FC<RouteParams['LensImport']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const editor = useEditor(null);
  const addLenses = useAddLenses(projectId);
  const takenKeys = useLibraryKeys(projectId, 'lenses', getLensKey);
  const [text, setText] = useState('');
  const [setName, setSetName] = useState('');
  // Typing stays responsive while a long list is parsed again.
  const previewText = useDeferredValue(text);
  const previewSetName = useDeferredValue(setName);
  const isPreviewStale = previewText !== text || previewSetName !== setName;

  const {lenses, errors} = useMemo(
    () => parseLensList(previewText, previewSetName),
    [previewText, previewSetName],
  );
  const newLenses = useMemo(
    () => lenses.filter(lens => !takenKeys.has(getLensKey(lens))),
    [lenses, takenKeys],
  );
  const pasteError = errors.find(({rowNumber}) => rowNumber === null);
  const rowErrors = pasteError ? [] : errors;
  const hasNoRows =
    previewText.trim() !== '' && lenses.length + errors.length === 0;
  const errorKey = pasteError?.reason ?? (hasNoRows ? 'noRows' : undefined);

  return (
    <>
      <WritePermissionGate projectId={projectId}>
        <Screen
          isScrollable={false}
          footer={
            <Button
              label={formatMessage(messages.saveLenses, {
                count: newLenses.length,
              })}
              isDisabled={newLenses.length === 0 || isPreviewStale}
              isBusy={editor.isFinishing}
              onPress={() => editor.finishEditing(() => addLenses(newLenses))}
            />
          }>
          <FlashList
            data={buildPreviewItems({
              newLenses,
              knownCount: lenses.length - newLenses.length,
              rowErrors,
            })}
            getItemType={({type}) => type}
            renderItem={({item}) => <ImportPreviewRow item={item} />}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <View style={styles.form}>
                <PasteField
                  text={text}
                  error={errorKey && formatMessage(messages[errorKey])}
                  onChange={setText}
                />
                {(lenses.length > 0 || rowErrors.length > 0) && (
                  <Field label={formatMessage(messages.defaultSetName)}>
                    <TextBox
                      aria-label={formatMessage(messages.defaultSetName)}
                      placeholder={formatMessage(
                        messages.defaultSetNamePlaceholder,
                      )}
                      value={setName}
                      onChangeText={setSetName}
                      autoCapitalize="words"
                    />
                  </Field>
                )}
              </View>
            }
          />
        </Screen>
      </WritePermissionGate>
      <UnsavedChangesGuard hasChanges={text !== '' && !editor.isFinishing} />
    </>
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.lg},
  form: {gap: spacing.md},
});
