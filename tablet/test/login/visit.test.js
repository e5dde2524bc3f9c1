import { createStore } from '../../services/store.js';
import { createVisit } from '../../services/visit/createVisit.js';

const PRESS = { id: 'press', name: 'Chest press' };
const ROW = { id: 'row', name: 'Seated row' };
const CURL = { id: 'curl', name: 'Biceps curl' };
const LOGIN = {
  token: 'ana-token',
  user: { id: 'ana-id', name: 'Ana', language: 'pt' },
  lastSessions: [{ functionId: 'press' }],
  plans: [{ note: 'Seat at 4' }],
  records: [{ usualRangeCm: 30 }],
};

let visit, offer;
const chosen = () => visit.getState().machineFunction;

beforeEach(() => {
  const station = createStore({ machine: { functions: [PRESS, ROW] } });
  offer = (...functions) => station.setState({ machine: { functions } });
  visit = createVisit({ station });
  visit.begin(LOGIN);
  visit.chooseFunction(PRESS);
});

test('the chosen function follows the gym’s edits until its workout starts', () => {
  offer({ ...PRESS }, CURL);
  expect(chosen()).toBe(PRESS);
  offer({ ...PRESS, name: 'Bench press' }, CURL);
  expect(chosen().name).toBe('Bench press');
  offer(ROW, CURL);
  expect(chosen()).toBeNull();
  offer(CURL);
  expect(chosen()).toBe(CURL);

  visit.keepFunction();
  offer(ROW);
  expect(chosen()).toBe(CURL);
});

test('"Not me" keeps the function, and nothing of the member’s', () => {
  expect(visit.getState().visitor).toMatchObject(LOGIN);
  visit.continueAnonymously();
  expect(Object.values(visit.getState().visitor).flat().filter(Boolean)).toEqual([]);
  expect(chosen()).toBe(PRESS);
});
