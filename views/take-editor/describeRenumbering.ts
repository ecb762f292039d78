import type {IntlShape} from 'react-intl';
import type {Take} from '../../domain/rows';
import {formatClip} from '../../domain/takeLabels';
import {messages} from './messages';

/** Says which clips move up when one is inserted at `clipNumber`. */
export const describeRenumbering = (
  {formatMessage}: IntlShape,
  clipNumber: number,
  displacedTakes: Take[],
): string => {
  const lastNumber = displacedTakes[displacedTakes.length - 1]?.clipNumber;
  if (lastNumber === undefined) {
    return formatMessage(messages.noRenumbering, {
      clip: formatClip(clipNumber),
    });
  }
  return formatMessage(
    lastNumber === clipNumber ? messages.renumberOne : messages.renumberMany,
    {
      first: formatClip(clipNumber),
      last: formatClip(lastNumber),
      newFirst: formatClip(clipNumber + 1),
      newLast: formatClip(lastNumber + 1),
    },
  );
};
