import {z} from 'zod';

const FORMAT_VALUES = {date: '2027-03-08', 'date-time': '2027-03-08T08:00:00.000Z'};

function convertToJsonSchema(schema) {
  return z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'});
}

function buildValue(jsonSchema, fieldName, fieldValues) {
  if (fieldName in fieldValues) {
    return fieldValues[fieldName];
  }
  const {
    type,
    format,
    properties = {},
    items,
    minimum = 1,
    ...keywords
  } = jsonSchema.anyOf?.[0] ?? jsonSchema;
  if (keywords.enum) {
    return keywords.enum.at(-1);
  }
  switch ([type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(properties).map(([name, schema]) => [
          name,
          buildValue(schema, name, fieldValues),
        ]),
      );
    case 'array':
      return [buildValue(items, fieldName.replace(/s$/, ''), fieldValues)];
    case 'integer':
    case 'number':
      return Math.max(minimum, 1);
    case 'boolean':
      return true;
    default:
      return FORMAT_VALUES[format] ?? 'Text';
  }
}

/**
 * Returns a value of the zod `schema` that has every field, or undefined without a schema.
 * `fieldValues` holds, by field name, the values that a type does not determine, such as ids.
 */
export function buildValidInput(schema, fieldValues) {
  return schema && buildValue(convertToJsonSchema(schema), 'body', fieldValues);
}
