import type * as en from '../en';

export const account: typeof en.account = {
  title: 'Konto',
  identity: (customerNumber, username) => `Kundennr. ${customerNumber} · ${username}`,
  preferences: 'Einstellungen',
  defaultBranch: 'Niederlassung',
  language: 'Sprache',
  deviceLanguage: 'Gerätesprache',
  hidePrices: 'Preise ausblenden',
  hidePricesHint: 'Wenn Ihr Kunde mitschaut',
  security: 'Sicherheit und Datenschutz',
  biometricUnlock: 'Biometrisch entsperren',
  biometricsUnavailable: 'Richten Sie zuerst Gesicht oder Fingerabdruck auf dem Gerät ein',
  changePassword: 'Passwort ändern',
  tracking: 'Nutzungsdaten teilen',
  trackingHint: 'Hilft uns, die App zu verbessern',
  signOut: 'Abmelden',
  signOutTitle: 'Abmelden?',
  signOutMessage: 'Ihr Warenkorb bleibt für die nächste Anmeldung auf diesem Gerät.',
  version: (version) => `Ferrule ${version}`,
  password: {
    current: 'Aktuelles Passwort',
    next: 'Neues Passwort',
    lengthRule: (length) => `Verwenden Sie mindestens ${length} Zeichen.`,
    otherDevices: 'Ihre anderen Geräte werden abgemeldet.',
    changed: 'Passwort geändert',
  },
};
