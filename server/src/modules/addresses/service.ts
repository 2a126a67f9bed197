import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { addresses } from '../../db/schema/customers';
import { prepareInsert, runInTransaction } from '../../db/statements';
import { NotFoundError, ValidationError } from '../../http/errors';
import { type Address, type AddressInput, MAX_ADDRESS_COUNT } from './schemas';

export class AddressService {
  private readonly selectByCustomer;
  private readonly insertAddress;

  constructor(private readonly database: Database) {
    const { id, name, street, postcode, city } = addresses;
    this.selectByCustomer = database
      .select({ id, name, street, postcode, city })
      .from(addresses)
      .where(eq(addresses.customerNumber, sql.placeholder('customerNumber')))
      .orderBy(addresses.source, sql`rowid`)
      .prepare();
    this.insertAddress = prepareInsert(database, addresses);
  }

  /** Returns the ERP's addresses in the ERP's order, then those that users added. */
  listAddresses(customerNumber: string): Address[] {
    return this.selectByCustomer.all({ customerNumber });
  }

  getAddress(customerNumber: string, addressId: string): Address {
    const address = this.listAddresses(customerNumber).find(({ id }) => id === addressId);
    if (!address) throw new NotFoundError('Address', addressId);
    return address;
  }

  /** Returns an equal address if one exists, so that a retried request adds no duplicate. */
  addUserAddress(customerNumber: string, input: AddressInput): Address {
    const existingAddresses = this.listAddresses(customerNumber);
    const equalAddress = existingAddresses.find((address) =>
      isDeepStrictEqual(address, { ...input, id: address.id }),
    );
    if (equalAddress) return equalAddress;
    if (existingAddresses.length >= MAX_ADDRESS_COUNT) {
      throw new ValidationError({
        field: 'body',
        message: `A customer has at most ${MAX_ADDRESS_COUNT} addresses`,
      });
    }

    const address = { id: randomUUID(), ...input };
    this.insertAddress({ ...address, customerNumber, source: 'user' });
    return address;
  }

  /** Keeps the addresses that users added, unless the ERP takes one over by sending its id. */
  replaceErpAddresses(customerNumber: string, erpAddresses: Address[]): void {
    const addressIds = erpAddresses.map(({ id }) => id);
    const isReplaced = or(eq(addresses.source, 'erp'), inArray(addresses.id, addressIds));
    runInTransaction(this.database, () => {
      this.database
        .delete(addresses)
        .where(and(eq(addresses.customerNumber, customerNumber), isReplaced))
        .run();
      for (const address of erpAddresses) this.insertAddress({ ...address, customerNumber, source: 'erp' });
    });
  }
}
