import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildProjectRows,
  buildRecipient,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {enterText, pressButton} from '../../dev/testing/screenActions';
import {buildParticipantRows} from '../../dev/testing/participantRows';
import {renderScreen} from '../../dev/testing/renderScreen';
import {Distribution} from './Distribution';

const RECIPIENTS = [buildRecipient({email: 'post@example.com'})];

const renderDistribution = (
  rows = buildProjectRows({recipients: RECIPIENTS}),
) => renderScreen(<Distribution projectId={PROJECT_ID} />, {rows});

const submitAddresses = async (text: string) => {
  await enterText('Add recipients', text);
  await pressButton('Add');
};

describe('Distribution', () => {
  it('says how many addresses were new and how many were repeats', async () => {
    const {services} = await renderDistribution();

    await submitAddresses('POST@example.com; dit@example.com');

    await waitFor(() =>
      expect(services.notices.shownNotices.at(-1).message).toBe(
        '1 recipient added. 1 was already on the list.',
      ),
    );
  });

  it('leaves only the bad entries in the field', async () => {
    await renderDistribution();

    await submitAddresses('dit@example.com, vfx@example');

    await waitFor(() =>
      expect(screen.getByLabelText('Add recipients')).toHaveDisplayValue(
        'vfx@example',
      ),
    );
  });

  it('names the first bad entry', async () => {
    await renderDistribution();

    await submitAddresses('dit@example.com, vfx@example, sound');

    expect(
      await screen.findByText(/“vfx@example” and 1 more are not/),
    ).toBeOnTheScreen();
  });

  it('keeps the typed addresses when storage fails', async () => {
    const {services} = await renderDistribution();
    services.storage.faults.failCalls('setMany');

    await submitAddresses('dit@example.com');

    await waitFor(() => expect(services.notices.shownNotices).toHaveLength(1));
    expect(screen.getByLabelText('Add recipients')).toHaveDisplayValue(
      'dit@example.com',
    );
  });

  it('pastes the clipboard after what was typed', async () => {
    const {services} = await renderDistribution();
    services.clipboard.text = 'vfx@example.com';
    await enterText('Add recipients', 'dit@example.com');

    await pressButton('Paste a list');

    expect(screen.getByLabelText('Add recipients')).toHaveProp(
      'value',
      'dit@example.com\nvfx@example.com',
    );
  });

  it('refuses a clipboard over 1 MB', async () => {
    const {services} = await renderDistribution();
    services.clipboard.text = 'a'.repeat(1_000_001);

    await pressButton('Paste a list');

    await waitFor(() =>
      expect(services.notices.shownNotices.at(-1).message).toMatch(/too long/),
    );
  });

  it('inserts a token at the cursor', async () => {
    await renderDistribution();
    await enterText('Subject', 'Day report');
    fireEvent(screen.getByLabelText('Subject'), 'selectionChange', {
      nativeEvent: {selection: {start: 3, end: 3}},
    });

    await pressButton('Insert Day in Subject');

    expect(screen.getByLabelText('Subject')).toHaveDisplayValue(
      'Day {day} report',
    );
  });

  it('shows the example as the subject is typed', async () => {
    await renderDistribution();

    await enterText('Subject', '{project} D{day} {date}');

    expect(screen.getByText('Proj D1 14 Jan 2026')).toBeOnTheScreen();
  });

  it('offers a writer no edit', async () => {
    await renderDistribution(
      buildParticipantRows('write', {recipients: RECIPIENTS}),
    );

    expect(
      screen.queryAllByRole('button', {name: /^(Add|Paste|Remove|Insert)/}),
    ).toEqual([]);
  });
});
