import type { AxiosInstance } from 'axios';

import { calculateMetalSurchargeCents } from '@/domain/metal-surcharge';
import { applyDiscount } from '@/domain/money';

import { TEST_LOGINS } from '../../test-logins';
import type { Article } from '../catalog/article';
import { getArticleByName } from '../catalog/common-articles';
import { COPPER } from '../catalog/copper';
import type { DiscountGroup } from '../catalog/product-family';

type CustomerRole = 'established' | 'newCustomer';

/** What a quote grants on top of the customer's discount. */
const PROJECT_DISCOUNT_BASIS_POINTS = 600;

const DISCOUNT_BASIS_POINTS: Record<DiscountGroup, Record<CustomerRole, number>> = {
  CABLE: { established: 4000, newCustomer: 2000 },
  PROTECTION: { established: 6000, newCustomer: 4000 },
  INSTALLATION: { established: 3500, newCustomer: 2000 },
  LIGHTING: { established: 3800, newCustomer: 2000 },
  TOOLS: { established: 1800, newCustomer: 1000 },
  BUILDING: { established: 3000, newCustomer: 1500 },
  SATELLITE: { established: 3200, newCustomer: 1500 },
  AUTOMATION: { established: 3400, newCustomer: 1500 },
  RENEWABLE: { established: 2200, newCustomer: 1000 },
};

const NEGOTIATED_PRICES: Record<CustomerRole, { name: string; priceCents: number }[]> = {
  established: [
    { name: 'Socket outlet, gloss white', priceCents: 395 },
    { name: 'Smoke alarm, 10-year battery, stand-alone', priceCents: 1490 },
  ],
  newCustomer: [],
};

async function putCustomerPrices(erp: AxiosInstance, role: CustomerRole): Promise<void> {
  await erp.put(`/integration/customers/${TEST_LOGINS[role].customerNumber}/prices`, {
    discounts: Object.entries(DISCOUNT_BASIS_POINTS).map(([discountGroup, basisPoints]) => ({
      discountGroup,
      discountBasisPoints: basisPoints[role],
    })),
    articlePrices: NEGOTIATED_PRICES[role].map(({ name, priceCents }) => {
      const { articleNumber, priceUnit } = getArticleByName(name);
      return { articleNumber, priceCents, priceUnit };
    }),
  });
}

export async function putPrices(erp: AxiosInstance): Promise<void> {
  await erp.put(`/integration/metal-quotations/${COPPER.metalCode}`, COPPER.quotation);
  await putCustomerPrices(erp, 'established');
  await putCustomerPrices(erp, 'newCustomer');
}

/** Returns the established customer's quote price per price unit. A quote price includes the metal surcharge. */
export function calculateQuotePriceCents(article: Article): number {
  if (article.listPriceCents === null) {
    throw new Error(`Cannot quote an article without a list price: articleNumber=${article.articleNumber}`);
  }
  const discountBasisPoints =
    DISCOUNT_BASIS_POINTS[article.discountGroup].established + PROJECT_DISCOUNT_BASIS_POINTS;
  const copperContent = {
    weightKgPer1000Units: article.copperKgPerKm ?? 0,
    basePriceCentsPer100Kg: COPPER.basePriceCentsPer100Kg,
  };
  const surchargeCents = calculateMetalSurchargeCents(copperContent, COPPER.quotation, article.priceUnit);
  return applyDiscount(article.listPriceCents, discountBasisPoints) + surchargeCents;
}
