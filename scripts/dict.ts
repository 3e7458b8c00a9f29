import { CommandError } from './dict/command-error';
import { readImportArguments } from './dict/import-arguments';
import { userPath } from './node/files';
import { warmUpWorker } from './node/sqlite-worker';

// The dict command: the app's own import and lookup, on a computer.

const USAGE = `Usage:
  npm run -s dict -- import FILE OUT.db [--json]     convert a CSV, SQLite or zip file
  npm run -s dict -- lookup DB [--json] [QUERY…]     look words up
  npm run -s dict -- suggest DB [--json] [PREFIX…]   list suggestions

With no query, each line of standard input is one.

For a CSV without the header "word,translation", or not in UTF-8, import takes:
  --word N --translation N      the two columns, numbered from 1
  --from-row N                  the first row to import; 1 unless given
  --encoding utf-8|gbk|utf-16   UTF-8 unless given`;

/* eslint-disable @typescript-eslint/no-require-imports -- loading only the chosen command saves a part of a second */
const loadImport = (): typeof import('./dict/import-command') => require('./dict/import-command');
const loadQuery = (): typeof import('./dict/query-command') => require('./dict/query-command');
/* eslint-enable @typescript-eslint/no-require-imports */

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
    } else if (command === 'import') {
        const { files, choices } = readImportArguments(args.slice(args.indexOf(command) + 1));
        if (files.length !== 2) {
            throw new CommandError(USAGE);
        }
        warmUpWorker();
        await loadImport().importCommand(userPath(files[0]), userPath(files[1]), choices, json);
    } else if ((command === 'lookup' || command === 'suggest') && path !== undefined) {
        await loadQuery().queryCommand(command, userPath(path), rest, json);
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
