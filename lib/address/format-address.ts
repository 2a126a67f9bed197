type PostalAddress = { street: string | null; postcode: string; city: string };

export function formatAddress({ street, postcode, city }: PostalAddress): string {
  return street ? `${street}, ${postcode} ${city}` : `${postcode} ${city}`;
}
