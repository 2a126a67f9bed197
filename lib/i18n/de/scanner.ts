import type * as en from '../en';

export const scanner: typeof en.scanner = {
  open: 'Barcode scannen',
  close: 'Scanner schließen',
  mode: 'Scanmodus',
  modes: { lookup: 'Suchen', capture: 'Erfassen' },
  turnTorchOn: 'Licht einschalten',
  turnTorchOff: 'Licht ausschalten',
  hints: {
    lookup: 'Auf Barcode oder Etikett richten.',
    capture: 'Jeder Scan legt eine VPE in den Warenkorb.',
    busy: 'Wird gesucht …',
    added: 'Erfasst. Nächsten Code scannen.',
    pending: 'Vorgemerkt. Nächsten Code scannen.',
    failure: 'Bereit für den nächsten Scan.',
  },

  cameraRequestTitle: 'Kamera zum Scannen erlauben',
  cameraDeniedTitle: 'Kein Kamerazugriff',
  cameraPurpose: 'Ferrule liest mit der Kamera nur Barcodes.',
  cameraDeniedAdvice: 'Erlauben Sie den Zugriff oder geben Sie den Code ein.',
  openSettings: 'Einstellungen öffnen',

  enterCode: 'Eingeben',
  codeLabel: 'EAN oder Artikelnummer',
  codePlaceholder: 'Nummer unter dem Barcode',
  codeRequired: 'Geben Sie eine EAN oder Artikelnummer ein.',
  submitCode: { lookup: 'Suchen', capture: 'Erfassen' },
  cartButton: (lineCount) => (lineCount === 0 ? 'Warenkorb' : `Warenkorb · ${lineCount}`),

  packCount: (count) => `${count} VPE`,
  packsOf: (packs, packSize) => `${packs} à ${packSize}`,
  added: (amount) => `${amount} erfasst`,
  inCart: 'Im Warenkorb',
  savedPacks: (packs) => `${packs} vorgemerkt. Kommt in den Warenkorb, sobald der Shop erreichbar ist.`,

  pickTitle: 'Welcher Artikel?',
  pickMessage: (code) => `Der Code ${code} gehört zu mehreren Artikeln.`,

  rejections: {
    notFound: {
      title: 'Code nicht gefunden',
      message: 'Artikelnummer eingeben oder anderen Barcode scannen.',
    },
    invalidCheckDigit: {
      title: 'Falsche Prüfziffer',
      message: 'Eine Ziffer stimmt nicht. Scannen Sie erneut oder prüfen Sie die Nummer.',
    },
    shippingLabel: {
      title: 'Das ist ein Versandetikett',
      message: 'Es kennzeichnet das Paket. Scannen Sie den Barcode am Artikel selbst.',
    },
    unsupported: {
      title: 'Kein Artikelcode',
      message: 'Scannen Sie die EAN auf der Packung oder ein Regaletikett.',
    },
    cartFull: {
      title: 'Der Warenkorb ist voll',
      message: 'Es wurde nichts erfasst. Bitte bestellen Sie zuerst.',
    },
    queueFull: {
      title: 'Zu viele offene Scans',
      message: 'Der Code wurde nicht vorgemerkt. Gehen Sie online oder klären Sie die Scans im Warenkorb.',
    },
  },
  lookupFailed: 'Suche fehlgeschlagen',
  lookupNeedsConnection: 'Neue Codes lassen sich nur online suchen. „Erfassen“ merkt sie für später vor.',
  notAdded: (name) => `Nicht erfasst: ${name}`,
  discontinued: 'Dieser Artikel ist nicht mehr lieferbar.',
  priceOnRequest: 'Preis auf Anfrage. Bitte rufen Sie Ihre Niederlassung an.',
  viewProduct: 'Zum Artikel',

  unresolvedTitle: 'Offene Scans',
  notInOrder: (count) =>
    `${count === 1 ? '1 offener Scan ist' : `${count} offene Scans sind`} nicht Teil dieses Auftrags. Prüfen Sie den Warenkorb.`,
  showAll: (count) => `Alle ${count} anzeigen`,
  statuses: {
    pending: 'Wartet auf Verbindung',
    ambiguous: 'Mehrere Artikel',
    notOrderable: 'Nicht bestellbar',
    cartFull: 'Warenkorb voll',
    notFound: 'Code nicht gefunden',
    invalidCheckDigit: 'Falsche Prüfziffer',
    shippingLabel: 'Versandetikett',
  },
  chooseProduct: 'Artikel wählen',
  searchByName: 'Artikel suchen',
  removeScan: (subject) => `Scan ${subject} entfernen`,
  scanRemoved: 'Scan entfernt',
};
