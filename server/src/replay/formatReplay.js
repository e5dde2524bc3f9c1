const seconds = (ms) => (ms / 1000).toFixed(2);

const FIGURES = {
  Rep: (rep, index) => String(index + 1),
  'At s': (rep) => seconds(rep.countedAtMs),
  'Range cm': (rep) => rep.rangeCm.toFixed(1),
  'Concentric s': (rep) => seconds(rep.concentricMs),
  'Eccentric s': (rep) => seconds(rep.eccentricMs),
  'Hold s': (rep) => seconds(rep.holdMs),
  'Speed m/s': (rep) => rep.meanSpeedMps.toFixed(2),
  'Load kg': (rep) => rep.peakKg.toFixed(1),
  'Work J': (rep) => rep.workJ.toFixed(1),
};

/** A table with a row for each rep, and a line of totals. */
export function formatReplay({ reps, totalWorkJ, kcal }) {
  const count = reps.length === 1 ? '1 rep' : `${reps.length} reps`;
  const totals = `${count}, ${totalWorkJ.toFixed(1)} J, ${kcal.toFixed(2)} kcal (estimate)`;
  if (reps.length === 0) return totals;

  const figures = Object.entries(FIGURES).map(([title, format]) =>
    alignRight([title, ...reps.map(format)]),
  );
  const feedback = ['Feedback', ...reps.map((rep) => rep.feedback.join(', ').replaceAll('_', ' '))];
  const rows = feedback.map((words, row) =>
    [...figures.map((cells) => cells[row]), words].join('  '),
  );
  return [...rows, '', totals].join('\n');
}

function alignRight(cells) {
  const width = cells.reduce((widest, cell) => Math.max(widest, cell.length), 0);
  return cells.map((cell) => cell.padStart(width));
}
