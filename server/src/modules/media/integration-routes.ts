import { z } from 'zod';
import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { binaryBodySchema } from '../../http/schemas';
import { imageNameSchema, MAX_IMAGE_BYTES } from './schemas';

export function createMediaIntegrationRoutes({ media }: Services): Route[] {
  return [
    defineRoute({
      method: 'put',
      path: '/integration/media/{name}',
      operationId: 'saveImage',
      summary: 'Create or replace an image',
      authentication: 'apiKey',
      binaryBody: { contentTypes: ['image/*'], maxBytes: MAX_IMAGE_BYTES },
      request: { params: z.object({ name: imageNameSchema }), body: binaryBodySchema },
      handle: ({ params, body }) => media.saveImage(params.name, body),
    }),
  ];
}
