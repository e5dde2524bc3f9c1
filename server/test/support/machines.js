export const SCALE = { tareRaw: -8_000, kgPerRaw: 0.0005, cmPerCount: 0.025 };

/** The report of a tablet that has nothing wrong with it. */
export const HEALTHY = {
  appVersion: '1.2.0',
  sensorName: 'DFS-7A21',
  sensorState: 'connected',
  hasLoadReading: true,
  isCalibrated: true,
  queueLength: 0,
  areUploadsStuck: false,
};

export const report = (tablet, changes) =>
  tablet.put(`/tablets/${tablet.id}/report`, { ...HEALTHY, ...changes });

export const fleetOf = async ({ id, admin }) => (await admin.get(`/gyms/${id}/machines`)).items;
