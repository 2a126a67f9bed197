export type KnownArticle = {
  articleNumber: string;
  manufacturer: string;
  name: string;
  ean: string;
  listPriceCents: number | null;
  /** What the established customer pays per price unit, including any metal surcharge. */
  netPriceCents: number | null;
  /** Stock at the default branch. */
  branchQty: number;
  deliveryQty: number;
  /** Set only for an article that is not a stock item. */
  leadTimeDays?: number;
  /** Set only for a discontinued article. */
  successorArticleNumber?: string;
  hasImage?: false;
};

/** Articles that are identical at every seed size, so that tests can expect literals. */
export const KNOWN_ARTICLES = {
  /** Packs of 50 m, priced per 100 m, with a copper surcharge of 32.25. */
  cable: {
    articleNumber: '10231150',
    manufacturer: 'Norkab',
    name: 'NYM-J 3×1.5 mm², 50 m ring',
    ean: '9521023115003',
    listPriceCents: 6025,
    netPriceCents: 6840,
    branchQty: 1850,
    deliveryQty: 42_000,
  },
  /** Sold and priced by the piece. */
  breaker: {
    articleNumber: '10410016',
    manufacturer: 'Leitwerk',
    name: 'Circuit breaker B16, 1-pole, 6 kA',
    ean: '9521041001609',
    listPriceCents: 710,
    netPriceCents: 284,
    branchQty: 480,
    deliveryQty: 12_600,
  },
  /** Packs of 50, priced per 100. */
  connector: {
    articleNumber: '10320413',
    manufacturer: 'Klemmtec',
    name: 'Lever connector, 3-way, 4 mm²',
    ean: '9521234543213',
    listPriceCents: 4800,
    netPriceCents: 3120,
    branchQty: 2400,
    deliveryQty: 86_000,
  },
  lowStock: {
    articleNumber: '10424030',
    manufacturer: 'Leitwerk',
    name: 'RCD 40 A, 30 mA, 4-pole, type A',
    ean: '9521042403006',
    listPriceCents: 7225,
    netPriceCents: 2890,
    branchQty: 12,
    deliveryQty: 940,
  },
  /** Packs of 500 m, priced per 100 m. */
  deliveryOnly: {
    articleNumber: '10231155',
    manufacturer: 'Norkab',
    name: 'NYM-J 3×1.5 mm², 500 m drum',
    ean: '9521023115508',
    listPriceCents: 5308,
    netPriceCents: 6410,
    branchQty: 0,
    deliveryQty: 18_500,
  },
  nonStock: {
    articleNumber: '10424300',
    manufacturer: 'Leitwerk',
    name: 'RCD 40 A, 300 mA, 4-pole, type A',
    ean: '9521042430002',
    listPriceCents: 10_375,
    netPriceCents: 4150,
    branchQty: 0,
    deliveryQty: 0,
    leadTimeDays: 3,
  },
  noPrice: {
    articleNumber: '10426330',
    manufacturer: 'Leitwerk',
    name: 'RCD 63 A, 300 mA, 4-pole, type B',
    ean: '9521042633007',
    listPriceCents: null,
    netPriceCents: null,
    branchQty: 0,
    deliveryQty: 0,
    leadTimeDays: 10,
  },
  noImage: {
    articleNumber: '10410313',
    manufacturer: 'Leitwerk',
    name: 'Circuit breaker C13, 3-pole, 6 kA',
    ean: '9521041031309',
    listPriceCents: 3950,
    netPriceCents: 1580,
    branchQty: 24,
    deliveryQty: 310,
    hasImage: false,
  },
  discontinued: {
    articleNumber: '10410120',
    manufacturer: 'Leitwerk',
    name: 'Circuit breaker C20, 1-pole, 6 kA',
    ean: '9521041012001',
    listPriceCents: 1300,
    netPriceCents: 520,
    branchQty: 0,
    deliveryQty: 0,
    successorArticleNumber: '10411120',
  },
  successor: {
    articleNumber: '10411120',
    manufacturer: 'Leitwerk',
    name: 'Circuit breaker C20, 1-pole, 10 kA',
    ean: '9521041112008',
    listPriceCents: 1625,
    netPriceCents: 650,
    branchQty: 60,
    deliveryQty: 1450,
  },
  sharedEanFirst: {
    articleNumber: '10320412',
    manufacturer: 'Klemmtec',
    name: 'Lever connector, 2-way, 4 mm²',
    ean: '9521032041201',
    listPriceCents: 4000,
    netPriceCents: 2600,
    branchQty: 3100,
    deliveryQty: 74_000,
  },
  sharedEanSecond: {
    articleNumber: '10320612',
    manufacturer: 'Klemmtec',
    name: 'Lever connector, 2-way, 6 mm²',
    ean: '9521032041201',
    listPriceCents: 7200,
    netPriceCents: 4680,
    branchQty: 600,
    deliveryQty: 15_000,
  },
  upcA: {
    articleNumber: '10410010',
    manufacturer: 'Leitwerk',
    name: 'Circuit breaker B10, 1-pole, 6 kA',
    ean: '401041001009',
    listPriceCents: 875,
    netPriceCents: 350,
    branchQty: 144,
    deliveryQty: 5200,
  },
  ean8: {
    articleNumber: '10320415',
    manufacturer: 'Klemmtec',
    name: 'Lever connector, 5-way, 4 mm²',
    ean: '95204154',
    listPriceCents: 8000,
    netPriceCents: 5200,
    branchQty: 900,
    deliveryQty: 31_000,
  },
} as const satisfies Record<string, KnownArticle>;
