/** What a visitor brings to one function: their `plan`, `lastSession` and `records`, if any. */
export function historyOn(machineFunction, visitor) {
  const find = (list) => list?.find(({ functionId }) => functionId === machineFunction.id);
  return {
    plan: find(visitor?.plans),
    lastSession: find(visitor?.lastSessions),
    records: find(visitor?.records),
  };
}
