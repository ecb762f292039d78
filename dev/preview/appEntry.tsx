/** The entry of `app.html`: the app alone, filling the window as on a phone. */
import {createApp, selectRootName} from '../../app/createApp';
import type {RootName} from '../../app/createApp';
import {mountPage} from './mountPage';
import {Navigator} from './navigator/Navigator';
import {NoticeHost} from './NoticeHost';
import {createPreviewControls} from './previewControls';
import {createPreviewServices} from './services/createPreviewServices';
import {ShareDialog} from './services/ShareDialog';
import {StatusBar} from './StatusBar';
import './app.css';

const startPreview = async (): Promise<void> => {
  const services = createPreviewServices();
  const app = createApp(services);
  const controls = createPreviewControls(app, services);

  let rootName: RootName | null = null;
  app.store.subscribe(() => {
    const nextRootName = selectRootName(app.store.getState());
    if (nextRootName !== rootName) {
      rootName = nextRootName;
      services.navigation.setRoot(rootName);
    }
  });

  await mountPage(
    <>
      <StatusBar networkMode={services.networkMode} />
      <Navigator app={app} navigation={services.navigation} />
      <NoticeHost currentNotice={services.currentNotice} />
      <ShareDialog share={services.share} files={services.files} />
    </>,
  );
  await app.start();
  window.previewControls = controls;
  window.parent.dispatchEvent(new Event('appstart'));
};

startPreview().catch(reportError);
