import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { unparse } from 'papaparse';

import type { Schemas } from '../api/api-types';
import { useSelectedBranchId } from '../branch/use-branches';
import type { PickedFile } from '../device/device-adapters';
import { useUserServices } from '../services/services-context';
import { openReview, updateRow } from './review-actions';
import { createReviewRow, type Correction, type ReviewRow } from './review-row';

const TEXT_CONTENT_TYPE = 'text/plain; charset=utf-8';
const RESOLVE_LIST_KEY = ['resolveList'];

type ResolvedRows = Schemas['QuickOrderRow'][];
export type ListInput = { type: 'text'; text: string } | ({ type: 'file' } & PickedFile);

function useFetchRows(): (body: string | ArrayBuffer, contentType?: string) => Promise<ResolvedRows> {
  const { api } = useUserServices();
  const branchId = useSelectedBranchId();
  return async (body, contentType = TEXT_CONTENT_TYPE) =>
    (await api.post('/quick-order/resolve', { query: { branchId }, body, contentType })).rows;
}

/** Sends a list to the server and opens its review, also if the user has left the screen meanwhile. */
export function useResolveList(): UseMutationResult<ResolvedRows, Error, ListInput> {
  const { device, quickOrder } = useUserServices();
  const fetchRows = useFetchRows();
  return useMutation({
    mutationKey: RESOLVE_LIST_KEY,
    mutationFn: async (input: ListInput) =>
      input.type === 'text' ? fetchRows(input.text) : fetchRows(await input.readBytes(), input.mimeType),
    onSuccess: (rows, input) => openReview(quickOrder, input, rows),
    onError: () => device.playHaptic('error'),
  });
}

/** Also true for a request that an earlier visit to the screen has started. */
export function useIsResolvingList(): boolean {
  return useIsMutating({ mutationKey: RESOLVE_LIST_KEY }) > 0;
}

/** Under a header, the server does not have to guess which number is the quantity. */
function formatCorrection({ identifier, quantityText }: Correction): string {
  if (quantityText.trim() === '') return identifier;
  return unparse({ fields: ['Item', 'Quantity'], data: [[identifier, quantityText]] });
}

/** Resolves a correction and replaces `row` with the result, which keeps the row's number and text. */
export function useCorrectRow(row: ReviewRow): UseMutationResult<void, Error, Correction> {
  const { quickOrder } = useUserServices();
  const fetchRows = useFetchRows();
  const { id, rowNumber, rawText } = row;

  async function correctRow(correction: Correction): Promise<void> {
    const { source } = quickOrder.reviewStore.getState();
    const [resolvedRow] = await fetchRows(formatCorrection(correction));
    if (quickOrder.reviewStore.getState().source !== source) return;

    const result = resolvedRow ?? {
      ...row,
      ...correction,
      status: 'notFound',
      problem: null,
      candidates: [],
    };
    updateRow(quickOrder, id, createReviewRow({ ...result, rowNumber, rawText }, id));
  }

  return useMutation({ mutationFn: correctRow });
}
