import { ENTERED_LOAD_KG, START_POSITIONS } from '@gym-station/core/limits';
import { parseDecimal } from '@gym-station/core/numbers';
import { Command, InvalidArgumentError, Option } from 'commander';
import { formatReplay } from '../replay/formatReplay.js';

function parseLoad(text) {
  const { min, max } = ENTERED_LOAD_KG;
  const kg = parseDecimal(text);
  if (kg >= min && kg <= max) return kg;
  throw new InvalidArgumentError(`A load is a number from ${min} to ${max} kg.`);
}

export const replayCommand = new Command('replay')
  .description("count the reps and work in a recording, with the tablet's own detector")
  .argument('<file>', 'a CSV file with the columns t_ms, cm and, optionally, kg')
  .addOption(
    new Option(
      '--starts-at <position>',
      'where the machine starts a rep; a leg press starts at the top',
    )
      .choices(START_POSITIONS)
      .default('bottom'),
  )
  .option('--kg <load>', 'the load to use where the file has none', parseLoad)
  .option('--json', 'print JSON instead of a table')
  .action(async (file, { startsAt, kg, json }) => {
    const { replay } = await import('../replay/replay.js');
    const { result, notices } = await replay(file, { startsAt, kg });
    for (const notice of notices) console.error(`notice: ${notice}`);
    console.log(json ? JSON.stringify(result, null, 2) : formatReplay(result));
  });
