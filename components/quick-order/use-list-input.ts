import { useState } from 'react';
import { useStore } from 'zustand';

import { useToast } from '@/design-system';
import {
  MAX_MATERIAL_LIST_BYTES,
  MAX_MATERIAL_LIST_MEGABYTES,
  MAX_MATERIAL_LIST_ROW_COUNT,
} from '@/domain/material-list-limits';
import { getErrorBody } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useResolveList, type ListInput } from '@/lib/quick-order/use-resolve-list';
import { useUserServices } from '@/lib/services/services-context';

/** File providers disagree on the type of a CSV file. */
const LIST_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/*',
  'text/csv',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/** The draft shares Android's 6 MB of storage with the cart. */
const MAX_DRAFT_LENGTH = 300_000;

type ListInputState = {
  text: string;
  errorMessage: string | null;
  setText: (text: string) => void;
  clearText: () => void;
  pasteText: () => Promise<void>;
  submitText: () => void;
  submitFile: () => Promise<void>;
};

export function useListInput(): ListInputState {
  const { device, quickOrder } = useUserServices();
  const { draftStore } = quickOrder;
  const { t, formatNumber } = useI18n();
  const { showToast, hideToast } = useToast();
  const text = useStore(draftStore, (draft) => draft.text);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate: resolveList } = useResolveList();
  const tooLargeMessage = t.quickOrder.tooLarge(
    formatNumber(MAX_MATERIAL_LIST_ROW_COUNT),
    MAX_MATERIAL_LIST_MEGABYTES,
  );

  function describeError(error: unknown): string {
    const code = getErrorBody(error)?.code;
    if (code === 'PAYLOAD_TOO_LARGE') return tooLargeMessage;
    return code === 'VALIDATION_FAILED' ? t.quickOrder.unreadable : getErrorMessage(error, t);
  }

  function submitList(input: ListInput): void {
    hideToast();
    setErrorMessage(null);
    resolveList(input, {
      onSuccess: (rows) => setErrorMessage(rows.length === 0 ? t.quickOrder.noRows : null),
      onError: (error) => setErrorMessage(describeError(error)),
    });
  }

  function setText(nextText: string): void {
    const isTooLarge = nextText.length > MAX_DRAFT_LENGTH;
    setErrorMessage(isTooLarge ? tooLargeMessage : null);
    if (!isTooLarge) draftStore.setState({ text: nextText });
  }

  function appendText(addedText: string): void {
    setText([draftStore.getState().text.trimEnd(), addedText].filter(Boolean).join('\n'));
  }

  function clearText(): void {
    setText('');
    showToast({
      message: t.quickOrder.cleared,
      action: { label: t.common.undo, onPress: () => appendText(text) },
    });
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await device.readClipboardText().catch(() => '');
    if (clipboardText.trim() === '') showToast({ message: t.quickOrder.clipboardEmpty });
    else appendText(clipboardText);
  }

  async function submitFile(): Promise<void> {
    const file = await device.pickFile(LIST_MIME_TYPES).catch(() => setErrorMessage(t.errors.unexpected));
    if (!file) return;
    if (file.byteCount > MAX_MATERIAL_LIST_BYTES) setErrorMessage(tooLargeMessage);
    else submitList({ type: 'file', ...file });
  }

  const submitText = (): void => submitList({ type: 'text', text });
  return { text, errorMessage, setText, clearText, pasteText, submitText, submitFile };
}
