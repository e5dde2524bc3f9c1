/** A node:test reporter that closes with the count of top-level tests: "11 passed, 0 failed". */
export default async function* countReporter(events) {
  const counts = { 'test:pass': 0, 'test:fail': 0 };
  for await (const { type, data } of events) {
    if (!(type in counts) || data.nesting > 0) continue;
    counts[type] += 1;
    yield type === 'test:pass'
      ? `✔ ${data.name}\n`
      : `✖ ${data.name}\n${data.details.error.message}\n`;
  }
  yield `${counts['test:pass']} passed, ${counts['test:fail']} failed\n`;
}
