import { useStore } from 'zustand';

import { useUserServices } from '../services/services-context';
import type { ReviewState } from './quick-order-stores';

export function useReview<Selected>(select: (review: ReviewState) => Selected): Selected {
  return useStore(useUserServices().quickOrder.reviewStore, select);
}
