import uniq from 'lodash/uniq';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import type {Lens} from '../../domain/rows';
import {createTextSetting, createZoomParser} from '../../domain/takeFields';
import {formatFocalLength} from '../../domain/takeLabels';
import {EntrySheet} from './EntrySheet';
import type {FieldSheetProps} from './FieldSheetProps';
import {messages} from './messages';
import {PresetGrid} from './PresetGrid';
import {ZOOM_PRESETS_MM} from './presets';
import {RecentValues} from './RecentValues';
import {useSettingForm} from './useSettingForm';
import {ValueInput} from './ValueInput';

interface ZoomSheetProps extends FieldSheetProps {
  lens: Pick<Lens, 'id' | 'focalMm' | 'focalMaxMm'>;
}

export const ZoomSheet: FC<ZoomSheetProps> = ({lens, ...props}) => {
  const {formatMessage} = useIntl();
  const setting = createTextSetting('focalMm', createZoomParser(lens));
  const {formik, applyText} = useSettingForm(setting, props);
  const [min, max] = [lens.focalMm, lens.focalMaxMm ?? lens.focalMm];
  const presets = uniq([
    min,
    ...ZOOM_PRESETS_MM.filter(focalMm => focalMm > min && focalMm < max),
    max,
  ]);
  const title = formatMessage(messages.zoomTitle, {
    range: formatFocalLength(lens),
  });
  return (
    <EntrySheet
      formik={formik}
      title={title}
      cameraLetter={props.cameraLetter}
      onClose={props.onClose}>
      <ValueInput
        name="text"
        label={title}
        keyboardType="decimal-pad"
        errorValues={{min, max}}
      />
      <RecentValues
        projectId={props.projectId}
        format={take => (take.lensId === lens.id ? setting.format(take) : '')}
        onSelect={take => applyText(setting.format(take))}
      />
      <PresetGrid
        presets={presets.map(String)}
        selected={formik.values.text}
        columnCount={5}
        onSelect={applyText}
      />
    </EntrySheet>
  );
};
