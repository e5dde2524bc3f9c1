export { loadsOf, topLoadKg } from './loads.js';
export { suggestNextLoad } from './nextLoad.js';
export { USUAL_RANGE_SESSIONS, bestsOf, keepBest, newRecords, usualRangeOf } from './records.js';
export { planResult, setResults } from './targets.js';
