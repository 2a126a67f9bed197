type PostalAddress = { street: string | null; postcode: string; city: string };

export function formatAddress({ street, postcode, city }: PostalAddress): string {
  const locality = `${postcode}\u00A0${city}`;
  return street ? `${street}, ${locality}` : locality;
}
