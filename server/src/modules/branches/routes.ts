import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { createListSchema } from '../../http/schemas';
import { branchSchema } from './schemas';

export function createBranchRoutes({ branches }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/branches',
      operationId: 'listBranches',
      summary: 'List the branches by name',
      authentication: 'user',
      response: createListSchema(branchSchema),
      handle: () => ({ items: branches.listBranches() }),
    }),
  ];
}
