import { existsSync } from 'node:fs';
import path from 'node:path';

import type { AxiosInstance } from 'axios';
import express, { type Router } from 'express';

import { getDataPaths } from '@/server/src/paths';

import { listVariants } from '../seed/catalog/generate-catalog';
import { OFFERS } from '../seed/commerce/offers';
import {
  getImageNames,
  getOfferImageName,
  renderIllustration,
  renderOfferImage,
} from '../seed/illustrations/render-illustration';

/** Images that one call renders together. */
type ImageSet = { names: string[]; render: () => Promise<{ name: string; bytes: Buffer }[]> };

function listImageSets(): ImageSet[] {
  return [
    ...listVariants().map(({ illustration }) => ({
      names: getImageNames(illustration),
      render: () => renderIllustration(illustration),
    })),
    ...OFFERS.map(({ artwork }) => ({
      names: [getOfferImageName(artwork)],
      render: async () => [await renderOfferImage(artwork)],
    })),
  ];
}

async function uploadImageSet(erp: AxiosInstance, imageSet: ImageSet): Promise<void> {
  for (const { name, bytes } of await imageSet.render()) {
    await erp.put(`/integration/media/${name}`, bytes, { headers: { 'Content-Type': 'image/webp' } });
  }
}

/**
 * Renders and uploads a seed image when it is first requested, then leaves the request to the API.
 * Rendering all of them up front would take several times as long as the rest of the seed.
 */
export function createSeedImageRouter(dataDirectory: string, erp: AxiosInstance): Router {
  const { mediaDirectory } = getDataPaths(dataDirectory);
  const imageSets = listImageSets();
  const uploads = new Map<ImageSet, Promise<void>>();

  return express.Router().get('/media/:name', async ({ params: { name } }, _response, next) => {
    const imageSet = imageSets.find(({ names }) => names.includes(name));
    if (imageSet !== undefined && !existsSync(path.join(mediaDirectory, name))) {
      const upload =
        uploads.get(imageSet) ?? uploadImageSet(erp, imageSet).finally(() => uploads.delete(imageSet));
      uploads.set(imageSet, upload);
      await upload;
    }
    next();
  });
}
