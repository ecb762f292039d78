import type {IntlShape} from 'react-intl';
import type {Slate, Take} from '../../domain/rows';
import {formatSlateLabel} from '../../domain/slate';
import {messages} from './messages';

/** `24A take 3` or `24A false clip`. */
export const formatTakeLabel = (
  {formatMessage}: IntlShape,
  take: Slate & Pick<Take, 'takeNumber'>,
): string => {
  const {takeNumber} = take;
  return formatMessage(
    takeNumber === null ? messages.falseClipLabel : messages.takeLabel,
    {
      slate: formatSlateLabel(take) || formatMessage(messages.noSlate),
      takeNumber,
    },
  );
};
