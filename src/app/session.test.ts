import { EventEmitter } from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import { UnsupportedSchemaVersionError } from '../services/database/errors';
import { createSession } from './createSession';
import { signOutWhenExpired } from './signOutWhenExpired';

const flushPromises = () => new Promise(setImmediate);

function createAuth(accountId) {
  return {
    store: createStore(() => ({ account: { id: accountId } })),
    events: new EventEmitter(),
    signOut: jest.fn(),
    removeOrphanedAccount: jest.fn(),
  };
}

function startSession(auth) {
  const calls = [];
  const openAccount = jest.fn(async id => {
    calls.push(`open ${id}`);
    return { id, close: async () => calls.push(`close ${id}`) };
  });
  const eraseAccount = jest.fn(async id => calls.push(`erase ${id}`));
  const session = createSession({
    auth,
    openAccount,
    eraseAccount,
    onError: error => calls.push(error.message),
  });
  return { session, calls, openAccount, eraseAccount };
}

test('an account that signs out while it opens is closed and never shown', async () => {
  const auth = createAuth('a');
  const { session, calls } = startSession(auth);
  const shownIds = [];
  session.store.subscribe(
    ({ account }) => account && shownIds.push(account.id),
  );
  auth.store.setState({ account: null });
  auth.store.setState({ account: { id: 'b' } });
  await flushPromises();
  expect(calls).toEqual(['open a', 'close a', 'open b']);
  expect(shownIds).toEqual(['b']);
});

test('a deleted account is closed and then erased', async () => {
  const auth = createAuth('a');
  const { session, calls } = startSession(auth);
  await flushPromises();
  auth.events.emit('accountDeleted', 'a');
  auth.store.setState({ account: null });
  await flushPromises();
  expect(calls).toEqual(['open a', 'close a', 'erase a']);
  expect(session.store.getState().status).toBe('signedOut');
  expect(auth.removeOrphanedAccount).toHaveBeenCalledWith('a');
});

test('an account stays listed when erasing it fails', async () => {
  const auth = createAuth('a');
  startSession(auth).eraseAccount.mockRejectedValue(new Error('I/O error'));
  auth.events.emit('accountDeleted', 'a');
  await flushPromises();
  expect(auth.removeOrphanedAccount).not.toHaveBeenCalled();
});

test('an account that fails to open can be retried', async () => {
  const { session, openAccount } = startSession(createAuth('a'));
  openAccount.mockRejectedValueOnce(new Error('database or disk is full'));
  await flushPromises();
  expect(session.store.getState().status).toBe('failed');
  session.retry();
  await flushPromises();
  expect(session.store.getState().status).toBe('ready');
});

test('a database from a later version is told apart from other failures', async () => {
  const { session, openAccount } = startSession(createAuth('a'));
  openAccount.mockRejectedValueOnce(new UnsupportedSchemaVersionError(9, 1));
  await flushPromises();
  expect(session.store.getState().status).toBe('appOutdated');
});

test('an expired session ends only after the operator pauses and the points are stored', () => {
  const auth = createAuth('a');
  const store = createStore(() => ({ state: 'running' }));
  signOutWhenExpired(auth, { store });
  auth.store.setState({ isSessionExpired: true });
  store.setState({ state: 'paused', pauseCause: 'endOfPass' });
  store.setState({ state: 'interrupted', pauseCause: 'linkLost' });
  store.setState({
    state: 'paused',
    pauseCause: 'operator',
    isStorageFailing: true,
  });
  expect(auth.signOut).not.toHaveBeenCalled();
  store.setState({ isStorageFailing: false });
  store.setState({ state: 'stopped' });
  expect(auth.signOut).toHaveBeenCalledTimes(1);
});

test('a job that was already interrupted does not defer the end of a session', () => {
  const auth = createAuth('a');
  const store = createStore(() => ({
    state: 'interrupted',
    pauseCause: 'linkLost',
  }));
  signOutWhenExpired(auth, { store });
  auth.store.setState({ isSessionExpired: true });
  expect(auth.signOut).toHaveBeenCalledTimes(1);
});
