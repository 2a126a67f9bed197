import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { createListSchema } from '../../http/schemas';
import { addressInputSchema, addressSchema } from './schemas';

export function createAddressRoutes({ addresses }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/addresses',
      operationId: 'listAddresses',
      summary: "List the customer's delivery addresses",
      authentication: 'user',
      response: createListSchema(addressSchema),
      handle: ({ user }) => ({ items: addresses.listAddresses(user.customerNumber) }),
    }),
    defineRoute({
      method: 'post',
      path: '/addresses',
      operationId: 'addAddress',
      summary: 'Add a delivery address',
      authentication: 'user',
      request: { body: addressInputSchema },
      response: addressSchema,
      status: 201,
      handle: ({ user, body }) => addresses.addUserAddress(user.customerNumber, body),
    }),
  ];
}
