import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {findUnloggedCameras} from '../../domain/logOffers';
import type {TakeBlocker} from '../../domain/nextTake';
import {formatSlateLabel} from '../../domain/slate';
import {useAppDispatch, useServices} from '../../store/hooks';
import type {LogSnapshot} from '../../store/logSelectors';
import {startNextSetup} from '../../store/logSlateThunks';
import {undoReload} from '../../store/logPositionThunks';
import type {StartedRoll} from '../../store/logPositionThunks';
import {logTakes, undoLoggedTakes} from '../../store/logThunks';
import type {LoggedTakes, LogScope} from '../../store/logThunks';
import {useAction} from '../shell/useAction';
import {useNotice} from '../shell/useNotice';
import type {LogSheet, SlateStep} from './LogSheet';
import {messages} from './messages';

const UNDO_TIMEOUT_MS = 10_000;

export interface Slating {
  /** The step that `undoStep` reverts; `null` when Undo is not offered. */
  undoableStep: LoggedTakes | StartedRoll | null;
  offerUndo: (step: Slating['undoableStep']) => void;
  undoStep: () => void;
  /** Resolves to whether takes were logged; otherwise it asks for what is missing. */
  logNextTakes: (scope: LogScope) => Promise<boolean>;
  /** `performStep`, after offering to log a note or circle that it would discard. */
  requestStep: (step: SlateStep) => void;
  performStep: (step: SlateStep) => void;
}

/** The behaviour of the Next Take, New Setup and New Scene buttons, and of Undo. */
export const useSlating = (
  {context, position}: LogSnapshot,
  setSheet: (sheet: LogSheet | null) => void,
): Slating => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const runAction = useAction();
  const {showError} = useNotice();
  const [lastStep, setLastStep] = useState<Slating['undoableStep']>(null);
  const projectId = context.project.id;
  const hasSlate = formatSlateLabel(position.slate) !== '';

  useEffect(() => {
    if (!lastStep) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setLastStep(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [lastStep]);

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
        setLastStep(result);
        isLogged = true;
      },
      {failureMessage: messages.takeNotSaved},
    );
    return isLogged;
  };

  const undoStep = (): void => {
    if (lastStep) {
      haptics.playFeedback('selection');
      runAction(() =>
        dispatch(
          'takes' in lastStep
            ? undoLoggedTakes(projectId, lastStep)
            : undoReload(projectId, lastStep),
        ),
      );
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
    undoableStep:
      lastStep?.camerasAfter === context.logState.cameras ? lastStep : null,
    offerUndo: setLastStep,
    undoStep,
    logNextTakes,
    requestStep,
    performStep,
  };
};
