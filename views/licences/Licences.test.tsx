import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {Licences} from './Licences';

it.each([
  ['a font', 'Inter, OFL-1.1', /SIL OPEN FONT LICENSE/],
  ['a library', 'react-native, MIT', /Copyright \(c\) Meta Platforms/],
])('shows the licence text of %s', async (_kind, rowName, expectedText) => {
  await renderScreen(<Licences />);

  fireEvent.press(screen.getByLabelText(rowName));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
