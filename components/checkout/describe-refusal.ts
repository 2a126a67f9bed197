import { getErrorBody } from '@/lib/api/api-error';
import type { Dictionary } from '@/lib/i18n/dictionaries';
import { getErrorMessage } from '@/lib/i18n/error-message';

/** Returns the user's text for a refused order. It names the invalid field if the form has it. */
export function describeRefusal(error: unknown, t: Dictionary): string {
  const body = getErrorBody(error);
  if (body?.code !== 'VALIDATION_FAILED') return getErrorMessage(error, t);

  const labelsByField: Partial<Record<string, string>> = {
    addressId: t.checkout.deliveryAddress,
    branchId: t.home.yourBranch,
    note: t.checkout.note,
    reference: t.checkout.reference,
    requestedDate: t.checkout.requestedDate,
  };
  const label = body.details?.fields?.map(({ field }) => labelsByField[field]).find(Boolean);
  return label ? t.checkout.invalidField(label) : t.checkout.refusedMessage;
}
