import type {FC} from 'react';
import {useIntl} from 'react-intl';
import type {KeyboardTypeOptions} from 'react-native';
import {TEXT_SETTINGS} from '../../domain/takeFields';
import type {TextSettingName} from '../../domain/takeFields';
import type {Message} from '../../i18n/createMessages';
import {EntrySheet} from './EntrySheet';
import type {FieldSheetProps} from './FieldSheetProps';
import {messages} from './messages';
import {PresetGrid} from './PresetGrid';
import {HEIGHT_PRESETS, SETTING_PRESETS} from './presets';
import {RecentValues} from './RecentValues';
import {useSettingForm} from './useSettingForm';
import {ValueInput} from './ValueInput';

type SheetName = Exclude<TextSettingName, 'stop'>;

const SHEETS: Record<
  SheetName,
  {title: Message; keyboardType?: KeyboardTypeOptions}
> = {
  height: {title: messages.heightTitle},
  tilt: {title: messages.tilt},
  fps: {title: messages.fpsTitle, keyboardType: 'decimal-pad'},
  shutter: {title: messages.shutter},
  iso: {title: messages.iso, keyboardType: 'number-pad'},
  whiteBalance: {title: messages.whiteBalanceTitle, keyboardType: 'number-pad'},
};

export const SettingSheet: FC<FieldSheetProps & {name: SheetName}> = props => {
  const {name, projectId, cameraLetter, distanceUnit, onClose} = props;
  const {formatMessage} = useIntl();
  const setting = TEXT_SETTINGS[distanceUnit][name];
  const {formik, applyText} = useSettingForm(setting, props);
  const title = formatMessage(SHEETS[name].title);
  const isHeight = name === 'height';
  return (
    <EntrySheet
      formik={formik}
      title={title}
      cameraLetter={cameraLetter}
      onClose={onClose}>
      <ValueInput
        name="text"
        label={title}
        keyboardType={SHEETS[name].keyboardType}
        hint={
          isHeight ? formatMessage(messages[`${distanceUnit}Hint`]) : undefined
        }
      />
      <RecentValues
        projectId={projectId}
        format={setting.format}
        onSelect={take => applyText(setting.format(take))}
      />
      <PresetGrid
        presets={
          isHeight ? HEIGHT_PRESETS[distanceUnit] : SETTING_PRESETS[name]
        }
        selected={formik.values.text}
        onSelect={applyText}
      />
    </EntrySheet>
  );
};
