import { MATERIAL_LISTS } from './material-lists';
import type { SeedContext } from './seed-context';

const WATCH_LISTS = [
  { id: '6f1c2a54-8d0b-4c3e-9a71-2b5e7d904c11', name: 'Flat, first fix', materials: MATERIAL_LISTS.firstFix },
  {
    id: '0b7e9d32-41a6-4f85-b2c9-73d1e8a65f22',
    name: 'Distribution board',
    materials: MATERIAL_LISTS.distributionBoard,
  },
  { id: 'c4a85e17-92f3-4b60-8d4e-1f6a3c7b2d33', name: 'Van stock', materials: MATERIAL_LISTS.vanStock },
];

export async function createWatchLists({ getBuyerClient, now }: SeedContext): Promise<void> {
  const buyer = await getBuyerClient();
  const editedAt = now.toISOString();
  for (const { id, name, materials } of WATCH_LISTS) {
    await buyer.post('/watchlists', { id, name, editedAt });
    for (const { article, qty } of materials) {
      await buyer.put(`/watchlists/${id}/items/${article.articleNumber}`, { qty, editedAt });
    }
  }
}
