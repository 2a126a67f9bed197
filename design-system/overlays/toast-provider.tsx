import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Action } from '../controls/button';
import type { MessageTone } from '../feedback/message-tones';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 8000;

export type ToastOptions = { message: string; tone?: MessageTone; action?: Action };

type Outlet = { id: string; priority: number };

type ToastState = { toast: ToastOptions | null; activeOutletId?: string };

type ToastActions = {
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
  /** Returns the function that unregisters `outlet`. */
  registerOutlet: (outlet: Outlet) => () => void;
};

export const ToastStateContext = createContext<ToastState>({ toast: null });
const ToastActionsContext = createContext<ToastActions | null>(null);

/** Holds one toast at a time. The most recently registered outlet of the highest priority renders it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [outlets, setOutlets] = useState<Outlet[]>([]);
  const activeOutletId = outlets[0]?.id;
  const state = useMemo(() => ({ toast, activeOutletId }), [toast, activeOutletId]);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (options) => {
        setToast(options);
        AccessibilityInfo.announceForAccessibility(options.message);
      },
      hideToast: () => setToast(null),
      registerOutlet: (outlet) => {
        setOutlets((current) => [outlet, ...current].sort((left, right) => right.priority - left.priority));
        return () => setOutlets((current) => current.filter((other) => other !== outlet));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  const actions = use(ToastActionsContext);
  if (!actions) throw new Error('useToast requires a DesignSystemProvider ancestor');
  return actions;
}
