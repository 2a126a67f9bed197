import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { branchInputSchema } from './schemas';

export function createBranchIntegrationRoutes({ branches }: Services): Route[] {
  return [
    defineRoute({
      method: 'put',
      path: '/integration/branches/{id}',
      operationId: 'saveBranch',
      summary: 'Create or replace a branch',
      authentication: 'apiKey',
      request: { params: idParamsSchema, body: branchInputSchema },
      handle: ({ params, body }) => branches.saveBranch(params.id, body),
    }),
  ];
}
