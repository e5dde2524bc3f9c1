import { kcalFor } from '@gym-station/core/motion';
import { round } from '@gym-station/core/numbers';

const SUMMED = [
  'sets',
  'reps',
  'fullRangeReps',
  'workJ',
  'activeMs',
  'loadKgSum',
  'rangeCmSum',
  'speedMpsSum',
];
const ADDED = ['sessions', 'identified', ...SUMMED];

/** Selects a group's subtotals. The database makes the finest groups, and `totalsOf` the rest. */
export const subtotals = ({ fn }) => [
  fn.countAll().as('sessions'),
  fn.count('sessions.userId').as('identified'),
  fn.max('maxLoadKg').as('maxLoadKg'),
  ...SUMMED.map((column) => fn.sum(column).as(column)),
];

export function totalsOf(groups) {
  const all = {};
  for (const name of ADDED) all[name] = groups.reduce((total, group) => total + group[name], 0);
  const perRep = (total, decimals) => (all.reps > 0 ? round(total / all.reps, decimals) : 0);

  return {
    sessions: all.sessions,
    anonymousSessions: all.sessions - all.identified,
    sets: all.sets,
    reps: all.reps,
    workJ: round(all.workJ, 1),
    kcal: round(kcalFor(all.workJ), 2),
    activeMs: round(all.activeMs),
    maxLoadKg: groups.reduce((max, { maxLoadKg }) => Math.max(max, maxLoadKg), 0),
    avgLoadKg: perRep(all.loadKgSum, 1),
    avgRangeCm: perRep(all.rangeCmSum, 1),
    avgSpeedMps: perRep(all.speedMpsSum, 3),
    fullRangeShare: perRep(all.fullRangeReps, 3),
  };
}

/** Totals for each value of `key`, in the order of first appearance. */
export function totalsBy(groups, key) {
  const byValue = new Map(groups.map((group) => [group[key], []]));
  for (const group of groups) byValue.get(group[key]).push(group);
  return [...byValue].map(([value, members]) => ({ [key]: value, ...totalsOf(members) }));
}
