import { ROSTER_BODY_BYTES } from '@gym-station/core/limits';
import { requireRole, requireRosterKeeper } from '../access.js';
import { tryCode } from '../accounts/codes.js';
import { CodeExpired } from '../accounts/schemas.js';
import { sourceOf } from '../accounts/throttle.js';
import { LastAdmin, Search } from '../gyms/schemas.js';
import { invalidField } from '../http/errors.js';
import { Forbidden, NotFound, refusal, TooManyAttempts } from '../http/refusals.js';
import {
  boolean,
  Id,
  IdParams,
  NoContent,
  object,
  pageOf,
  pagingParameters,
} from '../http/schemas.js';
import { validatorCompiler } from '../http/validation.js';
import { listEntries, removeEntry, replaceJoinCode } from './entries.js';
import { joinAsNewUser, joinWithAccount } from './join.js';
import { saveRoster } from './save.js';
import {
  Claim,
  ExternalId,
  Joined,
  NewJoinCode,
  RosterChange,
  RosterChangeOfAnyEntries,
  RosterEntry,
  RosterOutcome,
} from './schemas.js';

const tags = ['Roster'];
const EntryParams = object({ id: Id, externalId: ExternalId });

/** Gives the way in which this request claims an entry, as a function of the code's hash. */
function wayToJoin(context, { caller: { account }, body }) {
  const missing = ['loginId', 'password'].filter((field) => body[field] === undefined);
  if (missing.length === 0) return (codeHash) => joinAsNewUser(context, codeHash, body);
  if (missing.length === 2 && account) {
    return (codeHash) => joinWithAccount(context, codeHash, account.userId);
  }
  throw invalidField(missing[0], 'is required to make an account');
}

export async function rosterRoutes(app, { context }) {
  async function entryIn({ caller, params }) {
    await requireRole(context, caller, params.id, ['admin']);
    return { gymId: params.id, externalId: params.externalId };
  }

  app.post('/gyms/:id/roster', {
    config: { caller: 'accountOrGymKey' },
    bodyLimit: ROSTER_BODY_BYTES,
    schema: {
      operationId: 'saveRoster',
      tags,
      summary: 'Add and change roster entries, as an admin or with a gym key',
      description:
        'All or nothing: a 400 lists every bad row in `problems`. A field that is left out keeps ' +
        'its value, and so does an entry. A new entry is an active student unless it says ' +
        'otherwise. No admin can be made or changed here, and with a gym key only students.',
      params: IdParams,
      body: RosterChange,
      response: { 200: RosterOutcome, 403: Forbidden },
    },
    // Validation stops at the first fault, so the entries are left to the review, which lists all.
    validatorCompiler: (part) =>
      validatorCompiler(
        part.httpPart === 'body' ? { ...part, schema: RosterChangeOfAnyEntries } : part,
      ),
    async handler({ caller, params, body }) {
      await requireRosterKeeper(context, caller, params.id);
      return saveRoster(context, { gymId: params.id, isGymKey: Boolean(caller.gymKey) }, body);
    },
  });

  app.get('/gyms/:id/roster', {
    config: { caller: 'accountOrGymKey' },
    schema: {
      operationId: 'listRoster',
      tags,
      summary: 'A gym’s roster, for its admins and gym keys',
      params: IdParams,
      querystring: object({}, { q: Search, claimed: boolean, ...pagingParameters }),
      response: { 200: pageOf(RosterEntry), 403: Forbidden },
    },
    async handler({ caller, params, query }) {
      await requireRosterKeeper(context, caller, params.id);
      return listEntries(context, caller.gymKey?.id ?? caller.account.userId, params.id, query);
    },
  });

  app.post('/gyms/:id/roster/:externalId/code', {
    config: { caller: 'account' },
    schema: {
      operationId: 'replaceJoinCode',
      tags,
      summary: 'Give an unclaimed entry a new join code and end its old one, as an admin',
      params: EntryParams,
      response: {
        200: NewJoinCode,
        403: Forbidden,
        404: NotFound,
        409: refusal({ conflict: 'The entry has been claimed' }),
      },
    },
    handler: async (request) => replaceJoinCode(context, await entryIn(request)),
  });

  app.delete('/gyms/:id/roster/:externalId', {
    config: { caller: 'account' },
    schema: {
      operationId: 'removeRosterEntry',
      tags,
      summary: 'Remove an entry and its membership, as an admin. The person keeps their history',
      params: EntryParams,
      response: { 204: NoContent, 403: Forbidden, 404: NotFound, 409: LastAdmin },
    },
    async handler(request, reply) {
      await removeEntry(context, await entryIn(request));
      reply.code(204);
    },
  });

  app.post('/join', {
    config: { caller: 'accountOrNobody' },
    schema: {
      operationId: 'joinGym',
      tags,
      summary: 'Claim a roster entry with its join code',
      description:
        'With `loginId` and `password` it makes an account, under the entry’s name. ' +
        'With the code alone it joins the account whose token is sent.',
      body: Claim,
      response: {
        200: Joined,
        409: refusal({
          login_id_taken: 'That login ID, or one that looks like it, is in use',
          already_joined: 'The account holds another entry of this gym',
        }),
        410: CodeExpired,
        429: TooManyAttempts,
      },
    },
    handler: async (request) =>
      tryCode(context, request.body.code, sourceOf(request), wayToJoin(context, request)),
  });
}
