import { isDeepStrictEqual } from 'node:util';

const isNamed = (node) => typeof node.title === 'string' && 'example' in node;

/**
 * Routes hold their schemas inline, where they can be composed as plain objects. This moves each
 * named one into the document's components, and leaves a reference in its place.
 */
export function withNamedSchemas(document) {
  const schemas = {};

  function refer({ description, type, example, ...rest }) {
    const [ownType, orNull] = [type].flat();
    const schema = { type: ownType, ...visitEach(rest), examples: [example] };
    if (!isDeepStrictEqual((schemas[rest.title] ??= schema), schema)) {
      throw new Error(`Two different schemas are named ${rest.title}.`);
    }
    const reference = { $ref: `#/components/schemas/${rest.title}` };
    return {
      ...(orNull ? { anyOf: [reference, { type: 'null' }] } : reference),
      ...(description && { description }),
    };
  }

  function visit(node) {
    if (typeof node !== 'object' || node === null) return node;
    if (Array.isArray(node)) return node.map(visit);
    return isNamed(node) ? refer(node) : visitEach(node);
  }

  const visitEach = (node) =>
    Object.fromEntries(Object.entries(node).map(([key, value]) => [key, visit(value)]));

  const paths = visit(document.paths);
  return { ...document, paths, components: { ...document.components, schemas } };
}
