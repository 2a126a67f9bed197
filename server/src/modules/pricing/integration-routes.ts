import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { identifierSchema } from '../../http/schemas';
import { yieldToEventLoop } from '../../yield-to-event-loop';
import { customerParamsSchema } from '../customers/schemas';
import { customerPricesSchema, metalQuotationInputSchema } from './schemas';

/** Parsing, validating and storing a long price list each get their own turn of the event loop. */
async function yieldBeforeValidation(
  _request: Request,
  _response: Response,
  next: NextFunction,
): Promise<void> {
  await yieldToEventLoop();
  next();
}

export function createPricingIntegrationRoutes({ customers, pricing }: Services): Route[] {
  return [
    defineRoute({
      method: 'put',
      path: '/integration/customers/{customerNumber}/prices',
      operationId: 'replaceCustomerPrices',
      summary: 'Replace all discounts and article prices of a customer',
      authentication: 'apiKey',
      middleware: [yieldBeforeValidation],
      request: { params: customerParamsSchema, body: customerPricesSchema },
      handle: ({ params, body }) => {
        customers.assertExists(params.customerNumber);
        return pricing.replaceCustomerPrices(params.customerNumber, body);
      },
    }),
    defineRoute({
      method: 'put',
      path: '/integration/metal-quotations/{metalCode}',
      operationId: 'saveMetalQuotation',
      summary: "Set a metal's current quotation",
      authentication: 'apiKey',
      request: { params: z.object({ metalCode: identifierSchema }), body: metalQuotationInputSchema },
      handle: ({ params, body }) => pricing.saveMetalQuotation(params.metalCode, body),
    }),
  ];
}
