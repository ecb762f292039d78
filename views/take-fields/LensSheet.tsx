import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {CameraBadge} from '../../components/CameraBadge';
import {Sheet} from '../../components/Sheet';
import type {Lens} from '../../domain/rows';
import {useAppSelector} from '../../store/hooks';
import {selectLiveRows} from '../../store/rowSelectors';
import {LensFormSheet} from '../library/LensFormSheet';
import type {FieldSheetProps} from './FieldSheetProps';
import {LensOptions} from './LensOptions';
import {messages} from './messages';
import {ZoomSheet} from './ZoomSheet';

type ChosenLens = Pick<Lens, 'id' | 'focalMm' | 'focalMaxMm'>;

/** One tap chooses a prime; a zoom goes on to ask for its focal length. */
export const LensSheet: FC<FieldSheetProps> = props => {
  const {projectId, cameraLetter, takeLabel, settings, onChange, onClose} =
    props;
  const {formatMessage} = useIntl();
  const lenses = useAppSelector(state =>
    selectLiveRows(state, projectId, 'lenses'),
  );
  const [isAdding, setIsAdding] = useState(false);
  const [zoom, setZoom] = useState<{
    lens: ChosenLens;
    focalMm: number | null;
  } | null>(null);

  const chooseLens = (lens: ChosenLens | null): void => {
    const lensId = lens?.id ?? null;
    const focalMm = lensId === settings.lensId ? settings.focalMm : null;
    onChange({lensId, focalMm});
    if (lens && lens.focalMaxMm !== null) {
      setZoom({lens, focalMm});
    } else {
      onClose();
    }
  };

  if (zoom) {
    return (
      <ZoomSheet
        {...props}
        lens={zoom.lens}
        settings={{...settings, focalMm: zoom.focalMm}}
      />
    );
  }
  if (isAdding) {
    return (
      <LensFormSheet
        projectId={projectId}
        lens={null}
        onSaved={chooseLens}
        onClose={() => setIsAdding(false)}
      />
    );
  }
  const addAction = {
    label: formatMessage(messages.addLens),
    onPress: () => setIsAdding(true),
  };
  return (
    <Sheet
      title={formatMessage(messages.lensTitle, {takeLabel})}
      leading={<CameraBadge letter={cameraLetter} />}
      action={lenses.length > 0 ? addAction : undefined}
      footer={lenses.length === 0 && <Button {...addAction} />}
      isScrollable={false}
      onClose={onClose}>
      <LensOptions
        lenses={lenses}
        selectedId={settings.lensId}
        onSelect={chooseLens}
      />
    </Sheet>
  );
};
