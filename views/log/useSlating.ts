import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {findUnloggedCameras} from '../../domain/logOffers';
import type {TakeBlocker} from '../../domain/nextTake';
import {formatSlateLabel} from '../../domain/slate';
import {useAppDispatch, useServices} from '../../store/hooks';
import type {LogSnapshot} from '../../store/logSelectors';
import {startNextSetup} from '../../store/logSlateThunks';
import {logTakes, undoLoggedTakes} from '../../store/logThunks';
import type {LoggedTakes, LogScope} from '../../store/logThunks';
import {useAction} from '../shell/useAction';
import {useNotice} from '../shell/useNotice';
import type {LogSheet, SlateStep} from './LogSheet';
import {messages} from './messages';

const UNDO_TIMEOUT_MS = 10_000;

export interface Slating {
  /** The takes that `undoTakes` deletes; `null` when Undo is not offered. */
  undoableTakes: LoggedTakes['takes'] | null;
  /** Resolves to whether takes were logged; otherwise it asks for what is missing. */
  logNextTakes: (scope: LogScope) => Promise<boolean>;
  undoTakes: () => void;
  /** `performStep`, after offering to log a note or circle that it would discard. */
  requestStep: (step: SlateStep) => void;
  performStep: (step: SlateStep) => void;
}

/** The behaviour of the Next Take, New Setup and New Scene buttons. */
export const useSlating = (
  {context, position}: LogSnapshot,
  setSheet: (sheet: LogSheet | null) => void,
): Slating => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const runAction = useAction();
  const {showError} = useNotice();
  const [logged, setLogged] = useState<LoggedTakes | null>(null);
  const projectId = context.project.id;
  const hasSlate = formatSlateLabel(position.slate) !== '';

  useEffect(() => {
    if (!logged) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setLogged(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [logged]);

  const resolveBlocker = (blocker: TakeBlocker): void => {
    switch (blocker.reason) {
      case 'noCamera':
        return setSheet(null);
      case 'noDay':
        return setSheet({name: 'day'});
      case 'noScene':
        return setSheet({name: 'scene'});
      case 'noOpenRoll':
        return setSheet({name: 'roll', cameraId: blocker.cameraId});
      case 'numberOutOfRange':
        showError(formatMessage(messages.numberOutOfRange));
        return setSheet({name: 'slate'});
    }
  };

  const logNextTakes = async (scope: LogScope): Promise<boolean> => {
    let isLogged = false;
    await runAction(
      async () => {
        const result = await dispatch(logTakes(projectId, scope));
        if ('reason' in result) {
          haptics.playFeedback('error');
          resolveBlocker(result);
          return;
        }
        haptics.playFeedback('success');
        setLogged(result);
        isLogged = true;
      },
      {failureMessage: messages.takeNotSaved},
    );
    return isLogged;
  };

  const undoTakes = (): void => {
    if (logged) {
      haptics.playFeedback('selection');
      runAction(() => dispatch(undoLoggedTakes(projectId, logged)));
    }
  };

  const performStep = (step: SlateStep): void => {
    if (step === 'scene' || !hasSlate) {
      setSheet({name: 'scene'});
      return;
    }
    setSheet(null);
    haptics.playFeedback('selection');
    runAction(() => dispatch(startNextSetup(projectId)));
  };

  const requestStep = (step: SlateStep): void => {
    if (hasSlate && findUnloggedCameras(context, position).length > 0) {
      setSheet({name: 'unlogged', step});
    } else {
      performStep(step);
    }
  };

  return {
    undoableTakes:
      logged?.camerasAfter === context.logState.cameras ? logged.takes : null,
    logNextTakes,
    undoTakes,
    requestStep,
    performStep,
  };
};
