import type {FC, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectOpenProjectId} from '../../store/session';
import {ScreenErrorState} from './ScreenErrorState';
import type {ScreenExit} from './ScreenErrorState';

interface ScreenErrorBoundaryProps {
  /** The way back that the error state offers. */
  exit: ScreenExit;
  children: ReactNode;
}

export const ScreenErrorBoundary: FC<ScreenErrorBoundaryProps> = ({
  exit,
  children,
}) => {
  const {crashReporter} = useServices();
  const openProjectId = useAppSelector(selectOpenProjectId);
  return (
    <ErrorBoundary
      resetKeys={[openProjectId]}
      onError={error => crashReporter.reportError(error)}
      fallback={<ScreenErrorState exit={exit} />}>
      {children}
    </ErrorBoundary>
  );
};
