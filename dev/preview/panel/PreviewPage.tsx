import {useEffect, useRef, useState} from 'react';
import type {FC} from 'react';
import {LOOPBACK_HOST} from '../../backendAddress';
import type {PreviewControls} from '../previewControls';
import {AccountSection} from './AccountSection';
import {ChoiceGroup} from './ChoiceGroup';
import {DeviceSection} from './DeviceSection';
import {InboxSection} from './InboxSection';

const SCREEN_SIZES = {
  '360×640': {width: 360, height: 640},
  '390×844': {width: 390, height: 844},
  '430×932': {width: 430, height: 932},
};
type SizeName = keyof typeof SCREEN_SIZES;
const SIZE_NAMES: SizeName[] = ['360×640', '390×844', '430×932'];

/** Another origin has its own storage, so it is another phone. */
const getOtherPhoneUrl = (): string => {
  const host =
    location.hostname === LOOPBACK_HOST ? 'localhost' : LOOPBACK_HOST;
  return `http://${host}:${location.port}/`;
};

interface AppRun {
  startedAt: number;
  controls: PreviewControls;
}

export const PreviewPage: FC = () => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [appRun, setAppRun] = useState<AppRun | null>(null);
  const [sizeName, setSizeName] = useState<SizeName>('390×844');

  useEffect(() => {
    const onAppStart = () => {
      const controls = frameRef.current?.contentWindow?.previewControls;
      setAppRun(controls ? {startedAt: Date.now(), controls} : null);
    };
    window.addEventListener('appstart', onAppStart);
    return () => window.removeEventListener('appstart', onAppStart);
  }, []);

  const restartApp = (): void => {
    // The controls belong to the page that is being unloaded.
    setAppRun(null);
    frameRef.current?.contentWindow?.location.reload();
  };

  return (
    <main className="preview">
      <iframe
        ref={frameRef}
        title="Rollsheet"
        src="/app.html"
        style={SCREEN_SIZES[sizeName]}
      />
      {appRun && (
        <div className="panel" key={appRun.startedAt}>
          <AccountSection controls={appRun.controls} />
          <InboxSection onOpenLink={appRun.controls.handleLink} />
          <DeviceSection controls={appRun.controls}>
            <ChoiceGroup
              label="Screen"
              options={SIZE_NAMES}
              selected={sizeName}
              onSelect={setSizeName}
            />
            <div className="row">
              <button onClick={restartApp}>Restart the app</button>
              <a href={getOtherPhoneUrl()} target="_blank" rel="noreferrer">
                Open a second phone
              </a>
            </div>
          </DeviceSection>
        </div>
      )}
    </main>
  );
};
