import type { AxiosInstance } from 'axios';

export const DEFAULT_BRANCH_ID = 'kassel';

/** The phone numbers are in 069 90009, a range that Germany reserves for fiction. */
export const BRANCHES = [
  {
    id: DEFAULT_BRANCH_ID,
    name: 'Kassel',
    street: 'Am Kupferhammer 14',
    postcode: '34123',
    phone: '+49 69 90009110',
    openingHours: 'Mon–Fri 7:00–17:00',
  },
  {
    id: 'goettingen',
    name: 'Göttingen',
    street: 'Am Umspannwerk 6',
    postcode: '37079',
    phone: '+49 69 90009120',
    openingHours: 'Mon–Fri 7:00–16:30',
  },
  {
    id: 'fulda',
    name: 'Fulda',
    street: 'Drahtzieherweg 21',
    postcode: '36043',
    phone: '+49 69 90009130',
    openingHours: 'Mon–Fri 7:00–16:30',
  },
  {
    id: 'paderborn',
    name: 'Paderborn',
    street: 'Voltaring 3',
    postcode: '33106',
    phone: '+49 69 90009140',
    openingHours: 'Mon–Fri 6:30–16:30',
  },
  {
    id: 'erfurt',
    name: 'Erfurt',
    street: 'An der Schaltwarte 9',
    postcode: '99087',
    phone: '+49 69 90009150',
    openingHours: 'Mon–Fri 6:30–16:00',
  },
  {
    id: 'frankfurt',
    name: 'Frankfurt',
    street: 'Dynamostraße 48',
    postcode: '60314',
    phone: '+49 69 90009160',
    openingHours: 'Mon–Sat 6:30–18:00',
  },
];

export async function putBranches(erp: AxiosInstance): Promise<void> {
  for (const { id, ...branch } of BRANCHES) {
    await erp.put(`/integration/branches/${id}`, { ...branch, city: branch.name });
  }
}
