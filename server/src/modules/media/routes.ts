import { z } from 'zod';
import type { Services } from '../../create-services';
import { defineRoute, type Route } from '../../http/route';
import { imageQuerySchema } from './schemas';

const IMAGE_HEADERS = {
  'Cache-Control': 'public, max-age=86400',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export function createMediaRoutes({ media }: Services): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/media/{name}',
      operationId: 'getImage',
      summary: 'Get an image or its thumbnail',
      authentication: 'public',
      request: { params: z.object({ name: z.string() }), query: imageQuerySchema },
      fileContentType: 'image/*',
      handle: async ({ params, query, response }) => {
        const imagePath = await media.getImagePath(params.name, query.width);
        // DATA_DIRECTORY can lie inside a directory whose name starts with a dot.
        response.sendFile(imagePath, { headers: IMAGE_HEADERS, acceptRanges: false, dotfiles: 'allow' });
      },
    }),
  ];
}
