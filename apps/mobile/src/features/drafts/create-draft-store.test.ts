import { getDeviceState } from '@planner/core/database/device-state';
import { createTestContext } from '@planner/test/create-test-context';
import { waitFor } from '@testing-library/react-native';
import { createDraftStore } from './create-draft-store';

async function createAccount() {
  return { ...(await createTestContext()), services: { reportError: console.error } };
}

function waitForStoredText(account, expected) {
  return waitFor(async () => expect(await getDeviceState(account, 'draft:log')).toBe(expected));
}

test('a submission stays in the stored draft until its save has finished', async () => {
  const account = await createAccount();
  const store = createDraftStore(account, 'log');
  store.setText('first');
  store.submitText(() => new Promise(() => {}));

  store.setText('second');

  await waitForStoredText(account, 'first second');
});

test('keystrokes that arrive before a write starts share that write', async () => {
  const account = await createAccount();
  const listener = jest.fn();
  account.subscribeToChanges(listener);

  ['a', 'ab', 'abc'].forEach(createDraftStore(account, 'log').setText);

  await waitForStoredText(account, 'abc');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a failed submission returns in front of the text typed since', async () => {
  const store = createDraftStore(await createAccount(), 'log');
  store.setText('first');

  await store.submitText(async () => {
    store.setText('second');
    return false;
  });

  expect(store.getText()).toBe('first second');
});
