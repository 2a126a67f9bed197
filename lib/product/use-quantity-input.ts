import { useState } from 'react';

import { getMaxQuantity, normalizeQuantity } from '@/domain/quantity';

import { useI18n } from '../i18n/i18n-context';
import { parseNumber } from '../i18n/parse-number';

type QuantityInputOptions = {
  product: { name: string; unit: string; packSize: number };
  qty: number;
  /** The quantity from which `qty` was derived, for the first note. */
  requestedQty?: number | null;
  /** Receives a valid quantity on every keystroke, so a tap on another button needs no blur first. */
  onChange: (qty: number) => void;
};

export type QuantityInput = {
  /** Props for the design system's `Stepper`. */
  stepperProps: {
    text: string;
    unit: string | undefined;
    labels: { input: string; increment: string; decrement: string; done: string };
    canIncrement: boolean;
    canDecrement: boolean;
    onChangeText: (text: string) => void;
    onCommit: () => void;
    onIncrement: () => void;
    onDecrement: () => void;
  };
  /** Tells the user why the quantity differs from the typed one. */
  note: string | null;
};

/** Holds state, so a recycled list row that calls it needs a `key`. */
export function useQuantityInput({
  product,
  qty,
  requestedQty = null,
  onChange,
}: QuantityInputOptions): QuantityInput {
  const { name, unit, packSize } = product;
  const { t, language, formatQuantity } = useI18n();
  const [draft, setDraft] = useState<{ text: string; qtyBeforeEdit: number } | null>(null);
  const [typedQty, setTypedQty] = useState(requestedQty);

  function changeText(text: string): void {
    const qtyBeforeEdit = draft?.qtyBeforeEdit ?? qty;
    const parsedQty = parseNumber(text, language);
    setDraft({ text, qtyBeforeEdit });
    setTypedQty(parsedQty);
    onChange(parsedQty === null ? qtyBeforeEdit : normalizeQuantity(parsedQty, packSize).qty);
  }

  function addPacks(packCount: number): void {
    setDraft(null);
    setTypedQty(null);
    onChange(normalizeQuantity(qty + packCount * packSize, packSize).qty);
  }

  function getNote(): string | null {
    if (typedQty === null) return null;
    const normalized = normalizeQuantity(typedQty, packSize);
    if (normalized.qty !== qty || normalized.adjustment === null) return null;
    if (normalized.adjustment === 'capped') return t.product.quantityCapped(formatQuantity(qty, unit));
    return t.product.quantityRoundedUp(formatQuantity(typedQty, unit), formatQuantity(packSize, unit));
  }

  return {
    stepperProps: {
      // Without grouping: deleting a digit of "1,000" would leave the decimal number "1,00".
      text: draft?.text ?? String(qty),
      unit: unit === 'pc' ? undefined : unit,
      labels: {
        input: t.product.quantityOf(name),
        increment: t.product.increaseQuantityOf(name),
        decrement: t.product.decreaseQuantityOf(name),
        done: t.common.done,
      },
      canIncrement: qty < getMaxQuantity(packSize),
      canDecrement: qty > packSize,
      onChangeText: changeText,
      onCommit: () => setDraft(null),
      onIncrement: () => addPacks(1),
      onDecrement: () => addPacks(-1),
    },
    note: getNote(),
  };
}
