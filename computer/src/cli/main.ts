#!/usr/bin/env node
import { messageOf } from '@photo-cleaner/core/work/errors';
import { CommanderError } from 'commander';
import { createProgram } from './program';
import { tell } from './terminal';

const EXIT = { failure: 1, wrongUsage: 2 };

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // A reader such as `head` may stop early.
  if (error.code === 'EPIPE') return;
  tell(`Couldn't print the result: ${error.message}.`);
  process.exitCode = EXIT.failure;
});

try {
  await createProgram().parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode && EXIT.wrongUsage;
  } else {
    tell(messageOf(error));
    process.exitCode = EXIT.failure;
  }
}
