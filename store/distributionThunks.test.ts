import times from 'lodash/times';
import {
  buildProjectRows,
  buildRecipient,
  PROJECT_ID,
} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {selectMailTemplate, selectRecipientAddresses} from './distribution';
import {
  addRecipients,
  moveRecipient,
  removeRecipient,
  saveMailTemplate,
} from './distributionThunks';

const toAddress = (name: string) => `${name}@example.com`;

/** Lists `a`, `b` and `c` at `positions`. */
const setUpList = async (positions = [0, 1, 2]) => {
  const recipients = ['a', 'b', 'c'].map((name, index) =>
    buildRecipient({email: toAddress(name), position: positions[index]}),
  );
  const {store} = await createTestStore({rows: buildProjectRows({recipients})});
  const getOrder = () =>
    selectRecipientAddresses(store.getState(), PROJECT_ID)
      .map(address => address[0])
      .join('');
  return {store, getOrder};
};

describe('addRecipients', () => {
  it('appends the new addresses in order', async () => {
    const {store, getOrder} = await setUpList();

    await store.dispatch(
      addRecipients(PROJECT_ID, ['z', 'a', 'd'].map(toAddress)),
    );

    expect(getOrder()).toBe('abczd');
  });

  it('appends an address that was removed', async () => {
    const {store, getOrder} = await setUpList();
    await store.dispatch(removeRecipient(PROJECT_ID, toAddress('a')));

    await store.dispatch(addRecipients(PROJECT_ID, [toAddress('a')]));

    expect(getOrder()).toBe('bca');
  });

  it('rejects a 201st recipient', async () => {
    const {store} = await setUpList();
    const addresses = times(198, index => toAddress(`crew${index}`));

    await expect(
      store.dispatch(addRecipients(PROJECT_ID, addresses)),
    ).rejects.toThrow('201 exceeds 200');
  });
});

describe('moveRecipient', () => {
  it.each([
    ['c', -1, 'acb'],
    ['a', 1, 'bac'],
    ['a', -1, 'abc'],
    ['c', 1, 'abc'],
  ])('moves %s by %i to give %s', async (name, offset, expected) => {
    const {store, getOrder} = await setUpList();

    await store.dispatch(moveRecipient(PROJECT_ID, toAddress(name), offset));

    expect(getOrder()).toBe(expected);
  });

  it('reorders rows that two devices gave the same position', async () => {
    const {store, getOrder} = await setUpList([5, 5, 5]);

    await store.dispatch(moveRecipient(PROJECT_ID, toAddress('c'), -1));

    expect(getOrder()).toBe('acb');
  });
});

describe('removeRecipient', () => {
  it('restores the position on undo', async () => {
    const {store, getOrder} = await setUpList();
    const undo = await store.dispatch(
      removeRecipient(PROJECT_ID, toAddress('b')),
    );

    await undo();

    expect(getOrder()).toBe('abc');
  });
});

describe('saveMailTemplate', () => {
  it('replaces the default template', async () => {
    const {store} = await setUpList();
    const template = {subject: 'Day {day}', message: ''};

    await store.dispatch(saveMailTemplate(PROJECT_ID, template));

    expect(selectMailTemplate(store.getState(), PROJECT_ID)).toEqual(template);
  });
});
