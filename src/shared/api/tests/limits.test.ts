import openApi from '../../../../server/openapi.json';
import { LIMITS } from '../limits';

interface PropertySchema {
  anyOf?: object[];
}

const schemas = openApi.components.schemas as Record<
  string,
  { properties?: object }
>;

/** `field` is `Schema.property`. A nullable one has its limits in `anyOf`. */
function getServerLimit(field: string, keyword: string): number {
  const [schemaName = '', propertyName = ''] = field.split('.');
  const property: PropertySchema = Reflect.get(
    schemas[schemaName]?.properties ?? {},
    propertyName,
  );
  return Reflect.get(property.anyOf?.[0] ?? property, keyword);
}

test.each([
  ['nicknameLength', 'maxLength', 'HomeCreate.nickname'],
  ['titleLength', 'maxLength', 'ProjectCreate.title'],
  ['titleLength', 'maxLength', 'FindingCreate.title'],
  ['shortTextLength', 'maxLength', 'HomeCreate.addressText'],
  ['shortTextLength', 'maxLength', 'ExpenseCreate.vendor'],
  ['shortTextLength', 'maxLength', 'FindingCreate.location'],
  ['shortTextLength', 'maxLength', 'DocumentUpdate.name'],
  ['longTextLength', 'maxLength', 'ProjectCreate.notes'],
  ['longTextLength', 'maxLength', 'FindingCreate.explanation'],
  ['messageLength', 'maxLength', 'MessageCreate.text'],
  ['minPasswordLength', 'minLength', 'UserCreate.password'],
  ['maxPasswordLength', 'maxLength', 'UserCreate.password'],
  ['dollars', 'maximum', 'HomeCreate.purchasePrice'],
  ['dollars', 'maximum', 'ProjectCreate.estHigh'],
  ['dollars', 'maximum', 'ExpenseCreate.amount'],
  ['dollars', 'maximum', 'FindingCreate.costHigh'],
  ['minYearBuilt', 'minimum', 'HomeCreate.yearBuilt'],
  ['squareFeet', 'maximum', 'HomeCreate.sqft'],
] as const)('%s is the %s of %s', (limit, keyword, field) => {
  expect(LIMITS[limit]).toBe(getServerLimit(field, keyword));
});

test('the server accepts an expense description of shortTextLength', () => {
  expect(LIMITS.shortTextLength).toBeLessThanOrEqual(
    getServerLimit('ExpenseCreate.description', 'maxLength'),
  );
});
