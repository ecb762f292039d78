import {useIntl} from 'react-intl';
import type {DistanceUnit, TakeSettings} from '../../domain/rows';
import {TEXT_SETTINGS} from '../../domain/takeFields';
import type {SettingName, TextSettingName} from '../../domain/takeFields';
import {
  formatFocalLength,
  formatFocus,
  formatLensName,
  formatSerial,
} from '../../domain/takeLabels';
import {useAppSelector} from '../../store/hooks';
import {selectProjectTables} from '../../store/rowSelectors';
import type {FieldTileContent} from './FieldTile';
import {messages} from './messages';

export type FieldName = SettingName | 'notes';

/** The text of every tile. Deleted lenses, filters and LUTs keep their names. */
export const useFieldContents = (
  projectId: string,
  settings: TakeSettings,
  distanceUnit: DistanceUnit,
): Record<FieldName, FieldTileContent> => {
  const {formatMessage} = useIntl();
  const {lenses, filters, luts} = useAppSelector(state =>
    selectProjectTables(state, projectId),
  );
  const lens = settings.lensId === null ? undefined : lenses[settings.lensId];
  const lut = settings.lutId === null ? undefined : luts[settings.lutId];

  const getTextContent = (name: TextSettingName): FieldTileContent => ({
    label: formatMessage(messages[name]),
    value: TEXT_SETTINGS[distanceUnit][name].format(settings),
  });

  return {
    lens: lens
      ? {
          label: formatMessage(messages.lensOfSet, {setName: lens.setName}),
          value: formatFocalLength(lens, settings.focalMm),
          detail: formatSerial(lens.serial),
          spokenLabel: formatMessage(messages.lens),
          spokenValue: formatLensName(lens, settings.focalMm),
        }
      : {
          label: formatMessage(messages.lens),
          value: '',
          placeholder: formatMessage(messages.chooseLens),
        },
    filters: {
      label: formatMessage(messages.filters),
      value: settings.filterIds
        .flatMap(filterId => filters[filterId]?.name ?? [])
        .join(', '),
      placeholder: formatMessage(messages.none),
    },
    stop: getTextContent('stop'),
    focus: {
      label: formatMessage(messages.focus),
      value: formatFocus(settings, distanceUnit),
    },
    height: getTextContent('height'),
    tilt: getTextContent('tilt'),
    fps: getTextContent('fps'),
    shutter: getTextContent('shutter'),
    iso: getTextContent('iso'),
    whiteBalance: getTextContent('whiteBalance'),
    lut: {
      label: formatMessage(messages.lut),
      value: lut?.name ?? '',
      placeholder: formatMessage(messages.none),
    },
    notes: {
      label: formatMessage(messages.notes),
      value: settings.notes,
      placeholder: formatMessage(messages.addNote),
    },
  };
};
