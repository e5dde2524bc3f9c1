#!/usr/bin/env node
import { program } from 'commander';
import { backupCommand, restoreCommand } from '../src/cli/backup.js';
import { demoCommand } from '../src/cli/demo.js';
import { gymCommand } from '../src/cli/gym.js';
import { membersCommand } from '../src/cli/members.js';
import { rebuildTotalsCommand } from '../src/cli/rebuildTotals.js';
import { replayCommand } from '../src/cli/replay.js';
import { serveCommand } from '../src/cli/serve.js';
import { userCommand } from '../src/cli/user.js';
import { VERSION } from '../src/version.js';

program
  .name('gym-station')
  .description('The API behind Gym Station tablets, and the tools to run it.')
  .version(VERSION)
  .addCommand(serveCommand)
  .addCommand(demoCommand)
  .addCommand(gymCommand)
  .addCommand(membersCommand)
  .addCommand(userCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(rebuildTotalsCommand)
  .addCommand(replayCommand);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error.message || error.code}`);
}
