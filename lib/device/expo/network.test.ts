import { setImmediate as flushPromises } from 'node:timers/promises';

import * as Network from 'expo-network';

import { subscribeToNetwork } from './network';

jest.mock('expo-network');

const network = jest.mocked(Network);

function subscribeWithState(initialState: Network.NetworkState) {
  network.getNetworkStateAsync.mockResolvedValue(initialState);
  network.addNetworkStateListener.mockReturnValue({ remove: jest.fn() });
  const reportedFlags: boolean[] = [];
  const unsubscribe = subscribeToNetwork((isConnected) => reportedFlags.push(isConnected));
  return { reportedFlags, unsubscribe };
}

function emitStateChange(state: Network.NetworkState) {
  network.addNetworkStateListener.mock.lastCall?.[0](state);
}

it('reports the initial state and each change', async () => {
  const { reportedFlags } = subscribeWithState({ isConnected: false });
  await flushPromises();

  emitStateChange({ isConnected: true });

  expect(reportedFlags).toEqual([false, true]);
});

it('treats an unknown state as connected', async () => {
  const { reportedFlags } = subscribeWithState({});

  await flushPromises();

  expect(reportedFlags).toEqual([true]);
});

it('ignores an initial state that arrives after a change', async () => {
  const { reportedFlags } = subscribeWithState({ isConnected: false });

  emitStateChange({ isConnected: true });
  await flushPromises();

  expect(reportedFlags).toEqual([true]);
});

it('ignores an initial state that arrives after unsubscribing', async () => {
  const { reportedFlags, unsubscribe } = subscribeWithState({ isConnected: true });

  unsubscribe();
  await flushPromises();

  expect(reportedFlags).toEqual([]);
});
