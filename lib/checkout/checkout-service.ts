import { getErrorBody, isServerError } from '../api/api-error';
import type { Schemas } from '../api/api-types';
import { subtractOrderedLines } from '../cart/cart-lines';
import type { CartStore } from '../cart/cart-store';
import { canSubmitOrder, isOrderAttempt, type OrderAttempt } from '../cart/order-submission';
import { startBackgroundTask } from '../connectivity/background-task';
import { cacheSubmittedOrder } from '../order/order-cache';
import type { UserContext } from '../services/core-services';
import { clearOrderFields, loadDraftStore, type DraftStore } from './draft-store';
import { createOrderRequest, hasEqualContent, type OrderDetails } from './order-request';

export type CheckoutService = {
  draftStore: DraftStore;
  /** Orders the cart. Rejects if the server refuses; every other result is in the cart's `submission`. */
  submitOrder: (details: OrderDetails) => Promise<void>;
  /** Looks up the stored idempotency key now, instead of at the next automatic run. */
  reconcileOrder: () => Promise<void>;
  /** Records that the user has been told the outcome, which allows the next submission. */
  acknowledgeOutcome: () => void;
};

/** True if `error` proves that the request created no order, and does not point to an existing one. */
function isRefusal(error: unknown): boolean {
  const code = getErrorBody(error)?.code;
  return code !== undefined && code !== 'IDEMPOTENCY_KEY_REUSED' && !isServerError(error);
}

/**
 * Places each order exactly once. These are all transitions of the cart's `submission`:
 *
 *     submitOrder          idle, retryable → sending → placed, retryable or unknown
 *     reconcileOrder       unknown, notReceived, retryable → placed or placedEarlier
 *                          unknown → notReceived
 *     acknowledgeOutcome   placed, placedEarlier → idle
 *                          notReceived → retryable
 *     launch               sending → unknown
 */
export async function startCheckoutService(
  context: UserContext,
  cartStore: CartStore,
): Promise<CheckoutService> {
  const { analytics, api, device, queryClient, sessionSignal, userStorage } = context;
  const draftStore = await loadDraftStore(userStorage);

  function setAttemptStatus(attempt: OrderAttempt, status: OrderAttempt['status']): void {
    cartStore.setState({ submission: { ...attempt, status } });
  }

  function completeOrder(order: Schemas['Order'], status: 'placed' | 'placedEarlier'): void {
    cacheSubmittedOrder(queryClient, order);
    cartStore.setState(({ lines }) => ({
      lines: subtractOrderedLines(lines, order.lines),
      submission: { status, orderId: order.id, orderNumber: order.number },
    }));
    if (status === 'placed' || cartStore.getState().lines.length === 0) clearOrderFields(draftStore);
    analytics.trackEvent('orderSubmitted', { fulfilment: order.fulfilment, lineCount: order.lineCount });
  }

  async function sendAttempt(attempt: OrderAttempt): Promise<Schemas['Order']> {
    // The key has to be in storage before the server can see it.
    await cartStore.setState({ submission: attempt });
    return api.post('/orders', {
      header: { 'idempotency-key': attempt.idempotencyKey },
      body: attempt.request,
    });
  }

  async function submitOrder(details: OrderDetails): Promise<void> {
    const { lines, submission } = cartStore.getState();
    if (!canSubmitOrder(submission)) return;
    const attempt: OrderAttempt = {
      status: 'sending',
      idempotencyKey: isOrderAttempt(submission) ? submission.idempotencyKey : device.createUuid(),
      request: createOrderRequest(lines, details),
    };

    try {
      completeOrder(await sendAttempt(attempt), 'placed');
    } catch (error) {
      // The user's next session owns the stored cart, and reconciles the attempt.
      if (sessionSignal.aborted) return;
      if (isRefusal(error)) {
        setAttemptStatus(attempt, 'retryable');
        throw error;
      }
      setAttemptStatus(attempt, 'unknown');
      await reconcileOrder();
    }
  }

  /** Also runs after `notReceived`, because a request can reach the server later than its lookup. */
  async function lookUpOrder(): Promise<void> {
    const { submission } = cartStore.getState();
    if (!isOrderAttempt(submission) || submission.status === 'sending') return;

    const { idempotencyKey, request } = submission;
    const [summary] = (await api.get('/orders', { query: { idempotencyKey } })).items;
    const order = summary && (await api.get('/orders/{id}', { path: { id: summary.id } }));
    // The result says nothing about an attempt that started during the lookup.
    if (cartStore.getState().submission !== submission) return;

    if (order) completeOrder(order, hasEqualContent(order, request) ? 'placed' : 'placedEarlier');
    else if (submission.status === 'unknown') setAttemptStatus(submission, 'notReceived');
  }

  function acknowledgeOutcome(): void {
    const { submission } = cartStore.getState();
    if (!isOrderAttempt(submission)) cartStore.setState({ submission: { status: 'idle' } });
    else if (submission.status === 'notReceived') setAttemptStatus(submission, 'retryable');
  }

  const { submission: storedSubmission } = cartStore.getState();
  if (storedSubmission.status === 'sending') setAttemptStatus(storedSubmission, 'unknown');
  const reconcileOrder = startBackgroundTask(context, lookUpOrder);

  return { draftStore, submitOrder, reconcileOrder, acknowledgeOutcome };
}
