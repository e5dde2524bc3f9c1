import { readRecording } from '@gym-station/core/tables';
import { parse } from 'csv-parse/browser/esm/sync';
import { useRef, useState } from 'react';
import { Icon } from '../../components/ui/Icon.jsx';
import { recordedMotion } from '../motions.js';

/** Plays a `t_ms,cm,kg` CSV on the machine. Without a kg column it lifts the machine's weight. */
export function RecordingPicker({ lifter }) {
  const input = useRef(null);
  const [problem, setProblem] = useState(null);
  const isPlaying = lifter.playing === 'recording';

  async function play({ target }) {
    const [file] = target.files;
    // Emptied, so that choosing the same file again plays it again.
    target.value = '';
    try {
      lifter.playMotion('recording', recordedMotion(readRecording(await file.text(), parse)));
      setProblem(null);
    } catch (error) {
      setProblem(`${file.name}: ${error.message}`);
    }
  }

  return (
    <>
      <button
        aria-pressed={isPlaying}
        onClick={isPlaying ? lifter.letGo : () => input.current.click()}
      >
        <Icon name={isPlaying ? 'stop' : 'document-text'} size={14} color="currentColor" />
        {isPlaying ? 'Recording' : 'Recording…'}
      </button>
      <input ref={input} type="file" accept=".csv,text/csv" hidden onChange={play} />
      {problem && <em role="alert">{problem}</em>}
    </>
  );
}
