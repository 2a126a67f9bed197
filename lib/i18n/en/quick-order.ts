export const quickOrder = {
  title: 'Quick order',
  introTitle: 'Your list, your words',
  intro: 'Paste it from a message or a spreadsheet. We find the articles, you check them.',
  materialList: 'Material list',
  placeholder: '100m nym 3x1.5\n10x circuit breaker B16\nlever connector 3-way, 2 packs',
  paste: 'Paste',
  pickFile: 'Choose file',
  clear: 'Clear',
  cleared: 'List cleared',
  clipboardEmpty: 'There is no text to paste. Copy your list first.',
  findArticles: 'Find articles',
  findingArticles: 'Finding your articles…',
  tips: {
    words: { title: 'Your own words', text: 'One item per line, quantity before or after' },
    numbers: { title: 'Numbers', text: 'Article number, EAN or part number' },
    files: { title: 'Files', text: 'CSV or Excel (xlsx), with or without headings' },
  },
  offline: 'You are offline. Your list is saved: find its articles when you have a signal.',
  noRows: 'We found no items in this list.',
  tooLarge: (rowCount: string, megabytes: number): string =>
    `A list can have up to ${rowCount} rows and ${megabytes} MB. Split it into smaller parts.`,
  unreadable:
    'We could not read this list. Use text, CSV or Excel (xlsx), and check for a quotation mark that is not closed.',

  groups: { ready: 'Ready', toConfirm: 'To confirm', notFound: 'Not found' },
  rowCount: (count: number): string => (count === 1 ? '1 row' : `${count.toLocaleString('en-GB')} rows`),
  filteredRowCount: (count: string, rows: string): string => `${count} of ${rows}`,
  editList: 'Edit list',
  newList: 'New list',
  discardTitle: 'Discard your changes?',
  discardMessage: 'The articles and quantities you chose here will be reset. Your cart stays as it is.',
  discard: 'Discard',

  row: (rowNumber: number): string => `Row ${rowNumber}`,
  editRow: (rowNumber: number): string => `Edit row ${rowNumber}`,
  removeRow: (rowNumber: number): string => `Remove row ${rowNumber}`,
  rowRemoved: (rowNumber: number): string => `Row ${rowNumber} removed`,
  chooseCandidate: 'Tap the article you mean.',
  choose: (quantity: string): string => `Choose ${quantity}`,
  showMore: (count: number): string => `Show ${count} more`,
  otherMatches: 'Other matches',
  notFound: 'We found no article for this.',
  problems: {
    missingQuantity: 'The quantity is missing.',
    invalidQuantity: 'The quantity is not valid.',
    ambiguousQuantity: 'Which quantity do you mean?',
    quantityTooLarge: 'The quantity is too large. The most you can order is 99,999.',
    roundedIdentifier: 'The spreadsheet has shortened this number. Enter it in full.',
    discontinued: 'This article is discontinued.',
  },
  chooseSuccessor: 'This article is discontinued. Tap its successor to take it.',
  noQuantity: 'Your list gives no quantity. Please check it.',
  unitMismatch: (length: string): string =>
    `You wrote ${length}, but this is not sold by the metre. Please check the quantity.`,
  priceOnRequest: 'Ask your branch for a price. Until then, this cannot go in the cart.',
  correct: 'Edit row',
  item: 'Article or description',
  itemRequired: 'Enter an article number or a description.',
  quantity: 'Quantity',
  checkAgain: 'Check again',

  addToCart: (count: number): string =>
    `Add ${count.toLocaleString('en-GB')} ${count === 1 ? 'item' : 'items'} to cart`,
  saveAsList: 'Save as watch list',
  unfinishedRows: (count: number): string =>
    count === 1
      ? '1 unfinished row stays here.'
      : `${count.toLocaleString('en-GB')} unfinished rows stay here.`,
};
