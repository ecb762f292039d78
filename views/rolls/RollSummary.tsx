import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {CameraBadge} from '../../components/CameraBadge';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import type {Camera, Roll} from '../../domain/rows';
import {messages} from './messages';
import {RollStatusButton} from './RollStatusButton';

interface RollSummaryProps {
  roll: Roll;
  camera: Camera | undefined;
  canWrite: boolean;
}

/** The camera and status of an existing roll. */
export const RollSummary: FC<RollSummaryProps> = ({roll, camera, canWrite}) => {
  const {formatMessage} = useIntl();
  return (
    <ListCard>
      <ListRow
        leading={camera && <CameraBadge letter={camera.letter} size={32} />}
        title={formatMessage(messages[roll.status])}
        subtitle={formatMessage(messages[`${roll.status}Hint`])}
        trailing={canWrite && <RollStatusButton roll={roll} />}
      />
    </ListCard>
  );
};
