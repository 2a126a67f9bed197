import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { useAppServices } from '../services/services-context';

export type FeedbackInput = Pick<Schemas['Feedback'], 'category' | 'message'>;

/** Sends as the signed-in user, so that the supplier can reply, or else as a guest. */
export function useSendFeedback(): UseMutationResult<void, Error, FeedbackInput> {
  const { clock, device, publicApi, session } = useAppServices();
  return useMutation({
    mutationFn: (input) => {
      const { status, userServices } = session.store.getState();
      const api = status === 'signedIn' && userServices ? userServices.api : publicApi;
      const body = { ...input, appVersion: device.appVersion, sentAt: clock.now().toISOString() };
      return api.post('/feedback', { body });
    },
  });
}
