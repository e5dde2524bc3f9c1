import { saveStatusOf } from '../../tablet/services/sessions/entries.js';
import { createDisk } from './disk.js';
import { enrolledIds, listSessions, through } from './gyms.js';
import { startNetwork } from './network.js';
import { sampleSession } from './sampleSession.js';
import { launchTablet } from './tablet.js';

/** An enrolled tablet behind a network that a test can spoil. It is put away after the test `t`. */
export async function setUpRig(t, admin) {
  const network = await startNetwork(admin.connection.serverUrl);
  const disk = createDisk();
  const rig = { network, disk, tablet: null };

  rig.restart = async () => {
    rig.tablet?.power.kill();
    rig.tablet = launchTablet(disk);
    await rig.tablet.load();
  };

  /** One whole workout, by a signed-in person or anonymously, and one try at the queue. */
  rig.train = async (person) => {
    const { tablet } = rig;
    await tablet.admit(person?.token);
    const session = sampleSession(tablet.identify());
    await tablet.save(session);
    await tablet.sessions.upload();
    return session;
  };

  rig.entryOf = ({ id }) =>
    rig.tablet.sessions.getState().entries.find(({ session }) => session.id === id);

  /** What the Summary would say of it. */
  rig.statusOf = ({ id }) =>
    saveStatusOf(rig.tablet.sessions.getState(), id, rig.tablet.station.getState());

  rig.tokenKeys = () => [...disk.secure.keys()].filter((key) => key.startsWith('session.'));

  await rig.restart();
  await rig.tablet.enrol(through(network.url, admin));
  const { machineId } = rig.tablet.station.getState().config;

  /** The server's sessions from the rig's first machine. */
  rig.uploaded = () => listSessions(admin.connection, { machineId });
  /** Their owners by session id, with null for anonymous. */
  rig.owners = async () => Object.fromEntries((await rig.uploaded()).map((s) => [s.id, s.userId]));
  rig.enrolledIds = () => enrolledIds(admin, machineId);

  t.after(() => {
    rig.tablet.power.kill();
    network.close();
  });
  return rig;
}
