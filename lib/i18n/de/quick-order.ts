import type * as en from '../en';

export const quickOrder: typeof en.quickOrder = {
  title: 'Schnellerfassung',
  introTitle: 'Vom Zettel zum Auftrag',
  intro: 'Einfach aus Nachricht oder Tabelle einfügen. Wir finden die Artikel, Sie prüfen.',
  materialList: 'Materialliste',
  placeholder: '100m NYM 3x1,5\n10x LS B16\nWago 221-413, 2 Pack',
  paste: 'Einfügen',
  pickFile: 'Datei',
  clear: 'Leeren',
  cleared: 'Liste geleert',
  clipboardEmpty: 'Die Zwischenablage enthält keinen Text. Kopieren Sie zuerst Ihre Liste.',
  findArticles: 'Artikel finden',
  findingArticles: 'Artikel werden gesucht …',
  tips: {
    words: { title: 'Freitext', text: 'Eine Position pro Zeile, Menge davor oder dahinter' },
    numbers: { title: 'Nummern', text: 'Artikelnummer, EAN oder Herstellernummer' },
    files: { title: 'Dateien', text: 'CSV oder Excel (xlsx), mit oder ohne Kopfzeile' },
  },
  offline: 'Sie sind offline. Ihre Liste bleibt gespeichert, bis Sie wieder Empfang haben.',
  noRows: 'In dieser Liste haben wir keine Positionen gefunden.',
  tooLarge: (rowCount, megabytes) =>
    `Eine Liste darf bis zu ${rowCount} Zeilen und ${megabytes} MB haben. Bitte teilen Sie sie auf.`,
  unreadable:
    'Die Liste ist nicht lesbar. Nutzen Sie Text, CSV oder Excel (xlsx), und prüfen Sie, ob ein Anführungszeichen offen ist.',

  groups: { ready: 'Bereit', toConfirm: 'Zu prüfen', notFound: 'Kein Treffer' },
  rowCount: (count) => (count === 1 ? '1 Zeile' : `${count.toLocaleString('de-DE')} Zeilen`),
  filteredRowCount: (count, rows) => `${count} von ${rows}`,
  editList: 'Liste bearbeiten',
  newList: 'Neue Liste',
  discardTitle: 'Änderungen verwerfen?',
  discardMessage:
    'Die hier gewählten Artikel und Mengen werden zurückgesetzt. Ihr Warenkorb bleibt erhalten.',
  discard: 'Verwerfen',

  row: (rowNumber) => `Zeile ${rowNumber}`,
  editRow: (rowNumber) => `Zeile ${rowNumber} bearbeiten`,
  removeRow: (rowNumber) => `Zeile ${rowNumber} entfernen`,
  rowRemoved: (rowNumber) => `Zeile ${rowNumber} entfernt`,
  chooseCandidate: 'Tippen Sie auf den passenden Artikel.',
  choose: (quantity) => `${quantity} auswählen`,
  showMore: (count) => (count === 1 ? '1 weiteren anzeigen' : `${count} weitere anzeigen`),
  otherMatches: 'Andere Treffer',
  notFound: 'Dazu haben wir keinen Artikel gefunden.',
  problems: {
    missingQuantity: 'Die Menge fehlt.',
    invalidQuantity: 'Die Menge ist ungültig.',
    ambiguousQuantity: 'Welche Menge meinen Sie?',
    quantityTooLarge: 'Die Menge ist zu groß. Bestellbar sind höchstens 99.999.',
    roundedIdentifier: 'Die Tabelle hat diese Nummer gekürzt. Bitte geben Sie sie vollständig ein.',
    discontinued: 'Der Artikel ist nicht mehr lieferbar.',
  },
  chooseSuccessor:
    'Der Artikel ist nicht mehr lieferbar. Tippen Sie auf den Nachfolger, um ihn zu übernehmen.',
  noQuantity: 'Ihre Liste nennt keine Menge. Bitte prüfen.',
  unitMismatch: (length) =>
    `In Ihrer Liste stehen ${length}, der Artikel ist aber keine Meterware. Bitte Menge prüfen.`,
  priceOnRequest: 'Den Preis nennt Ihnen Ihre Niederlassung. Bis dahin ist der Artikel nicht bestellbar.',
  correct: 'Ändern',
  item: 'Artikel oder Bezeichnung',
  itemRequired: 'Bitte Artikelnummer oder Bezeichnung eingeben.',
  quantity: 'Menge',
  checkAgain: 'Neu prüfen',

  addToCart: (count) => `In den Warenkorb (${count.toLocaleString('de-DE')})`,
  saveAsList: 'Als Merkliste speichern',
  unfinishedRows: (count) =>
    count === 1
      ? '1 offene Zeile bleibt hier.'
      : `${count.toLocaleString('de-DE')} offene Zeilen bleiben hier.`,
};
