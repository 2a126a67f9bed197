import { createStore, type StoreApi } from 'zustand';

import { createApiClient } from '../api/api-client';
import type { Schemas } from '../api/api-types';
import { createAuthenticatedSender, type Tokens } from '../api/authenticated-requests';
import { RESPONSE_CACHE_KEY } from '../query/cache-persistence';
import type { CoreServices } from '../services/core-services';
import { startUserServices, type UserServices } from '../services/user-services';
import { createUserStorage } from '../storage/user-storage';
import { createAccountStore, type AccountStore } from './account-store';
import { deleteTokens, readTokens, writeTokens } from './token-storage';

/** Why the app, and not the user, ended a session. */
type SignOutReason = 'sessionExpired' | 'biometricsFailed' | 'enrolmentChanged';

export type SessionState = {
  status: 'restoring' | 'signedOut' | 'locked' | 'signedIn';
  signOutReason: SignOutReason | null;
  /** Stopped but still set after sign-out, because closing screens and sheets render once more. */
  userServices: UserServices | null;
};

export type Session = {
  store: StoreApi<SessionState>;
  accountStore: AccountStore;
  /** Resumes the stored session at launch, or reports `locked` if biometrics protect it. */
  restoreSession: () => Promise<void>;
  /** Resumes the stored session without a request, so it works offline. */
  resumeSession: () => Promise<void>;
  signIn: (credentials: Schemas['LoginRequest']) => Promise<void>;
  signOut: (reason?: SignOutReason) => Promise<void>;
  stopUserServices: () => void;
};

export function createSession(services: CoreServices): Session {
  const { publicApi, queryClient, sendRequest } = services;
  const { keyValueStorage, secureStorage } = services.device;
  const accountStore = createAccountStore(keyValueStorage);
  const store = createStore<SessionState>(() => ({
    status: 'restoring',
    signOutReason: null,
    userServices: null,
  }));
  let sessionController = new AbortController();

  function stopUserServices(): void {
    sessionController.abort();
    queryClient.clear();
  }

  async function openSession(user: Schemas['User'], initialTokens: Tokens): Promise<void> {
    stopUserServices();
    sessionController = new AbortController();
    const sessionSignal = sessionController.signal;
    const sendAuthenticatedRequest = createAuthenticatedSender({
      sendRequest,
      initialTokens,
      sessionSignal,
      onTokensRefreshed: (tokens) => writeTokens(secureStorage, tokens),
      onRefreshRefused: () => signOut('sessionExpired'),
    });
    const api = createApiClient(sendAuthenticatedRequest);
    const userStorage = createUserStorage(keyValueStorage, user.id);
    const userServices = await startUserServices({ ...services, api, userStorage, sessionSignal }, user);
    if (!sessionSignal.aborted) store.setState({ status: 'signedIn', signOutReason: null, userServices });
  }

  async function resumeSession(): Promise<void> {
    const { user } = accountStore.getState();
    const tokens = await readTokens(secureStorage);
    await (user && tokens ? openSession(user, tokens) : signOut());
  }

  async function restoreSession(): Promise<void> {
    await accountStore.persist.rehydrate();
    const { user, biometricUserId } = accountStore.getState();
    if (user && user.id === biometricUserId) store.setState({ status: 'locked' });
    else await resumeSession();
  }

  async function signIn(credentials: Schemas['LoginRequest']): Promise<void> {
    const { user, ...tokens } = await publicApi.post('/auth/login', { body: credentials });
    await discardStoredSession();
    await writeTokens(secureStorage, tokens);
    const lastLogin = { customerNumber: user.customerNumber, username: user.username };
    await accountStore.setState({ user, lastLogin, biometricFailureCount: 0 });
    await openSession(user, tokens);
  }

  async function discardStoredSession(): Promise<void> {
    const { user } = accountStore.getState();
    const tokens = await readTokens(secureStorage);
    await deleteTokens(secureStorage);
    if (user) await createUserStorage(keyValueStorage, user.id).removeItem(RESPONSE_CACHE_KEY);
    await accountStore.setState({ user: null });
    if (!tokens) return;
    // Sign-out never waits for the network. Unrevoked tokens exist nowhere any more, and expire.
    void Promise.allSettled([
      publicApi.post('/auth/logout', { body: { refreshToken: tokens.refreshToken } }),
    ]);
  }

  async function signOut(reason?: SignOutReason): Promise<void> {
    sessionController.abort();
    try {
      await discardStoredSession();
    } finally {
      store.setState({ status: 'signedOut', signOutReason: reason ?? null });
      stopUserServices();
    }
  }

  return { store, accountStore, restoreSession, resumeSession, signIn, signOut, stopUserServices };
}
