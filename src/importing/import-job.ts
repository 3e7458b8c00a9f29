import { buildDictionary } from '@/importing/build-dictionary';
import { withReader, type ByteStream } from '@/importing/byte-stream';
import { openContent } from '@/importing/content';
import { failureOf } from '@/importing/import-error';
import { measureLimits } from '@/importing/size-limits';
import { checkSource, type Source } from '@/importing/source';
import { createTally } from '@/importing/tally';
import { createTracker, type ImportWatcher, type Tracker } from '@/importing/tracker';
import type { ByteReader, DictionaryFolder, PickedFile } from '@/models/files';
import type { CsvChoices, ImportFailure, ImportFormat, ImportOutcome, ImportSummary } from '@/models/import';

// The one import job, for CSV, SQLite and zip, in the app and in the dict command.

export type ImportRequest = ImportWatcher & {
    /** It is left for the caller to release, who may want to preview it or try again. */
    file: PickedFile;
    choices?: CsvChoices;
    /** Which kind of file the user meant to pick. */
    expectedFormat: ImportFormat;
    folder: DictionaryFolder;
    /** The file to write. It is removed again unless the import succeeds. */
    fileName: string;
    /** Called when the file has passed its checks, before anything is written. */
    onStart?(format: ImportFormat): Promise<void>;
    /** Makes the finished file the user's, in one step. */
    publish?(summary: ImportSummary): Promise<void>;
};

/** What damage inside a zip can look like, before its checksum is reached. */
const GARBLED: ImportFailure['reason'][] = ['notUtf8', 'wrongEncoding', 'damagedRow', 'unclosedQuote', 'strayQuote'];

/** The source's bytes, with each piece counted against the limits and reported. */
function metered({ bytes, size, format }: Source, checkSize: (size: number) => void, tracker: Tracker): ByteStream {
    const stage = format === 'csv' ? 'reading' : 'copying';
    let done = 0;
    return async () => {
        const piece = await bytes();
        done += piece?.length ?? 0;
        checkSize(done);
        tracker.step({ stage, bytes: done, totalBytes: size, fraction: size ? done / size : null });
        return piece;
    };
}

async function importFrom(reader: ByteReader, request: ImportRequest): Promise<ImportSummary> {
    const source = checkSource(await openContent(reader, request.file), request.expectedFormat, request.choices);
    const { format, size, zipMember } = source;
    const checkSize = await measureLimits(request.folder, format);
    checkSize(size ?? 0);
    const tracker = createTracker(request, format);
    tracker.step({ totalBytes: size, zipped: zipMember !== null });
    await request.onStart?.(format);

    const tally = createTally();
    const bytes = metered(source, checkSize, tracker);
    const counts = await buildDictionary({ ...source, bytes }, request, tracker, tally).catch(
        async (error: unknown) => {
            const suspectsZip = zipMember !== null && GARBLED.includes(failureOf(error).reason);
            while (suspectsZip && (await bytes())) {
                // Reading on to the checksum tells a damaged zip from a bad CSV in a sound one.
            }
            throw error;
        },
    );
    tracker.step({});
    const summary = { format, ...counts, skipped: tally.skipped(), ignoredColumns: tally.ignoredColumns(), zipMember };
    await request.publish?.(summary);
    return summary;
}

/** Checks the file and the free space, then streams, indexes, verifies and publishes. Never rejects. */
export async function runImport(request: ImportRequest): Promise<ImportOutcome> {
    const { file, folder, fileName } = request;
    try {
        return { kind: 'imported', summary: await withReader(file, (reader) => importFrom(reader, request)) };
    } catch (error) {
        // Clean-up that fails must not hide the outcome. The app tries again at its next launch.
        await folder.remove(fileName).catch(() => {});
        return { kind: 'failed', failure: failureOf(error) };
    }
}
