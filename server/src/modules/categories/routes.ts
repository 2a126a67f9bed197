import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { createListSchema } from '../../http/schemas';
import { categorySchema } from './schemas';

export function createCategoryRoutes({ categories }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/categories',
      operationId: 'listCategories',
      summary: 'List the categories that contain products',
      authentication: 'user',
      response: createListSchema(categorySchema),
      handle: () => ({ items: categories.listCategories() }),
    }),
  ];
}
