import {useEffect} from 'react';
import type {FC} from 'react';
import {NoticeBanner} from '../../components/NoticeBanner';
import type {Notice} from '../../services/NoticeService';
import type {ObservableValue} from '../fakes/observableValue';
import {useObservedValue} from './useObservedValue';

const NOTICE_DURATION_MS = 6000;

interface NoticeHostProps {
  currentNotice: ObservableValue<Notice | null>;
}

export const NoticeHost: FC<NoticeHostProps> = ({currentNotice}) => {
  const notice = useObservedValue(currentNotice);
  useEffect(() => {
    const timer = setTimeout(currentNotice.setValue, NOTICE_DURATION_MS, null);
    return () => clearTimeout(timer);
  }, [currentNotice, notice]);
  const dismissNotice = () => currentNotice.setValue(null);
  return (
    notice && (
      <div className="notice" onClick={dismissNotice}>
        <NoticeBanner {...notice} onDismiss={dismissNotice} />
      </div>
    )
  );
};
