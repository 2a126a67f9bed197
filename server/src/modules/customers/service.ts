import { eq } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { customers } from '../../db/schema/customers';
import { runInTransaction } from '../../db/statements';
import { NotFoundError } from '../../http/errors';
import type { AddressService } from '../addresses/service';
import type { CustomerInput } from './schemas';

export class CustomerService {
  constructor(
    private readonly database: Database,
    private readonly addresses: AddressService,
  ) {}

  assertExists(customerNumber: string): void {
    const customer = this.database
      .select()
      .from(customers)
      .where(eq(customers.customerNumber, customerNumber))
      .get();
    if (!customer) throw new NotFoundError('Customer', customerNumber);
  }

  saveCustomer(customerNumber: string, { companyName, addresses }: CustomerInput): void {
    runInTransaction(this.database, () => {
      this.database
        .insert(customers)
        .values({ customerNumber, companyName })
        .onConflictDoUpdate({ target: customers.customerNumber, set: { companyName } })
        .run();
      if (addresses) this.addresses.replaceErpAddresses(customerNumber, addresses);
    });
  }
}
