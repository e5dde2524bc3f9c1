/** Crashlytics has no web SDK, so the demo reports to the browser's console. */
export const reportError = (error) => console.error(error);
