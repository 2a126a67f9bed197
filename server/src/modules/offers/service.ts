import { and, eq, gte, isNull, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { offers } from '../../db/schema/offers';
import { NotFoundError } from '../../http/errors';
import type { SupplierClock } from '../../supplier-clock';
import type { BuyerContext, ProductService } from '../products/service';
import type { Offer, OfferDetail, OfferInput } from './schemas';

export class OfferService {
  private readonly selectValid;

  constructor(
    private readonly database: Database,
    private readonly clock: SupplierClock,
    private readonly products: ProductService,
  ) {
    const today = sql.placeholder('today');
    this.selectValid = database
      .select()
      .from(offers)
      .where(and(gte(offers.validUntil, today), or(isNull(offers.validFrom), lte(offers.validFrom, today))))
      .orderBy(offers.validUntil, offers.id)
      .prepare();
  }

  /** Returns the offers that are valid today, the one that ends first at the top. */
  listCurrentOffers(): Offer[] {
    return this.selectValid.all({ today: this.clock.getToday() });
  }

  getCurrentOffer(offerId: string, buyer: BuyerContext): OfferDetail {
    const offer = this.listCurrentOffers().find(({ id }) => id === offerId);
    if (!offer) throw new NotFoundError('Offer', offerId);
    return { ...offer, products: this.products.listProducts(offer.articleNumbers, buyer) };
  }

  saveOffer(id: string, { validFrom = null, articleNumbers, ...content }: OfferInput): void {
    const row = { id, ...content, validFrom, articleNumbers: [...new Set(articleNumbers)] };
    this.database.insert(offers).values(row).onConflictDoUpdate({ target: offers.id, set: row }).run();
  }

  deleteOffer(id: string): void {
    this.database.delete(offers).where(eq(offers.id, id)).run();
  }
}
