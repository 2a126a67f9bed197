import { translateTerm } from '../trade-terms';
import type { BmecatContext } from './bmecat-context';
import type { EtimClass } from './etim-release';
import { findChild, findElements, findLocalizedTexts, findText, type XmlElement } from './xml-element';

const ETIM_CODE = /^E[FVU][A-Z\d]{2}\d{4}$/;
const NO_VALUE = '-';

type Attribute = [name: string, value: string];

function findEtimClass(featureBlock: XmlElement, { etim }: BmecatContext): EtimClass | undefined {
  return etim?.classesByCode.get(findText(featureBlock, 'REFERENCE_FEATURE_GROUP_ID') ?? '');
}

/** Returns the text for customers, or undefined for an ETIM code that has no label. */
function findLabel(text: string, { etim, language }: BmecatContext): string | undefined {
  if (ETIM_CODE.test(text)) return etim?.labelsByCode.get(text);
  if (/^true$/i.test(text)) return translateTerm('yes', language);
  if (/^false$/i.test(text)) return translateTerm('no', language);
  return text;
}

function readFeatureName(feature: XmlElement, { languages }: BmecatContext): string {
  return (
    findLocalizedTexts(feature, 'FNAME', languages)[0] ??
    findLocalizedTexts(findChild(feature, 'FTEMPLATE'), 'FT_NAME', languages)[0] ??
    NO_VALUE
  );
}

/** ECLASS labels a coded value in FVALUE_DETAILS, where a heading repeats the feature's name. */
function readFeatureValues(feature: XmlElement, name: string, { languages }: BmecatContext): string[] {
  if (findChild(feature, 'VALUE_IDREF')) {
    return findLocalizedTexts(feature, 'FVALUE_DETAILS', languages).filter((value) => value !== name);
  }
  return findLocalizedTexts(feature, 'FVALUE', languages).filter((value) => value !== NO_VALUE);
}

function readFeature(
  feature: XmlElement,
  etimClass: EtimClass | undefined,
  context: BmecatContext,
): Attribute | null {
  const name = readFeatureName(feature, context);
  const values = [...new Set(readFeatureValues(feature, name, context))];
  if (name === NO_VALUE || values.length === 0) {
    context.countSkipped('features without a name or a value');
    return null;
  }

  const nameLabel = findLabel(name, context);
  const valueLabels = values.map((value) => findLabel(value, context));
  const unit = findText(feature, 'FUNIT') ?? etimClass?.unitsByFeatureCode.get(name) ?? '';
  const unitLabel = findLabel(unit, context);
  if (!nameLabel || unitLabel === undefined || valueLabels.includes(undefined)) {
    context.countSkipped('ETIM features without a label (see --etim)');
    return null;
  }

  const isRange = ETIM_CODE.test(name) && values.length === 2;
  return [nameLabel, `${valueLabels.join(isRange ? ' … ' : ', ')} ${unitLabel}`];
}

/** Returns the features of all classification systems. Of several with one name, the first is kept. */
export function readAttributes(product: XmlElement, context: BmecatContext): Attribute[] {
  const valuesByName = new Map<string, string>();
  for (const featureBlock of findElements(product, 'PRODUCT_FEATURES')) {
    const etimClass = findEtimClass(featureBlock, context);
    const groupedFeatures = findElements(featureBlock, 'FEATURE_GROUP', 'FEATURE');
    for (const feature of [...findElements(featureBlock, 'FEATURE'), ...groupedFeatures]) {
      const attribute = readFeature(feature, etimClass, context);
      if (!attribute) continue;
      const [name, value] = attribute;
      if (valuesByName.has(name)) context.countSkipped('features that repeat a name');
      else valuesByName.set(name, value);
    }
  }
  return [...valuesByName];
}

export function findEtimCategoryPath(product: XmlElement, context: BmecatContext): string[] | undefined {
  const etimClasses = findElements(product, 'PRODUCT_FEATURES').map((block) => findEtimClass(block, context));
  return etimClasses.find((etimClass) => etimClass !== undefined)?.categoryPath;
}
