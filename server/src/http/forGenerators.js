// Turns what Fastify knows of the routes into a document that client generators can work from.
import { isDeepStrictEqual } from 'node:util';
import { isOptional } from './schemas.js';

/** A copy of `node` in which `change` has had each object, the innermost first. */
function mapObjects(node, change) {
  if (typeof node !== 'object' || node === null) return node;
  if (Array.isArray(node)) return node.map((item) => mapObjects(item, change));
  const entries = Object.entries(node).map(([key, value]) => [key, mapObjects(value, change)]);
  return change(Object.fromEntries(entries));
}

/**
 * Leaves out the rules that a generated client would get wrong. Python cannot read `\p{L}` in a
 * pattern, and a client with closed objects would refuse a newer server's answers.
 */
function withoutServerRules(node) {
  const isForServer = ([key, value]) =>
    key.startsWith('x-') ||
    (['pattern', 'not'].includes(key) && 'x-rule' in node) ||
    (key === 'additionalProperties' && value === false);
  return Object.fromEntries(Object.entries(node).filter((entry) => !isForServer(entry)));
}

function withOptionalBody(node) {
  const body = node.requestBody?.content['application/json'].schema;
  return isOptional(body)
    ? { ...node, requestBody: { ...node.requestBody, required: false } }
    : node;
}

const isNamed = (node) => typeof node.title === 'string' && 'example' in node;

/** Routes compose their schemas inline. This moves a named one to `schemas`, and refers to it. */
function moveTo(schemas, { description, type, example, ...rest }) {
  const [ownType, orNull] = [type].flat();
  const schema = { type: ownType, ...rest, examples: [example] };
  if (!isDeepStrictEqual((schemas[rest.title] ??= schema), schema)) {
    throw new Error(`Two different schemas are named ${rest.title}.`);
  }
  const reference = { $ref: `#/components/schemas/${rest.title}` };
  return {
    ...(orNull ? { anyOf: [reference, { type: 'null' }] } : reference),
    ...(description && { description }),
  };
}

export function forGenerators(document) {
  const schemas = {};
  const paths = mapObjects(mapObjects(document.paths, withOptionalBody), (node) =>
    isNamed(node) ? moveTo(schemas, withoutServerRules(node)) : withoutServerRules(node),
  );
  return { ...document, paths, components: { ...document.components, schemas } };
}
