import { createRecords } from '../../services/records.js';
import { followPairedSensor } from '../../services/sensor/pairedSensor.js';
import { createSensorLink } from '../../services/sensor/sensorLink.js';
import { createStation } from '../../services/station/createStation.js';
import { createTechnician } from '../../services/technician/createTechnician.js';
import { createVisit } from '../../services/visit/createVisit.js';
import { createMachine, FACTORY_HARDWARE } from '../../simulator/machine.js';
import { createSimulatedRadio, DEMO_SENSOR } from '../../simulator/radio.js';
import disk from '../fixtures/unsent-calibration-1.1.0.json';

const PIN = '1234';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

function recordsOn(items) {
  const map = new Map(Object.entries(items));
  return createRecords({
    getItem: async (key) => map.get(key) ?? null,
    setItem: async (key, text) => map.set(key, text),
  });
}

async function launch() {
  const machine = createMachine();
  const sensorLink = createSensorLink(createSimulatedRadio({ [DEMO_SENSOR.id]: machine }));
  const records = recordsOn(disk.plain);
  const station = createStation({ records, secrets: recordsOn(disk.secure) });
  const technician = createTechnician({ records, station, sensorLink });
  await station.load();
  await technician.load();
  return { machine, sensorLink, station, technician };
}

test('a locked pad refuses even the right PIN, for five minutes each time', async () => {
  const { technician } = await launch();
  technician.askForPin();
  for (let lock = 0; lock < 2; lock += 1) {
    for (const pin of ['1111', '123', '12345']) await technician.unlock(pin);
    await pass(299_000);
    await technician.unlock(PIN);
    expect(technician.getState().screen).toBe('Pin');
    expect(technician.lockout.getState().remainingMs).toBe(1_000);
    await pass(1_000);
  }
  await technician.unlock(PIN);
  expect(technician.getState().screen).toBe('Admin');
});

test('a passer-by’s two wrong PINs do not let one typo lock the technician out', async () => {
  const { technician } = await launch();
  technician.askForPin();
  for (const pin of ['1111', '2222']) await technician.unlock(pin);
  await pass(300_000);
  for (const pin of ['1235', PIN]) await technician.unlock(pin);
  expect(technician.getState().screen).toBe('Admin');
});

test('a replaced tablet frees the sensor once its visitor has left, until it is back in service', async () => {
  const { station, sensorLink } = await launch();
  await station.pairSensor(DEMO_SENSOR);
  const visit = createVisit({ station });
  followPairedSensor({ station, visit, sensorLink });
  const hearOf = (retirement) =>
    station.call(
      async () => retirement,
      () => ({ retirement }),
    );
  async function statusAfter(change) {
    await change();
    await pass(5_000);
    return sensorLink.getState().status;
  }

  expect(await statusAfter(visit.begin)).toBe('connected');
  expect(await statusAfter(() => hearOf('tablet_replaced'))).toBe('connected');
  expect(await statusAfter(visit.end)).toBe('idle');
  expect(await statusAfter(() => hearOf(null))).toBe('connected');
});

test('a sensor is accepted only once it streams', async () => {
  const { machine, technician } = await launch();
  machine.setPower(false);
  const refusal = technician.verifySensor(DEMO_SENSOR).catch(({ code }) => code);
  await pass(20_000);
  expect(await refusal).toBe('sensor_silent');

  machine.setPower(true);
  await pass(20_000);
  await expect(technician.verifySensor(DEMO_SENSOR)).resolves.toBeUndefined();
});

describe('calibration', () => {
  async function calibrateUpToCheck() {
    const { machine, sensorLink, technician } = await launch();
    sensorLink.connect(DEMO_SENSOR);
    technician.openCalibration();
    const { calibrator } = technician.getState();

    async function read(step, figure) {
      await pass(2_000);
      await Promise.all([calibrator[step](figure), pass(2_000)]);
    }

    async function readEncoder() {
      machine.handle.moveTo(0);
      await read('readStart');
      machine.handle.moveTo(40);
      await read('readDistance', 40);
    }

    machine.setWeightKg(0);
    await read('readTare');
    machine.setWeightKg(20);
    await read('readWeight', 20);
    await readEncoder();
    return { machine, technician, calibrator, readEncoder };
  }

  test('after a dropout at Check, Back asks for the start again, and the scale is true', async () => {
    const { machine, calibrator, readEncoder } = await calibrateUpToCheck();
    machine.setPower(false);
    machine.handle.moveTo(0);
    await pass(3_000);
    machine.setPower(true);
    await pass(5_000);
    expect(calibrator.getState()).toMatchObject({ step: 'check', isStartLost: true });
    expect(calibrator.preview({ counts: 1_600, raw: null }).cm).toBeNull();

    calibrator.back();
    expect(calibrator.getState().step).toBe('start');
    await readEncoder();
    expect(calibrator.getState().travel.cmPerCount).toBeCloseTo(FACTORY_HARDWARE.cmPerCount, 4);
  });

  test('left alone, its readings wait behind the PIN, also once the pad has closed', async () => {
    const { technician, calibrator } = await calibrateUpToCheck();
    technician.pauseCalibration();
    expect(technician.getState().screen).toBe('Pin');
    technician.close();
    technician.askForPin();
    await technician.unlock(PIN);
    expect(technician.getState()).toEqual({ screen: 'Calibration', calibrator });

    technician.leaveCalibration();
    expect(technician.getState()).toEqual({ screen: 'Admin', calibrator: null });
  });

  test('left alone before any reading, it simply closes', async () => {
    const { technician } = await launch();
    technician.openCalibration();
    technician.pauseCalibration();
    expect(technician.getState()).toEqual({ screen: null, calibrator: null });
  });
});
