import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

// Two digits of a year mean the one within fifty years of this.
const MID_CENTURY = new Date(2050, 0, 1);

const TIME_OF_DAY = /[T\s]+\d{1,2}:\d\d.*$/;
const DAY_NUMBER = /^\d{5}$/;
const YEAR_LAST = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;
const YEAR_FIRST = /^\d{4} /;
const WITH_MONTH_NAME = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy'];
const IN_ORDER = {
  'day-first': ['d M yy', 'd M yyyy'],
  'month-first': ['M d yy', 'M d yyyy'],
};
const DATE_ORDERS = Object.keys(IN_ORDER);

function dayIn(parts, patterns) {
  const date = patterns.map((pattern) => parse(parts, pattern, MID_CENTURY)).find(isValid);
  return date && format(date, 'yyyy-MM-dd');
}

/** The day that a cell means in each of the two orders, where it means one. */
function readingsOf(text) {
  const parts = text
    .replace(TIME_OF_DAY, '')
    .split(/[\s/.,\p{Dash}]+/u)
    .join(' ');
  if (YEAR_LAST.test(parts)) return DATE_ORDERS.map((order) => dayIn(parts, IN_ORDER[order]));
  const day = dayIn(parts, YEAR_FIRST.test(parts) ? ['yyyy M d'] : WITH_MONTH_NAME);
  return [day, day];
}

/**
 * Gives `read(text)` for the cells of one column: `{ value }`, an ISO day, or `{ problem }`.
 * 03/04/2031 is read in the `chosenOrder`, or else in the one that the other cells show.
 */
export function dateReaderFor(texts, chosenOrder) {
  const readings = new Map([...new Set(texts)].map((text) => [text, readingsOf(text)]));
  const fitsOnly = (side) => [...readings].find(([, days]) => days[side] && !days[1 - side])?.[0];
  const [dayFirst, monthFirst] = [fitsOnly(0), fitsOnly(1)];
  const isShown = Boolean(dayFirst) !== Boolean(monthFirst);
  const order = chosenOrder ?? (isShown ? DATE_ORDERS[dayFirst ? 0 : 1] : null);

  return function read(text) {
    const days = readings.get(text);
    if (DAY_NUMBER.test(text)) return { problem: 'is a day number. Format the column as dates' };
    if (!days.some(Boolean)) return { problem: 'is not a date such as 2031-12-31' };
    if (days[0] === days[1]) return { value: days[0] };
    if (order) {
      const value = days[DATE_ORDERS.indexOf(order)];
      return value ? { value } : { problem: `is not a ${order} date` };
    }
    return {
      problem: dayFirst
        ? `is in a column that has both day-first (${dayFirst}) and month-first (${monthFirst}) ` +
          'dates. Write them as YYYY-MM-DD'
        : `is ambiguous: it could be ${days.join(' or ')}. Write it as YYYY-MM-DD, or add ` +
          '--dates day-first or --dates month-first',
    };
  };
}
