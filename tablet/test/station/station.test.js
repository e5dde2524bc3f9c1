import {
  ADMIN,
  createDisk,
  launch,
  launchEnrolled,
  refuse,
  SCALES,
  scriptApi,
  SENSOR,
  signIn,
  unreachable,
} from './support.js';

let api;
beforeEach(() => {
  jest.useFakeTimers();
  api = scriptApi();
});
afterEach(() => jest.useRealTimers());

const settle = () => jest.advanceTimersByTimeAsync(0);
const textOf = (map) => [...map.values()].join();
const serverCopy = (changes) => {
  const updatedAt = new Date().toISOString();
  const calibration = { ...SCALES, cmPerCount: 0.5, sensorName: SENSOR.name, updatedAt };
  api.machine = { ...api.machine, calibration: { ...calibration, ...changes } };
};

describe('credentials', () => {
  test('only the tablet token is kept, and only in secure storage', async () => {
    const disk = createDisk();
    await launchEnrolled(disk);
    expect(api.calls.at(-1)).toBe('POST /auth/logout');
    expect(textOf(disk.plain)).not.toContain('token');
    expect(textOf(disk.secure)).not.toMatch(/admin-token|lift-heavy|"2468"/);
    expect((await launch(disk)).station.connection().tabletToken).toBe('tablet-token');
  });

  test('the same PIN hashes differently on two tablets', async () => {
    const disks = [createDisk(), createDisk()];
    for (const disk of disks) await launchEnrolled(disk);
    const [a, b] = disks.map(({ secure }) => JSON.parse(secure.get('station.pinHash')).value.hash);
    expect(a).not.toBe(b);
  });

  test('a reinstall inherits nothing from the keychain', async () => {
    const disk = createDisk();
    await launchEnrolled(disk);
    disk.plain.clear();
    expect((await launch(disk)).station.connection()).toBeNull();
    expect(disk.secure.size).toBe(0);
  });

  test('a reset removes the station’s own secrets and no others', async () => {
    const disk = createDisk();
    disk.secure.set('a-workout-token', 'kept');
    await (await launchEnrolled(disk)).station.reset();
    expect([...disk.secure.keys()]).toEqual(['a-workout-token']);
    expect((await launch(disk)).station.getState().config).toBeNull();
  });

  test('someone who is no admin is told so, and signed out', async () => {
    api['GET /gyms/g1/machines'] = refuse(403, 'forbidden');
    await expect(signIn()).rejects.toThrow('This account is not an admin of Northside.');
    expect(api.calls.at(-1)).toBe('POST /auth/logout');
  });

  test('every page of a large gym’s machines is offered', async () => {
    api['GET /gyms/g1/machines'] = () => ({ items: [{ id: 'a' }], nextCursor: 'x+y' });
    api['GET /gyms/g1/machines?cursor=x%2By'] = () => ({ items: [{ id: 'b' }], nextCursor: null });
    expect((await signIn()).machines).toEqual([{ id: 'a' }, { id: 'b' }]);
  });

  test('a revoked tablet stays so after a restart, until it is enrolled again', async () => {
    const disk = createDisk();
    const first = await launchEnrolled(disk);
    api['GET /machines/m1'] = refuse(401, 'tablet_revoked');
    await first.station.refresh();
    api['GET /machines/m1'] = unreachable;

    const { station, technician } = await launch(disk);
    expect(station.getState().revoked).toBe(true);
    await technician.enrolAgain(ADMIN);
    expect(station.getState().revoked).toBe(false);
    expect(station.connection().tabletId).not.toBe(first.station.connection().tabletId);
  });
});

test('a retry finishes the same machine, unless another tablet has taken it over', async () => {
  const { station } = await launch(createDisk());
  const sentIds = [];
  api['POST /machines'] = ({ id }) => {
    sentIds.push(id);
    unreachable();
  };
  const attempt = async (tablets) => {
    api.machine = { id: sentIds[0], tablets };
    const enrolment = { admin: await signIn(), machine: { name: 'Row' }, sensor: SENSOR };
    await expect(station.enrol(enrolment)).rejects.toMatchObject({ isOffline: true });
  };

  await attempt([]);
  await attempt([{ lastSeenAt: null }]);
  await attempt([{ lastSeenAt: '2027-01-06T09:00:00.000Z' }]);
  expect(sentIds[1]).toBe(sentIds[0]);
  expect(sentIds[2]).not.toBe(sentIds[0]);
});

describe('calibration', () => {
  test('one that waits for the network is not replaced, and uploads by itself', async () => {
    const { station } = await launchEnrolled();
    const accept = api['PUT /calibrations/m1'];
    api['PUT /calibrations/m1'] = unreachable;
    serverCopy({ updatedAt: '2099-01-01T00:00:00.000Z' });
    await station.saveCalibration(SCALES);
    await settle();
    expect(station.getState()).toMatchObject({ calibration: SCALES, isCalibrationUnsent: true });

    api['PUT /calibrations/m1'] = accept;
    await jest.advanceTimersByTimeAsync(30_000);
    expect(api.machine.calibration).toMatchObject(SCALES);
    expect(station.getState()).toMatchObject({ calibration: SCALES, isCalibrationUnsent: false });
  });

  test('one made on a clock that has fallen back is still the newer', async () => {
    serverCopy();
    const olderMachine = api.machine;
    const { station } = await launchEnrolled();
    jest.setSystemTime(0);
    api['GET /machines/m1'] = () => olderMachine;
    await station.saveCalibration(SCALES);
    await settle();
    expect(station.getState()).toMatchObject({ calibration: SCALES, isCalibrationUnsent: false });
  });

  test('a newer one from the server is taken, but only if made for this sensor', async () => {
    const { station } = await launchEnrolled();
    serverCopy({ sensorName: 'DFS-0000' });
    await station.refresh();
    expect(station.getState().calibration).toBeNull();

    serverCopy();
    await station.refresh();
    expect(station.getState().calibration.cmPerCount).toBe(0.5);
  });

  test('it survives pairing the same sensor again, and not another', async () => {
    serverCopy();
    const { station } = await launchEnrolled();
    await station.pairSensor({ ...SENSOR, id: 'new-id-on-an-ipad' });
    expect(station.getState().calibration).not.toBeNull();
    await station.pairSensor({ id: 'AA:02', name: 'DFS-0000' });
    expect(station.getState().calibration).toBeNull();
  });

  test('a failed write is reported, and changes nothing', async () => {
    const disk = createDisk();
    const { station } = await launchEnrolled(disk);
    disk.plain.set = () => Promise.reject(new Error('disk is full'));
    await expect(station.saveCalibration(SCALES)).rejects.toThrow('disk is full');
    expect(station.getState().calibration).toBeNull();
  });
});

describe('a slow refresh', () => {
  async function overtakenBy(change) {
    const { station } = await launchEnrolled();
    const staleMachine = api.machine;
    api['GET /machines/m1'] = () =>
      new Promise((answer) => setTimeout(answer, 5_000, staleMachine));
    station.refresh();
    await settle();
    await change(station);
    await jest.advanceTimersByTimeAsync(5_000);
    return station.getState();
  }

  test('does not undo an edit', async () => {
    const functions = [{ id: 'f1', name: 'Low row' }];
    const { machine } = await overtakenBy((station) => station.saveFunctions(functions));
    expect(machine.functions).toEqual(functions);
  });

  test('does not undo a reset', async () => {
    expect((await overtakenBy((station) => station.reset())).machine).toBeNull();
  });
});
