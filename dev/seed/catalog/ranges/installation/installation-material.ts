import type { ProductRange } from '../../product-family';
import { CABLE_MANAGEMENT_FAMILIES } from './cable-management';
import { CONNECTION_FAMILIES } from './connection';
import { WIRING_ACCESSORY_FAMILIES } from './wiring-accessories';

export const INSTALLATION_MATERIAL: ProductRange = {
  category: 'Installation material',
  discountGroup: 'INSTALLATION',
  manufacturers: ['Klemmtec', 'Leitwerk', 'Fixolan', 'Dosera', 'Brennholt', 'Isoplana'],
  families: [...CONNECTION_FAMILIES, ...WIRING_ACCESSORY_FAMILIES, ...CABLE_MANAGEMENT_FAMILIES],
};
