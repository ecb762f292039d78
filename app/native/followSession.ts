import {Navigation} from 'react-native-navigation';
import type {Unsubscribe} from '../../services/Unsubscribe';
import type {AppStore} from '../../store/types';
import {selectRootName} from '../createApp';
import type {RootName} from '../createApp';
import {createRootLayout} from './rootLayouts';

const replaceRoot = async (rootName: RootName): Promise<void> => {
  // On iOS, `setRoot` empties an open modal but leaves it on the screen.
  // Not awaited: UIKit drops the completion while a sheet is closing.
  void Navigation.dismissAllModals({
    animations: {dismissModal: {enabled: false}},
  });
  await Navigation.setRoot({root: createRootLayout(rootName)});
};

/** Sets the root for the current session, and again whenever that changes. */
export const followSession = (
  store: AppStore,
  onError: (error: unknown) => void,
): Unsubscribe => {
  let requestedRootName: RootName | null = null;
  // A root appears once it has rendered, so two at once could finish out of order.
  let rootChanges: Promise<unknown> = Promise.resolve();

  const updateRoot = (): void => {
    const rootName = selectRootName(store.getState());
    if (rootName !== null && rootName !== requestedRootName) {
      requestedRootName = rootName;
      rootChanges = rootChanges
        .then(() => replaceRoot(rootName))
        .catch(onError);
    }
  };

  updateRoot();
  return store.subscribe(updateRoot);
};
