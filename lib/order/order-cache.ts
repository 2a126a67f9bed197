// SEAM: its owner replaces this file.
import type { QueryClient } from '@tanstack/react-query';
import type { Schemas } from '../api/api-types';
/** Stores a new order's detail and invalidates ['orders'], ['quotes'] and ['home']. */
export function cacheSubmittedOrder(_queryClient: QueryClient, _order: Schemas['Order']): void {}
