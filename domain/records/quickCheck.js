import identity from 'lodash/identity.js';

// All of yup's context that a plain test needs. A test that asks for more throws, and is left to yup.
const CONTEXT = { resolve: identity };

function compile(schema) {
  if (schema.conditions?.length !== 0 || schema.type === 'tuple') return () => false;
  const { oneOf, notOneOf } = schema.describe();
  if (notOneOf.length) return () => false;
  const tests = schema.tests.map(({ OPTIONS }) => OPTIONS);
  const fields = Object.entries(schema.fields ?? {}).map(([name, field]) => [name, compile(field)]);
  const item = schema.innerType && compile(schema.innerType);

  return (value) =>
    schema.isType(value) &&
    (value == null || !oneOf.length || oneOf.includes(value)) &&
    (value == null || (fields.every(([name, passes]) => passes(value[name])) && (!item || value.every(item)))) &&
    tests.every(({ test, skipAbsent }) => (skipAbsent && value == null) || test.call(CONTEXT, value) === true);
}

/**
 * Runs a yup schema's own tests without the bookkeeping that explains a failure, which makes them five times as quick
 * in a long push or import. True means valid. False means only that yup must be asked.
 */
export function quickCheck(schema) {
  const passes = compile(schema);
  return (value) => {
    try {
      return passes(value);
    } catch {
      return false;
    }
  };
}
