export const scanner = {
  open: 'Scan a barcode',
  close: 'Close scanner',
  mode: 'Scanner mode',
  modes: { lookup: 'Look up', capture: 'Quick capture' },
  turnTorchOn: 'Turn torch on',
  turnTorchOff: 'Turn torch off',
  hints: {
    lookup: 'Point at a barcode or shelf label.',
    capture: 'Each scan adds one pack to your cart.',
    busy: 'Looking it up…',
    added: 'Added. Scan the next code.',
    pending: 'Saved. Scan the next code.',
    failure: 'Try another code.',
  },

  cameraRequestTitle: 'Allow the camera to scan',
  cameraDeniedTitle: 'Camera access is off',
  cameraPurpose: 'Ferrule uses the camera only to read barcodes.',
  cameraDeniedAdvice: 'Allow it in Settings, or type the code below.',
  openSettings: 'Open Settings',

  enterCode: 'Enter code',
  codeLabel: 'EAN or article number',
  codeRequired: 'Type the number below the barcode.',
  submitCode: { lookup: 'Find product', capture: 'Add one pack' },
  cartButton: (lineCount: number): string => (lineCount === 0 ? 'Cart' : `Cart · ${lineCount}`),

  packCount: (count: number): string => (count === 1 ? '1 pack' : `${count} packs`),
  packsOf: (packs: string, packSize: string): string => `${packs} of ${packSize}`,
  added: (amount: string): string => `${amount} added`,
  inCart: 'In your cart',
  savedPacks: (packs: string): string => `${packs} saved. Goes into your cart once the shop can be reached.`,

  pickTitle: 'Which product?',
  pickMessage: (code: string): string => `The code ${code} belongs to several products.`,

  rejections: {
    notFound: { title: 'Code not found', message: 'Try the article number or another barcode on the pack.' },
    invalidCheckDigit: {
      title: 'Wrong check digit',
      message: 'A digit was misread or mistyped. Scan again or check the number.',
    },
    shippingLabel: {
      title: 'This is a shipping label',
      message: 'It identifies the parcel. Scan the barcode on the product itself.',
    },
    unsupported: { title: 'Not a product code', message: 'Scan the EAN on the pack or a shelf label.' },
    cartFull: { title: 'Your cart is full', message: 'Nothing was added. Place this order first.' },
    queueFull: {
      title: 'Too many open scans',
      message: 'This code was not saved. Go online or clear the open scans in your cart.',
    },
  },
  lookupFailed: 'Lookup failed',
  lookupNeedsConnection: 'Looking up a new code needs a connection. Quick capture saves it for later.',
  notAdded: (name: string): string => `Not added: ${name}`,
  discontinued: 'This product is discontinued.',
  priceOnRequest: 'Its price is on request. Please call your branch.',
  viewProduct: 'View product',

  unresolvedTitle: 'Scanned, not in your cart yet',
  notInOrder: (count: number): string =>
    `${count === 1 ? '1 scanned code is' : `${count} scanned codes are`} not part of this order. Check your cart.`,
  showAll: (count: number): string => `Show all ${count}`,
  statuses: {
    pending: 'Waiting for a connection',
    ambiguous: 'Several products',
    notOrderable: 'Cannot be ordered',
    cartFull: 'Cart is full',
    notFound: 'Code not found',
    invalidCheckDigit: 'Wrong check digit',
    shippingLabel: 'Shipping label',
  },
  chooseProduct: 'Choose product',
  searchByName: 'Search by name',
  removeScan: (subject: string): string => `Remove scan ${subject}`,
  scanRemoved: 'Scan removed',
};
