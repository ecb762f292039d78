import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {Segment} from '../../components/SegmentedControl';
import {formatStop, parseStopParts} from '../../domain/cameraSettings';
import type {Stop, StopFraction} from '../../domain/cameraSettings';
import {TEXT_SETTINGS} from '../../domain/takeFields';
import {EntrySheet} from './EntrySheet';
import type {FieldSheetProps} from './FieldSheetProps';
import {messages} from './messages';
import {PresetGrid} from './PresetGrid';
import {STOP_PRESETS} from './presets';
import {RecentValues} from './RecentValues';
import {useSettingForm} from './useSettingForm';
import {ValueInput} from './ValueInput';

const FRACTIONS: StopFraction[] = ['⅓', '½', '⅔'];

/** A preset leaves the sheet open, since a fraction may follow it. */
export const StopSheet: FC<FieldSheetProps> = props => {
  const {projectId, cameraLetter, distanceUnit, onClose} = props;
  const {formatMessage} = useIntl();
  const setting = TEXT_SETTINGS[distanceUnit].stop;
  const {formik, applyText} = useSettingForm(setting, props);
  const stop = parseStopParts(formik.values.text);
  const setStop = (nextStop: Stop): Promise<unknown> =>
    formik.setFieldValue('text', formatStop(nextStop));

  const segments: Segment<StopFraction | 'even'>[] = [
    {value: 'even', label: formatMessage(messages.evenStop)},
    ...FRACTIONS.map(fraction => ({value: fraction, label: `+${fraction}`})),
  ];

  return (
    <EntrySheet
      formik={formik}
      title={formatMessage(messages.stop)}
      cameraLetter={cameraLetter}
      onClose={onClose}>
      <ValueInput name="text" label={formatMessage(messages.stop)} />
      <RecentValues
        projectId={projectId}
        format={setting.format}
        onSelect={take => applyText(setting.format(take))}
      />
      <PresetGrid
        presets={STOP_PRESETS.map(String)}
        selected={String(stop?.value)}
        columnCount={5}
        onSelect={preset =>
          setStop({
            scale: stop?.scale ?? 'T',
            value: Number(preset),
            fraction: null,
          })
        }
      />
      <SegmentedControl
        accessibilityLabel={formatMessage(messages.stopFraction)}
        segments={segments}
        value={stop && (stop.fraction ?? 'even')}
        isSunken
        isDisabled={!stop}
        onChange={value =>
          stop && setStop({...stop, fraction: value === 'even' ? null : value})
        }
      />
    </EntrySheet>
  );
};
