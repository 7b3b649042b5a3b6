import { inspect } from 'node:util';
import { Command, CommanderError } from 'commander';
import { DatabaseUnreachableError } from '../database/migrate';
import { ApiError } from '../http/api-error';
import { CommandError, EXIT_CODES } from './command-error';
import { addCommands } from './commands';
import type { CommandEnvironment } from './environment';

const EXIT_CODE_HELP = `
Exit codes:
  ${EXIT_CODES.success}  success
  ${EXIT_CODES.refused}  the input was refused, and nothing changed
  ${EXIT_CODES.usage}  wrong arguments, or no DATABASE_URL
  ${EXIT_CODES.failure}  the database was unreachable, or another failure`;

function reportError(error: unknown, { printError }: CommandEnvironment): number {
  // Commander has already printed its help or its message.
  if (error instanceof CommanderError) return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usage;
  if (error instanceof CommandError) {
    printError(error.message);
    return error.exitCode;
  }
  if (error instanceof ApiError) {
    printError(error.definition.en);
    return EXIT_CODES.refused;
  }
  printError(error instanceof DatabaseUnreachableError ? error.message : inspect(error));
  return EXIT_CODES.failure;
}

/** Runs the command in `commandArguments`, and returns the process's exit code. */
export async function runCommand(commandArguments: string[], environment: CommandEnvironment): Promise<number> {
  const program = new Command('npm run admin --')
    .description('Administers a Field Reporting installation. Needs only DATABASE_URL.')
    .addHelpText('afterAll', EXIT_CODE_HELP)
    .showHelpAfterError('(add --help for usage)')
    .configureOutput({
      writeOut: (text) => environment.printOutput(text.trimEnd()),
      writeErr: (text) => environment.printError(text.trimEnd()),
    })
    .exitOverride();
  addCommands(program, environment);

  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return EXIT_CODES.success;
  } catch (error) {
    return reportError(error, environment);
  }
}
