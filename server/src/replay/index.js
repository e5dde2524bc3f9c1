export { formatReplay } from './formatReplay.js';
export { loadRecording } from './loadRecording.js';
export { noticeAboutLoad, replay } from './replay.js';
