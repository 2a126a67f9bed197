import { compile } from 'html-to-text';
import type { ProductFields, ProductRecord } from '../product-record';
import { getUnitLabel, translateTerm } from '../trade-terms';
import type { BmecatContext } from './bmecat-context';
import { findEtimCategoryPath, readAttributes } from './product-features';
import { readImageNames } from './product-images';
import { readPrice } from './product-price';
import {
  createElementError,
  findChild,
  findElements,
  findLocalizedTexts,
  findNumber,
  findText,
  isTrue,
  type XmlElement,
} from './xml-element';

/** An end tag, a line break or an entity. A bare "<", as in "U<50 V", is not HTML. */
const HTML_MARKUP = /<\/[a-z]+\d?>|<br\s*\/?>|&#?\w+;/i;
const BARCODE_TYPE = /^(gtin|ean|upc|$)/i;
const NEW_PRODUCT_STATUSES = new Set(['new_article', 'new_product']);

const convertHtmlToText = compile({ wordwrap: false, preserveNewlines: true, limits: { maxDepth: 64 } });

function removeHtml(text: string | undefined): string | undefined {
  return text && HTML_MARKUP.test(text) ? convertHtmlToText(text) : text;
}

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

function readArticleNumber(product: XmlElement): string {
  const articleNumber = findText(product, 'SUPPLIER_PID');
  if (!articleNumber) throw createElementError(product, 'SUPPLIER_PID or SUPPLIER_AID is missing');
  return articleNumber;
}

/** The product's own EANs come before those of its packs. */
function readEans(product: XmlElement, { countSkipped }: BmecatContext): string[] {
  const identifiers = findElements(product, 'PRODUCT_DETAILS', 'INTERNATIONAL_PID');
  const barcodes = identifiers.filter(({ attributes }) => BARCODE_TYPE.test(attributes.type ?? ''));
  countSkipped('international article numbers that are not an EAN', identifiers.length - barcodes.length);
  const packs = findElements(
    product,
    'USER_DEFINED_EXTENSIONS',
    'UDX.EDXF.PACKING_UNITS',
    'UDX.EDXF.PACKING_UNIT',
  );
  const elements = [
    ...barcodes,
    ...findElements(product, 'PRODUCT_DETAILS', 'EAN'),
    ...packs.flatMap((pack) => findElements(pack, 'UDX.EDXF.GTIN')),
  ];
  return elements.map(({ text }) => text).filter((text) => text !== '');
}

function readDetails(product: XmlElement, { languages }: BmecatContext): Partial<ProductFields> {
  const details = findChild(product, 'PRODUCT_DETAILS');
  const [name] = findLocalizedTexts(details, 'DESCRIPTION_SHORT', languages);
  if (!name && product.attributes.mode !== 'update')
    throw createElementError(product, 'DESCRIPTION_SHORT is missing');

  const [description] = findLocalizedTexts(details, 'DESCRIPTION_LONG', languages);
  const deliveryDays = findNumber(details, 'DELIVERY_TIME');
  const statuses = omitIfEmpty(findElements(details, 'PRODUCT_STATUS'));
  return {
    name: removeHtml(name),
    description: removeHtml(description),
    manufacturer: findText(details, 'MANUFACTURER_NAME'),
    manufacturerPartNo: findText(details, 'MANUFACTURER_PID'),
    leadTimeDays: deliveryDays && Math.ceil(deliveryDays),
    isNew: statuses?.some(({ attributes }) => NEW_PRODUCT_STATUSES.has(attributes.type ?? '')),
  };
}

function readOrderTerms(product: XmlElement, context: BmecatContext): Partial<ProductFields> {
  const price = readPrice(product, context);
  const orderDetails = findChild(product, 'PRODUCT_ORDER_DETAILS');
  if (!orderDetails) return price ?? {};

  const unit = findText(orderDetails, 'ORDER_UNIT');
  // Quantities are whole numbers, so an interval such as 0.1 m allows every quantity.
  const packSize = Math.max(1, findNumber(orderDetails, 'QUANTITY_INTERVAL') ?? 1);
  if (Number(findText(orderDetails, 'QUANTITY_MIN')) > packSize) {
    context.countSkipped('minimum quantities above the pack size');
  }
  return {
    listPrice: price?.listPrice,
    netPrice: price?.netPrice,
    unit: unit && getUnitLabel(unit, context.language),
    packSize,
    priceUnit: findNumber(orderDetails, 'PRICE_QUANTITY') ?? (price ? 1 : undefined),
  };
}

function readEtimExtensions(product: XmlElement, { countSkipped }: BmecatContext): Partial<ProductFields> {
  const extensions = findChild(product, 'USER_DEFINED_EXTENSIONS');
  const discountGroups = findChild(extensions, 'UDX.EDXF.DISCOUNT_GROUP');
  const stockFlag = findText(extensions, 'UDX.EDXF.PRODUCT_TO_STOCK');
  countSkipped(
    'surcharges',
    findElements(extensions, 'UDX.EDXF.SURCHARGE_LIST', 'UDX.EDXF.SURCHARGE').length,
  );
  return {
    discountGroup:
      findText(discountGroups, 'UDX.EDXF.DISCOUNT_GROUP_SUPPLIER') ??
      findText(discountGroups, 'UDX.EDXF.DISCOUNT_GROUP_MANUFACTURER'),
    isStockItem: stockFlag === undefined ? undefined : isTrue(stockFlag),
  };
}

function findSuccessor(product: XmlElement): string | undefined {
  const reference = findElements(product, 'PRODUCT_REFERENCE').find(
    ({ attributes }) => attributes.type === 'followup',
  );
  return findText(reference, 'PROD_ID_TO');
}

/** Electricians search by the type designation, and many names are as general as "Relay". */
function readTypeAttributes(product: XmlElement, { language, languages }: BmecatContext): [string, string][] {
  const types = findLocalizedTexts(
    findChild(product, 'PRODUCT_DETAILS'),
    'MANUFACTURER_TYPE_DESCR',
    languages,
  );
  return types.map((type) => [translateTerm('type', language), type]);
}

/** Reads a product of T_UPDATE_PRICES. Its price is for the price unit of the earlier catalog. */
export function readPriceUpdate(product: XmlElement, context: BmecatContext): ProductRecord {
  const fields = { articleNumber: readArticleNumber(product), ...readOrderTerms(product, context) };
  return { location: product.location, fields, keepsStoredPrice: true };
}

/** Reads a product of T_NEW_CATALOG or T_UPDATE_PRODUCTS. */
export function readProduct(product: XmlElement, context: BmecatContext): ProductRecord {
  const { location } = product;
  const articleNumber = readArticleNumber(product);
  if (product.attributes.mode === 'delete')
    return { location, fields: { articleNumber, isDiscontinued: true } };

  const featureAttributes = readAttributes(product, context);
  const fields: ProductFields = {
    articleNumber,
    ean: omitIfEmpty(readEans(product, context)),
    images: omitIfEmpty(readImageNames(product, context)),
    attributes: [...readTypeAttributes(product, context), ...featureAttributes],
    defaultCategoryPath: findEtimCategoryPath(product, context),
    isDiscontinued: false,
    successorArticleNumber: findSuccessor(product),
    ...readDetails(product, context),
    ...readOrderTerms(product, context),
    ...readEtimExtensions(product, context),
  };
  return { location, fields, replacesAttributes: featureAttributes.length > 0, keepsStoredPrice: true };
}
