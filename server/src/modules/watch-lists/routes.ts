import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { branchQuerySchema, createListSchema, idParamsSchema } from '../../http/schemas';
import {
  editSchema,
  itemParamsSchema,
  watchListCreationSchema,
  watchListItemEditSchema,
  watchListItemsEditSchema,
  watchListItemsResultSchema,
  watchListRenameSchema,
  watchListSchema,
  watchListSummarySchema,
} from './schemas';

export function createWatchListRoutes({ products, watchLists }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/watchlists',
      operationId: 'listWatchLists',
      summary: "List the customer's watch lists, last edited first",
      authentication: 'user',
      response: createListSchema(watchListSummarySchema),
      handle: ({ user }) => ({ items: watchLists.listWatchLists(user.customerNumber) }),
    }),
    defineRoute({
      method: 'post',
      path: '/watchlists',
      operationId: 'createWatchList',
      summary: 'Create a watch list with an id that the client generated',
      authentication: 'user',
      request: { body: watchListCreationSchema },
      response: watchListSummarySchema,
      status: 201,
      errorStatuses: [404],
      handle: ({ user, body }) => watchLists.createWatchList(user.customerNumber, body),
    }),
    defineRoute({
      method: 'get',
      path: '/watchlists/{id}',
      operationId: 'getWatchList',
      summary: 'Get a watch list with its items',
      authentication: 'user',
      request: { params: idParamsSchema, query: branchQuerySchema },
      response: watchListSchema,
      handle: async ({ user, params, query }) =>
        watchLists.getWatchList(params.id, await products.loadBuyerContext(user, query.branchId)),
    }),
    defineRoute({
      method: 'patch',
      path: '/watchlists/{id}',
      operationId: 'renameWatchList',
      summary: 'Rename a watch list, unless it was renamed later',
      authentication: 'user',
      request: { params: idParamsSchema, body: watchListRenameSchema },
      response: watchListSummarySchema,
      handle: ({ user, params, body }) =>
        watchLists.renameWatchList(user.customerNumber, { ...params, ...body }),
    }),
    defineRoute({
      method: 'delete',
      path: '/watchlists/{id}',
      operationId: 'deleteWatchList',
      summary: 'Delete a watch list, unless it was edited later',
      authentication: 'user',
      request: { params: idParamsSchema, query: editSchema },
      handle: ({ user, params, query }) =>
        watchLists.deleteWatchList(user.customerNumber, { ...params, ...query }),
    }),
    defineRoute({
      method: 'patch',
      path: '/watchlists/{id}/items',
      operationId: 'setWatchListItems',
      summary: 'Set the quantities of several items, except those that were edited later',
      authentication: 'user',
      request: { params: idParamsSchema, body: watchListItemsEditSchema },
      response: watchListItemsResultSchema,
      handle: ({ user, params, body }) => {
        const errors = watchLists.setItems(user.customerNumber, { ...params, ...body });
        return { refusedArticleNumbers: [...errors.keys()] };
      },
    }),
    defineRoute({
      method: 'put',
      path: '/watchlists/{id}/items/{articleNumber}',
      operationId: 'setWatchListItem',
      summary: "Set an item's quantity, unless the item was edited later",
      authentication: 'user',
      request: { params: itemParamsSchema, body: watchListItemEditSchema },
      handle: ({ user, params, body }) => watchLists.setItem(user.customerNumber, { ...params, ...body }),
    }),
    defineRoute({
      method: 'delete',
      path: '/watchlists/{id}/items/{articleNumber}',
      operationId: 'removeWatchListItem',
      summary: 'Remove an item, unless it was edited later',
      authentication: 'user',
      request: { params: itemParamsSchema, query: editSchema },
      handle: ({ user, params, query }) =>
        watchLists.removeItem(user.customerNumber, { ...params, ...query }),
    }),
  ];
}
