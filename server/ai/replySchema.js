// The pieces of JSON Schema that tasks describe a model's reply with. A `description` is shown to the model.

/** An object with exactly these fields. */
export const fields = (properties) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

/** Text that is more than spaces. */
export const words = (maxLength, description) => ({
  ...wordsOrNone(maxLength, description),
  minLength: 1,
  pattern: '\\S',
});

export const wordsOrNone = (maxLength, description) => ({ type: 'string', maxLength, description });

export const integer = (minimum, maximum, description) => ({ type: 'integer', minimum, maximum, description });

export const oneOf = (values, description) => ({ type: 'string', enum: values, description });

export const listOf = (items, minItems, maxItems) => ({ type: 'array', items, minItems, maxItems });
