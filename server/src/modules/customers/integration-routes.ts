import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { labelSchema } from '../../http/schemas';
import { userInputSchema } from '../users/schemas';
import { customerInputSchema, customerParamsSchema } from './schemas';

export function createCustomerIntegrationRoutes({ credentials, customers, users }: Services): Route[] {
  return [
    defineRoute({
      method: 'put',
      path: '/integration/customers/{customerNumber}',
      operationId: 'saveCustomer',
      summary: 'Create or update a customer',
      authentication: 'apiKey',
      request: { params: customerParamsSchema, body: customerInputSchema },
      handle: ({ params, body }) => customers.saveCustomer(params.customerNumber, body),
    }),
    defineRoute({
      method: 'put',
      path: '/integration/customers/{customerNumber}/users/{username}',
      operationId: 'saveUser',
      summary: "Create or update a user. A new password or disabling revokes the user's sessions.",
      authentication: 'apiKey',
      request: { params: customerParamsSchema.extend({ username: labelSchema }), body: userInputSchema },
      handle: async ({ params, body }) => {
        customers.assertExists(params.customerNumber);
        const userId = users.saveUser(params, body.defaultBranchId);
        await credentials.setCredentials(userId, body);
      },
    }),
  ];
}
