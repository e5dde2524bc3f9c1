// Only on an iPad does silent mode stop speech.
export const speakInSilentMode = async () => {};
