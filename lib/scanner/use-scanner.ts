import { useEffect, useState } from 'react';

import { parseBarcode } from '@/domain/barcode';

import { useSelectedBranchId } from '../branch/use-branches';
import type { HapticKind } from '../device/device-adapters';
import type { ProductPreview } from '../product/product-preview';
import { useUserServices } from '../services/services-context';
import { createRepeatFilter } from './repeat-filter';
import { findScan, moveScanToCart, undoCapture } from './scan-actions';
import type { ScanResult } from './scan-result';
import {
  applyResolution,
  applyResult,
  INITIAL_SCANNER_STATE,
  type ScanMode,
  type ScannerState,
} from './scanner-state';

/** Every other outcome plays the error haptic. */
const HAPTIC_KINDS: Partial<Record<ScanResult['outcome'], HapticKind>> = {
  found: 'success',
  added: 'success',
  pending: 'success',
  ambiguous: 'selection',
};

export type Scanner = ScannerState & {
  isBusy: boolean;
  setMode: (mode: ScanMode) => void;
  /** Takes every report from the camera and drops the repeated ones. */
  handleCameraCode: (text: string) => void;
  submitCode: (text: string) => Promise<ScanResult>;
  chooseProduct: (code: string, product: ProductPreview) => void;
  closePickList: () => void;
  dismissFailure: () => void;
  undoLastCapture: () => void;
};

/** The state and actions of the scanner screen. */
export function useScanner(openProduct: (product: ProductPreview) => void): Scanner {
  const { analytics, cartStore, clock, device, scans } = useUserServices();
  const branchId = useSelectedBranchId();
  const [state, setState] = useState(INITIAL_SCANNER_STATE);
  const [requestCount, setRequestCount] = useState(0);
  const [isNewCode] = useState(() => createRepeatFilter(clock));
  // Clearing this set discards the results of the lookups that are still running.
  const [activeLookups] = useState(() => new Set<Promise<ScanResult>>());

  useEffect(() => () => activeLookups.clear(), [activeLookups]);
  useEffect(
    () => scans.subscribeToResolution((result) => setState((current) => applyResolution(current, result))),
    [scans],
  );

  function updateState(changes: Partial<ScannerState>): void {
    setState((current) => ({ ...current, ...changes }));
  }

  function showResult(result: ScanResult): void {
    device.playHaptic(HAPTIC_KINDS[result.outcome] ?? 'error');
    setState((current) => applyResult(current, result));
    if (result.outcome === 'found' || result.outcome === 'ambiguous') activeLookups.clear();
    if (result.outcome === 'found') openProduct(result.product);
  }

  async function processCode(text: string): Promise<ScanResult> {
    const barcode = parseBarcode(text);
    if ('error' in barcode) return { outcome: barcode.error };
    return state.mode === 'lookup'
      ? scans.lookUpCode(barcode.code, branchId)
      : scans.captureCode(barcode.code, branchId);
  }

  async function submitCode(text: string): Promise<ScanResult> {
    const request = processCode(text);
    activeLookups.add(request);
    setRequestCount((count) => count + 1);
    const result = await request;
    setRequestCount((count) => count - 1);
    analytics.trackEvent('codeScanned', { outcome: result.outcome });

    // The result of a capture is never discarded, because it may have changed the cart.
    const isActive = activeLookups.delete(request);
    if (isActive || state.mode === 'capture') showResult(result);
    return result;
  }

  function handleCameraCode(text: string): void {
    // The filter runs first, so that a code that stays in view behind the pick list does not count again.
    if (isNewCode(text) && state.ambiguousCode === null) void submitCode(text);
  }

  function setMode(mode: ScanMode): void {
    if (mode === state.mode) return;
    activeLookups.clear();
    setState({ ...INITIAL_SCANNER_STATE, mode });
  }

  function chooseProduct(code: string, product: ProductPreview): void {
    updateState({ ambiguousCode: null });
    const scan = findScan(cartStore, code);
    if (state.mode === 'lookup') openProduct(product);
    else if (scan) showResult(moveScanToCart(cartStore, scan, product));
  }

  function undoLastCapture(): void {
    if (state.lastCapture) undoCapture(cartStore, state.lastCapture);
    updateState({ lastCapture: null });
  }

  return {
    ...state,
    isBusy: requestCount > 0,
    setMode,
    handleCameraCode,
    submitCode,
    chooseProduct,
    closePickList: () => updateState({ ambiguousCode: null }),
    dismissFailure: () => updateState({ failure: null }),
    undoLastCapture,
  };
}
