import { LIMITS } from '#domain/sync/limits.js';
import { pushTooDense } from './refusals.js';

/** About how many values a JSON text holds: its brackets and commas outside strings. */
function countValues(json) {
  let count = 0;
  let inString = false;
  for (let index = 0; index < json.length; index++) {
    const char = json[index];
    if (char === '\\') index++;
    else if (char === '"') inString = !inString;
    else if (!inString && (char === ',' || char === '[' || char === '{')) count++;
  }
  return count;
}

/** Eight megabytes of `{},` would take twenty times that once parsed, so such a push is refused first. */
export function guardJsonBodies(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeContentTypeParser('application/json');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (json.length > LIMITS.pushValues && countValues(json) > LIMITS.pushValues) done(pushTooDense());
    else parse(request, json, done);
  });
}
