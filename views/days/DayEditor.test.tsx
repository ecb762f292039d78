import {screen} from '@testing-library/react-native';
import {buildProjectRows, DAY_ID, PROJECT_ID} from '../../dev/testing/builders';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../dev/testing/screenActions';
import {buildParticipantRows} from '../../dev/testing/participantRows';
import {renderScreen, SCREEN_ID} from '../../dev/testing/renderScreen';
import {DayEditor} from './DayEditor';

const renderEditor = (dayId: string | null, rows = buildProjectRows()) =>
  renderScreen(<DayEditor projectId={PROJECT_ID} dayId={dayId} />, {rows});

describe('DayEditor', () => {
  it('proposes the next day number', async () => {
    await renderEditor(null);

    expect(screen.getByLabelText('Day number')).toHaveDisplayValue('2');
  });

  it('proposes Day 1 for a new unit', async () => {
    await renderEditor(null);

    await pressControl('checkbox', '2nd Unit');

    expect(screen.getByLabelText('Day number')).toHaveDisplayValue('1');
  });

  it('keeps the spaces of a unit name while it is typed', async () => {
    await renderEditor(null);

    await enterText('Unit', 'Aerial ');

    expect(screen.getByLabelText('Unit')).toHaveProp('value', 'Aerial ');
  });

  it('refuses a day number that the unit has', async () => {
    await renderEditor(null);
    await enterText('Day number', '1');

    await pressButton('Save');

    expect(
      screen.getByText('This unit has already used Day 1.'),
    ).toBeOnTheScreen();
  });

  it('intercepts closing while an edit is unsaved', async () => {
    const {services} = await renderEditor(DAY_ID);

    await enterText('Day number', '3');

    expect(services.navigation.topBars.get(SCREEN_ID).isCloseIntercepted).toBe(
      true,
    );
  });

  it('disables the date for a reader', async () => {
    await renderEditor(DAY_ID, buildParticipantRows('read'));

    expect(screen.getByLabelText('Date')).toHaveProp('isDisabled', true);
  });
});
