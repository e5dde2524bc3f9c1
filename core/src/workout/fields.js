// The stored fields of a rep, a set and a plan, as JSON Schema. The tablet's record, the API's
// schemas and `replay` are all built from these.
import {
  ENTERED_LOAD_KG,
  FEEDBACK_CODES,
  LOAD_SOURCES,
  REST_S,
  SET_KINDS,
  TARGET_REPS,
  TEMPO_CODES,
  TEMPO_S,
  UPLOAD,
} from '../limits.js';

const bounded =
  (type) =>
  ({ min, max }, description) => ({ type, minimum: min, maximum: max, description });
const number = bounded('number');
const integer = bounded('integer');
const oneOf = (values, description) => ({ type: 'string', enum: values, description });
const orNull = (schema) => ({ ...schema, nullable: true });
const upTo = (max) => ({ min: 0, max });

export const REP_FIELDS = {
  required: {
    index: integer(upTo(UPLOAD.totalReps.max), 'Its place in the set, from 1'),
    rangeCm: number(UPLOAD.rangeCm, 'From where it set off to its far end'),
    concentricMs: number(UPLOAD.durationMs, 'The lift'),
    eccentricMs: number(UPLOAD.durationMs, 'The lowering, and any hold at the far end'),
    peakKg: number(
      UPLOAD.loadKg,
      'The weight lifted, free of inertia. In a rep with no `peakForceN`, the highest load read',
    ),
    workJ: number(UPLOAD.figure, 'The work of the lift'),
  },
  optional: {
    holdMs: number(UPLOAD.durationMs, 'The part of `eccentricMs` spent holding at the far end'),
    peakForceN: number(UPLOAD.figure, 'The highest force read, or 0 with no load reading'),
    meanSpeedMps: number(UPLOAD.figure, 'Over the lift'),
    meanPowerW: number(UPLOAD.figure, 'Over the lift'),
    feedback: {
      type: 'array',
      items: { type: 'string', minLength: 1, maxLength: 40, pattern: '^[\\w.-]+$' },
      maxItems: 16,
      description: `Any of ${FEEDBACK_CODES.join(', ')}. A newer tablet may add other codes`,
    },
    tempo: oneOf(TEMPO_CODES, 'With a tempo to follow: on it, or the phase that was furthest off'),
  },
};

/** All but `reps`, the list of its reps. */
export const SET_FIELDS = {
  required: {
    index: integer(upTo(UPLOAD.sets.max), 'Its place in the session, from 1'),
    durationMs: number(UPLOAD.durationMs, 'From the start of its first rep to the end of its last'),
    loadKg: number(UPLOAD.loadKg, 'The entered load, or else the median `peakKg` of its reps'),
    avgRangeCm: number(UPLOAD.rangeCm, 'The mean `rangeCm` of its reps'),
  },
  optional: {
    kind: oneOf(SET_KINDS, '`work` when absent'),
    setNumber: integer(
      UPLOAD.sets,
      'The set as the lifter saw it. Where the load changed in mid-set, the parts share this number and one target',
    ),
    targetReps: integer(TARGET_REPS, 'The reps that were asked'),
    targetLoadKg: orNull(number(UPLOAD.loadKg, 'The load that was asked, if any')),
    restS: integer(REST_S, 'The rest that was planned after it'),
    loadSource: oneOf(LOAD_SOURCES, 'Where `loadKg` came from. An unknown load is stored as 0'),
    unconfirmed: { type: 'boolean', description: 'True when someone else may have lifted it' },
  },
};

export const PLANNED_SET_FIELDS = {
  required: {
    reps: integer(TARGET_REPS, 'The reps to do'),
  },
  optional: {
    kind: oneOf(SET_KINDS, '`work` when absent'),
    loadKg: orNull(number(ENTERED_LOAD_KG, 'The load to lift, or null to leave it to the lifter')),
    restS: integer(REST_S, `The rest after it, ${REST_S.initial} s when absent`),
  },
};

export const TEMPO_FIELDS = {
  required: {
    liftS: number(TEMPO_S.liftS, 'Seconds to lift'),
    holdS: number(TEMPO_S.holdS, 'Seconds to hold at the far end'),
    lowerS: number(TEMPO_S.lowerS, 'Seconds to lower'),
  },
  optional: {},
};

function keepOnly({ required, optional }) {
  const names = Object.keys({ ...required, ...optional });
  return (source) => {
    const record = {};
    for (const name of names) if (source[name] !== undefined) record[name] = source[name];
    return record;
  };
}

export const toRepRecord = keepOnly(REP_FIELDS);
export const toPlannedSet = keepOnly(PLANNED_SET_FIELDS);

const setFieldsOf = keepOnly(SET_FIELDS);

/** Its reps are numbered afresh, since a part of a split set begins in the middle of a count. */
export function toSetRecord(set) {
  const reps = set.reps.map(toRepRecord);
  reps.forEach((rep, position) => (rep.index = position + 1));
  return { ...setFieldsOf(set), reps };
}
