import type { Capture, ScanFailure, ScanResult } from './scan-result';

export type ScanMode = 'lookup' | 'capture';

export type ScannerState = {
  mode: ScanMode;
  /** Stays visible beside a failure, because a label often has a second barcode with no product. */
  lastCapture: Capture | null;
  failure: ScanFailure | null;
  /** The code whose pick list is open. */
  ambiguousCode: string | null;
};

export const INITIAL_SCANNER_STATE: ScannerState = {
  mode: 'lookup',
  lastCapture: null,
  failure: null,
  ambiguousCode: null,
};

export function applyResult(state: ScannerState, result: ScanResult): ScannerState {
  switch (result.outcome) {
    case 'found':
      return { ...state, failure: null };
    case 'ambiguous':
      return { ...state, failure: null, ambiguousCode: result.code };
    case 'added':
    case 'pending':
      return { ...state, failure: null, lastCapture: result };
    default:
      return { ...state, failure: result };
  }
}

/** Shows the result of a pending scan only in place of that scan. The cart lists the others. */
export function applyResolution(state: ScannerState, result: ScanResult): ScannerState {
  const { lastCapture } = state;
  if (lastCapture?.outcome !== 'pending' || lastCapture.code !== result.code) return state;
  return applyResult({ ...state, lastCapture: null }, result);
}
