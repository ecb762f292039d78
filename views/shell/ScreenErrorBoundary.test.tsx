import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {renderScreen} from '../../dev/testing/renderScreen';
import {ScreenErrorBoundary} from './ScreenErrorBoundary';

const RENDER_ERROR = new Error('Render failed');
const FailingScreen = () => {
  throw RENDER_ERROR;
};

const renderFailingScreen = async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  jest.spyOn(services.crashReporter, 'reportError').mockImplementation();
  await renderScreen(
    <ScreenErrorBoundary exit="close">
      <FailingScreen />
    </ScreenErrorBoundary>,
    {services},
  );
  return services;
};

afterEach(() => jest.restoreAllMocks());

it('reports a render error', async () => {
  const {crashReporter} = await renderFailingScreen();
  expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('offers a way back', async () => {
  const {navigation} = await renderFailingScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Go back'}));
  expect(navigation.commands).toEqual([{type: 'close'}]);
});
