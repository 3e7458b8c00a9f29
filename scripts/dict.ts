import { CommandError } from './dict/command-error';
import { importCommand } from './dict/import-command';
import { queryCommand } from './dict/query-command';
import { userPath } from './node/files';

// The dict command: the app's own import and lookup, on a computer.

const USAGE = `Usage:
  npm run -s dict -- import FILE OUT.db [--json]     convert a CSV, SQLite or zip file
  npm run -s dict -- lookup DB [--json] [QUERY…]     look words up
  npm run -s dict -- suggest DB [--json] [PREFIX…]   list suggestions

With no query, each line of standard input is one.`;

/** Headwords such as "-gate" start with a hyphen, so all but the two options are operands, with or without `--`. */
function operandsOf(args: string[]): string[] {
    const rest = args.filter((arg) => arg !== '--json' && arg !== '--help');
    const terminator = rest.findIndex((arg, index) => arg === '--' && rest[index + 1]?.startsWith('-'));
    return rest.filter((_, index) => index !== terminator);
}

async function main(args: string[]): Promise<void> {
    const [command, path, ...rest] = operandsOf(args);
    const json = args.includes('--json');

    if (args.includes('--help')) {
        console.log(USAGE);
    } else if (command === 'import' && rest.length === 1) {
        await importCommand(userPath(path), userPath(rest[0]), json);
    } else if ((command === 'lookup' || command === 'suggest') && path !== undefined) {
        await queryCommand(command, userPath(path), rest, json);
    } else {
        throw new CommandError(USAGE);
    }
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
});
