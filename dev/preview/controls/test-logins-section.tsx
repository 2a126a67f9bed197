import type { ReactElement } from 'react';

import { TEST_LOGINS } from '@/dev/test-logins';

const DESCRIBED_LOGINS = [
  { description: 'With history', ...TEST_LOGINS.established },
  { description: 'Colleague', ...TEST_LOGINS.colleague },
  { description: 'New', ...TEST_LOGINS.newCustomer },
];

export function TestLoginsSection(): ReactElement {
  return (
    <section>
      <h2>Test logins</h2>
      <table>
        <tbody>
          {DESCRIBED_LOGINS.map(({ description, customerNumber, username, password }) => (
            <tr key={description}>
              <th scope="row">{description}</th>
              {[customerNumber, username, password].map((value) => (
                <td key={value}>
                  <button title="Copy" onClick={() => void navigator.clipboard.writeText(value)}>
                    {value}
                  </button>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      <p>Customer number, user name, password. Click to copy.</p>
    </section>
  );
}
