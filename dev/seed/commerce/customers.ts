import type { AxiosInstance } from 'axios';

import { TEST_LOGINS } from '../../test-logins';
import { DEFAULT_BRANCH_ID } from './branches';

const CUSTOMERS = [
  {
    customerNumber: TEST_LOGINS.established.customerNumber,
    companyName: 'Elektro Habichtswald GmbH',
    addresses: [
      { id: 'workshop', name: 'Workshop', street: 'Spulenweg 7', postcode: '34130', city: 'Kassel' },
      {
        id: 'school-site',
        name: 'Site: Auefeld school',
        street: 'Am Schulgarten 2',
        postcode: '34121',
        city: 'Kassel',
      },
      {
        id: 'housing-site',
        name: 'Site: Lindenhof flats',
        street: 'Lindenhof 12',
        postcode: '34225',
        city: 'Baunatal',
      },
    ],
  },
  {
    customerNumber: TEST_LOGINS.newCustomer.customerNumber,
    companyName: 'Fuldatal Haustechnik KG',
    addresses: [
      { id: 'office', name: 'Office', street: 'Am Mühlgraben 5', postcode: '34233', city: 'Fuldatal' },
    ],
  },
];

export async function putCustomers(erp: AxiosInstance): Promise<void> {
  for (const { customerNumber, ...customer } of CUSTOMERS) {
    await erp.put(`/integration/customers/${customerNumber}`, customer);
  }
  for (const { customerNumber, username, password } of Object.values(TEST_LOGINS)) {
    await erp.put(`/integration/customers/${customerNumber}/users/${username}`, {
      defaultBranchId: DEFAULT_BRANCH_ID,
      password,
    });
  }
}
