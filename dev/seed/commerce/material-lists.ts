import type { Article } from '../catalog/article';
import { getArticleByName } from '../catalog/common-articles';
import { KNOWN_ARTICLES } from '../known-articles';

export type MaterialList = { article: Article; qty: number }[];

function createMaterialList(qtyByName: Record<string, number>): MaterialList {
  return Object.entries(qtyByName).map(([name, qty]) => ({ article: getArticleByName(name), qty }));
}

/** What typical jobs need. Orders, quotes and watch lists are built from these. */
export const MATERIAL_LISTS = {
  firstFix: createMaterialList({
    [KNOWN_ARTICLES.cable.name]: 300,
    'Cavity wall box, 47 mm deep, standard': 75,
    'Corrugated conduit M20, 320 N, grey, 50 m': 100,
    'NYM-J 5×1.5 mm², 50 m ring': 100,
    'NYM-J 3×2.5 mm², 50 m ring': 100,
    [KNOWN_ARTICLES.connector.name]: 200,
    'Data cable Cat 7 S/FTP, orange, 100 m ring': 100,
  }),
  secondFix: createMaterialList({
    'Socket outlet, gloss white': 40,
    'Two-way switch, gloss white': 14,
    'Smoke alarm, 10-year battery, stand-alone': 6,
    'Push-button switch, gloss white': 4,
    'Programmable room thermostat, 230 V, flush': 4,
  }),
  distributionBoard: createMaterialList({
    'Flush distribution board, 3-row, steel door': 1,
    [KNOWN_ARTICLES.breaker.name]: 18,
    [KNOWN_ARTICLES.lowStock.name]: 2,
    'Circuit breaker B16, 3-pole, 6 kA': 1,
    'Surge arrester type 2, 4-pole, TN-S': 1,
    'Wire ferrule 2.5 mm², 12 mm, blue': 100,
  }),
  officeLighting: createMaterialList({
    'LED panel 620×620 mm, 33 W, 4000 K': 12,
    'LED downlight 9 W, 3000 K, IP44, dimmable': 8,
    'Motion detector 180°, 12 m, 230 V, white': 2,
    [KNOWN_ARTICLES.ean8.name]: 50,
  }),
  outdoorLighting: createMaterialList({
    'LED floodlight 50 W, 4000 K, symmetric': 4,
    'NYY-J 3×1.5 mm², 50 m ring': 100,
    'Junction box 85×85 mm, IP66, grey': 10,
    'Cable gland M20, short thread, grey': 50,
  }),
  controlCabinet: createMaterialList({
    'Contactor 4 kW, 24 V DC, 1 NO': 6,
    'DIN rail power supply 24 V DC, 5 A, 1-phase': 1,
    'Push-in terminal block 2.5 mm², grey': 50,
    'H07V-K 1.5 mm², black, 100 m ring': 100,
    'Proximity sensor M12, PNP NO, 2 m lead': 4,
  }),
  solarRoof: createMaterialList({
    'Solar module 445 Wp, glass-glass': 22,
    'Hybrid inverter 10 kW, 2 MPP trackers': 1,
    'Wallbox 11 kW, PV surplus charging, 5 m, anthracite': 1,
  }),
  vanStock: createMaterialList({
    [KNOWN_ARTICLES.cable.name]: 150,
    [KNOWN_ARTICLES.breaker.name]: 24,
    [KNOWN_ARTICLES.connector.name]: 100,
  }),
  /** Contains the discontinued article. */
  ovenCircuit: createMaterialList({
    [KNOWN_ARTICLES.cable.name]: 50,
    [KNOWN_ARTICLES.discontinued.name]: 3,
    [KNOWN_ARTICLES.breaker.name]: 6,
  }),
};
