import { TimeLimitError } from '../database/threads.js';
import { ApiError } from './errors.js';
import { loadCursors } from './pages.js';

// A thread finds a read by importing its module, which lists it here in the same place.
const readsByModule = new Map();
let cursors;

/**
 * Makes `read(context, callerId, ...input)` run on a reader thread, in its caller's turn, so that
 * it holds up no login or upload. It cannot write, and its input and result are plain data.
 * Call this at the top level of a module, with that module's `import.meta`.
 */
export function longRead({ url }, read) {
  if (!readsByModule.has(url)) readsByModule.set(url, []);
  const index = readsByModule.get(url).push(read) - 1;

  return async (context, ...args) => {
    if (!context.readers) return read(context, ...args);

    const [callerId] = args;
    const input = { url, index, args, nowMs: context.now() };
    const { answer, refusal } = await context.readers
      .run(callerId, { moduleUrl: import.meta.url, name: 'runOnThisThread', input })
      .catch((error) => {
        if (!(error instanceof TimeLimitError)) throw error;
        throw new ApiError(503, 'unavailable', 'That took too long. Ask for less, or try again.');
      });
    if (refusal) throw Object.assign(new ApiError(), refusal);
    return answer;
  };
}

/**
 * The handler for an account's `read(context, userId, parameters)` that gives finished JSON, which a
 * large answer is best made into on its thread. The route's response schema then only describes it.
 */
export const answeringJson = (context, read) => (request, reply) => {
  reply.type('application/json');
  return read(context, request.caller.account.userId, { ...request.query, ...request.params });
};

export async function runOnThisThread(database, { url, index, args, nowMs }) {
  await import(url);
  cursors ??= await loadCursors(database.db);
  try {
    const context = { ...database, cursors, now: () => nowMs };
    return { answer: await readsByModule.get(url)[index](context, ...args) };
  } catch (error) {
    if (error instanceof ApiError) return { refusal: { ...error, message: error.message } };
    throw error;
  }
}
