import { invalidField } from './errors.js';
import { object } from './schemas.js';
import { UNKNOWN } from './validation.js';

const NOTHING = object({});

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Deletes from `sent` the fields that the `answer` schema has and the `taken` schema has not. */
function dropEchoes(sent, taken, answer) {
  if (Array.isArray(sent) && taken.items && answer.items) {
    for (const item of sent) dropEchoes(item, taken.items, answer.items);
  } else if (isObject(sent) && taken.additionalProperties === false) {
    for (const [name, field] of Object.entries(answer.properties ?? {})) {
      if (name in taken.properties) dropEchoes(sent[name], taken.properties[name], field);
      else delete sent[name];
    }
  }
}

function refuseAny(fields) {
  const [name] = Object.keys(fields);
  if (name !== undefined) throw invalidField(name, UNKNOWN);
}

/**
 * A misspelt field must not pass for a change that was made. A route's schemas refuse what they do
 * not know, and this does the same where it has none. What the route's own answers carry is let
 * off, so that an app can read a thing, edit it and send it back.
 */
export function refuseUnknownInput(app) {
  app.addHook('preValidation', async ({ body, query, routeOptions: { schema } }) => {
    if (!schema || schema.hide) return;
    if (!schema.querystring) refuseAny(query);
    if (!isObject(body)) return;

    const answer = schema.response[200] ?? schema.response[201] ?? NOTHING;
    dropEchoes(body, schema.body ?? NOTHING, answer);
    if (!schema.body) refuseAny(body);
  });
}
