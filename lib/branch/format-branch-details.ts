import { formatAddress } from '../address/format-address';
import type { Schemas } from '../api/api-types';

/** Returns the address, with the opening hours on a second line. */
export function formatBranchDetails(branch: Schemas['Branch']): string {
  return `${formatAddress(branch)}\n${branch.openingHours}`;
}
