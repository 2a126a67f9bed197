import type { OrderStatus } from '@/domain/order-status';

import { getRandomInteger } from '../random';
import { MATERIAL_LISTS, type MaterialList } from './material-lists';
import { QUOTES } from './quotes';

export type PastOrder = {
  workingDaysAgo: number;
  reference: string;
  materials: MaterialList;
  status: OrderStatus;
  /** Without an address, the order is for pickup at the default branch. */
  addressId?: string;
  note?: string;
  quoteId?: string;
};

const REPETITION_COUNT = 5;
const FIRST_JOB_NUMBER = 990;
const WORKING_DAYS_BETWEEN_ORDERS = 3;

const RECURRING_JOBS = [
  { site: 'Lindenhof first fix', materials: MATERIAL_LISTS.firstFix, addressId: 'housing-site' },
  { site: 'Van stock', materials: MATERIAL_LISTS.vanStock },
  { site: 'Auefeld school', materials: MATERIAL_LISTS.officeLighting, addressId: 'school-site' },
  { site: 'Board upgrade', materials: MATERIAL_LISTS.distributionBoard },
  { site: 'Dairy conveyor', materials: MATERIAL_LISTS.controlCabinet, addressId: 'workshop' },
  { site: 'Lindenhof second fix', materials: MATERIAL_LISTS.secondFix, addressId: 'housing-site' },
  { site: 'Depot yard lighting', materials: MATERIAL_LISTS.outdoorLighting },
];

const RECENT_WORKING_DAY_COUNT = 9;

/** One order in every status. */
const RECENT_ORDERS: PastOrder[] = [
  {
    workingDaysAgo: RECENT_WORKING_DAY_COUNT,
    reference: 'K-1026 Barn solar roof',
    materials: QUOTES.accepted.materials,
    quoteId: QUOTES.accepted.id,
    status: 'shipped',
    addressId: 'workshop',
  },
  {
    workingDaysAgo: 7,
    reference: 'K-1029 Car park',
    materials: MATERIAL_LISTS.outdoorLighting,
    status: 'cancelled',
  },
  {
    workingDaysAgo: 6,
    reference: 'K-1031 Bakery ovens',
    materials: MATERIAL_LISTS.ovenCircuit,
    status: 'collected',
  },
  {
    workingDaysAgo: 5,
    reference: 'K-1033 Lindenhof block C',
    materials: MATERIAL_LISTS.firstFix,
    status: 'shipped',
    addressId: 'housing-site',
    note: 'Gate 2. Please call the foreman before unloading.',
  },
  {
    workingDaysAgo: 3,
    reference: 'K-1035 Auefeld school',
    materials: MATERIAL_LISTS.officeLighting,
    status: 'partlyShipped',
    addressId: 'school-site',
  },
  {
    workingDaysAgo: 2,
    reference: 'K-1036 Dairy conveyor',
    materials: MATERIAL_LISTS.controlCabinet,
    status: 'confirmed',
    addressId: 'workshop',
  },
  {
    workingDaysAgo: 1,
    reference: 'K-1038 Van stock',
    materials: MATERIAL_LISTS.vanStock,
    status: 'readyForPickup',
  },
  {
    workingDaysAgo: 0,
    reference: 'K-1039 Lindenhof block B',
    materials: MATERIAL_LISTS.secondFix,
    status: 'submitted',
    addressId: 'housing-site',
  },
];

/** Drops some lines and scales the quantities, so that repeated jobs have different totals. */
function varyMaterials(materials: MaterialList, jobIndex: number): MaterialList {
  const lineCount = getRandomInteger(`lineCount:${jobIndex}`, 2, materials.length);
  return materials.slice(0, lineCount).map(({ article, qty }) => ({
    article,
    qty: qty * getRandomInteger(`qty:${jobIndex}:${article.articleNumber}`, 1, 3),
  }));
}

function listCompletedOrders(): PastOrder[] {
  const jobs = Array.from({ length: REPETITION_COUNT }, () => RECURRING_JOBS).flat();
  return jobs.map(({ site, materials, addressId }, jobIndex) => ({
    workingDaysAgo: RECENT_WORKING_DAY_COUNT + (jobs.length - jobIndex) * WORKING_DAYS_BETWEEN_ORDERS,
    reference: `K-${FIRST_JOB_NUMBER + jobIndex} ${site}`,
    materials: varyMaterials(materials, jobIndex),
    status: addressId === undefined ? 'collected' : 'shipped',
    addressId,
  }));
}

/** Returns the established customer's orders, oldest first. */
export function listPastOrders(): PastOrder[] {
  return [...listCompletedOrders(), ...RECENT_ORDERS];
}
