// Each app's jobs, through a client that knows nothing of the API but its OpenAPI document.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AjvCompiler } from '@fastify/ajv-compiler';
import { OpenAPIClientAxios } from 'openapi-client-axios';
import { startApi } from './support/api.js';
import { bearer } from './support/client.js';
import { PASSWORD } from './support/world.js';

const api = await startApi();
const definition = await api.anyone.get('/openapi.json');
const exampleOf = (name) => definition.components.schemas[name].examples[0];

const customOptions = { strict: false, coerceTypes: false, removeAdditional: false };
// The document leaves room for later fields, but today's answers must have none that it lacks.
const components = JSON.parse(JSON.stringify(definition.components), (_, node) =>
  node?.type === 'object' ? { additionalProperties: false, ...node } : node,
);
const compile = AjvCompiler()({ api: { $id: 'api', components } }, { customOptions });
const operations = Object.values(definition.paths).flatMap(Object.values);

/** Each method gives its answer's body, once that has been held to the document's schema. */
function clientWith(headers) {
  const generated = new OpenAPIClientAxios({
    definition: structuredClone(definition),
    axiosConfigDefaults: { baseURL: api.origin, headers, proxy: false },
  }).initSync();

  const methodFor =
    ({ operationId, responses }) =>
    async (parameters, body) => {
      const { status, data } = await generated[operationId](parameters, body);
      const { $ref } = responses[status].content?.['application/json'].schema ?? {};
      const fits = compile({ schema: $ref ? { $ref: `api${$ref}` } : { const: '' } });
      assert.ok(fits(data), `${operationId}: ${JSON.stringify(fits.errors)}`);
      return data;
    };
  return Object.fromEntries(operations.map((each) => [each.operationId, methodFor(each)]));
}

const anyone = clientWith({});

async function signIn(id, password = PASSWORD) {
  const { user, token } = await anyone.logIn(null, { id, password });
  return { ...user, ...clientWith(bearer(token)) };
}

test('an admin, a member and a trainer do their jobs', async (t) => {
  const founded = await api.newGym();
  const admin = await signIn(founded.admin.email);
  const gym = await anyone.findGym(null, { code: founded.code });
  let machine, tablet, member, trainer, session;

  await t.test('the admin sets up a machine, and the billing system the roster', async () => {
    await admin.changeGym(gym.id, { language: 'pt' });
    machine = await admin.createMachine(null, { ...exampleOf('NewMachine'), gymId: gym.id });
    const { id, token } = await admin.enrolTablet(null, { machineId: machine.id });
    const headers = { 'x-tablet-token': token };
    tablet = { id, headers, ...clientWith(headers) };

    const billing = clientWith(
      bearer((await admin.createGymKey(gym.id, { name: 'Billing' })).token),
    );
    const { items } = await billing.saveRoster(gym.id, {
      members: [{ externalId: '1', name: 'Ana Souza' }],
    });
    await anyone.joinGym(null, { code: items[0].joinCode, loginId: 'ana', password: PASSWORD });
    member = await signIn('ana');

    await anyone.createAccount(null, { loginId: 'tomas', name: 'Tomás', password: PASSWORD });
    trainer = await signIn('tomas');
    await admin.setMember({ id: gym.id, user: 'tomas' }, { role: 'trainer' });
    await trainer.acceptMembership(gym.id);
  });

  await t.test('the member picks a trainer, scans in and finds the workout', async () => {
    const [choice] = (await member.listGymTrainers(gym.id)).items;
    await member.grantTrainer(choice.id);

    const { id, nonce } = await tablet.createChallenge(null, { tabletId: tablet.id });
    assert.equal((await anyone.previewChallenge(id, { nonce })).machineName, machine.name);
    await member.confirmChallenge(id, { nonce });
    const { token } = await tablet.pollChallenge(id);

    const [{ id: functionId, muscleGroup }] = machine.functions;
    const place = { gymId: gym.id, machineId: machine.id, functionId, muscleGroup };
    const uploader = clientWith({ ...tablet.headers, ...bearer(token) });
    session = await uploader.uploadSession(null, { ...exampleOf('SessionUpload'), ...place });

    assert.equal((await member.listSessions({ muscleGroup })).items[0].id, session.id);
    assert.equal((await member.listSessionChanges()).items[0].session.userName, 'Ana Souza');
  });

  await t.test('the trainer follows the student, and sets their next workout', async () => {
    const [student] = (await trainer.listStudents()).items;
    assert.equal((await trainer.getSession(student.lastSession.id)).id, session.id);
    assert.equal((await trainer.getProgress({ user: student.id, by: 'week' })).totals.sessions, 1);

    const [{ machineId, functionId }] = (await trainer.listExercises(gym.id)).items;
    const plan = await trainer.setPlan(
      { user: student.id, machineId, functionId },
      exampleOf('NewPlan'),
    );
    assert.deepEqual((await member.listPlans(member.id)).items, [plan]);
    assert.equal((await trainer.listRecords(student.id)).items[0].heaviest.sessionId, session.id);
  });

  await t.test('the admin runs the desk', async () => {
    assert.equal((await admin.getUsage(gym.id)).totals.members, 1);
    assert.equal((await admin.listMachines(gym.id)).items[0].tablets[0].id, tablet.id);

    const [found] = (await admin.listMembers({ id: gym.id, q: 'souza' })).items;
    const { code } = await admin.issueResetCode({ id: gym.id, user: found.id });
    await anyone.resetPassword(null, { code, password: 'a new password' });
    member = await signIn('ana', 'a new password');
  });

  await t.test('the member takes their data and goes', async () => {
    assert.equal((await member.exportAccount()).sessions[0].id, session.id);
    await member.deleteAccount();
    assert.deepEqual((await admin.listRoster(gym.id)).items, []);
    await assert.rejects(member.getAccount(), { status: 401 });
  });
});
