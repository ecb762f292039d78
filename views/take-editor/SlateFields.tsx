import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {TileGrid} from '../../components/TileGrid';
import type {Take} from '../../domain/rows';
import type {SlateCorrectionTexts} from '../../domain/slateForm';
import {typography} from '../../helpers/typography';
import {useAppSelector} from '../../store/hooks';
import {selectProject} from '../../store/rowSelectors';
import {useIsNarrowLayout} from '../take-fields/useIsNarrowLayout';
import {messages} from './messages';
import {SlateBox, SlateBoxError} from './SlateBox';

type FieldName = keyof SlateCorrectionTexts;

const KEYBOARD_TYPES = {
  episode: 'numbers-and-punctuation',
  scene: 'numbers-and-punctuation',
  setupSuffix: 'default',
  slateNumber: 'number-pad',
  takeNumber: 'number-pad',
  clipNumber: 'number-pad',
} as const;

/** The characters that fit a quarter of the narrowest screen. */
const MAX_SHORT_SCENE_LENGTH = 4;

interface SlateFieldsProps {
  take: Take;
  hasTakeNumber: boolean;
  isReadOnly: boolean;
}

export const SlateFields: FC<SlateFieldsProps> = ({
  take,
  hasTakeNumber,
  isReadOnly,
}) => {
  const {formatMessage} = useIntl();
  const isNarrow = useIsNarrowLayout();
  const isEpisodic = useAppSelector(
    state => selectProject(state, take.projectId)?.episodic,
  );
  const names = (
    [
      isEpisodic || take.episode !== null ? 'episode' : null,
      'scene',
      take.slateNumber === null ? 'setupSuffix' : 'slateNumber',
      hasTakeNumber ? 'takeNumber' : null,
      'clipNumber',
    ] satisfies (FieldName | null)[]
  ).filter(name => name !== null);

  const hasLongScene = (take.scene ?? '').length > MAX_SHORT_SCENE_LENGTH;
  const regularColumnCount = names.length === 4 ? 4 : 3;
  const columnCount = isNarrow || hasLongScene ? 2 : regularColumnCount;

  return (
    <>
      <TileGrid columnCount={columnCount}>
        {names.map(name => (
          <SlateBox
            key={name}
            name={name}
            label={formatMessage(messages[name])}
            placeholder="–"
            keyboardType={KEYBOARD_TYPES[name]}
            autoCapitalize="characters"
            selectTextOnFocus
            readOnly={isReadOnly}
            style={styles.text}
          />
        ))}
      </TileGrid>
      {names.map(name => (
        <SlateBoxError key={name} name={name} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  text: {
    paddingRight: 0,
    fontFamily: typography.subtitle.fontFamily,
    fontSize: 20,
  },
});
