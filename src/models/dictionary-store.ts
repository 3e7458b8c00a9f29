import type { Dictionary } from '@/models/dictionary';
import type { PickedFile } from '@/models/files';
import type {
    CsvChoices,
    CsvColumns,
    CsvEncoding,
    CsvPreview,
    ImportFailure,
    ImportFormat,
    ImportProgress,
    ImportSummary,
} from '@/models/import';
import type { LookupSources } from '@/models/lookup';

// The dictionary store: the installed dictionaries, the active one and the one import job, as the screens see them.

/** The first rows of a file that waits for the user's choices. `columns` are the likely ones, or those last tried. */
export type ListPreview = Pick<CsvPreview, 'rows' | 'decodes'> & { encoding: CsvEncoding; columns: CsvColumns };

export type ImportJob = { name: string } & (
    | { state: 'running'; progress: ImportProgress; cancelling: boolean }
    | { state: 'imported'; dictionaryId: string; summary: ImportSummary }
    | { state: 'failed'; failure: ImportFailure; preview: ListPreview | null }
);

/** Why a dictionary can't be searched yet: its file has an older format than the app's, or a newer one. */
export type Upgrade =
    | { state: 'waiting' }
    | { state: 'running'; fraction: number }
    | { state: 'failed'; failure: ImportFailure }
    | { state: 'needsNewerApp' };

/** Replaced whole on each change; the parts that did not change keep their identity. */
export type StoreState = {
    /** The sample, then the ready and failed imports from oldest to newest. A running one is only in `job`. */
    dictionaries: Dictionary[];
    /** By dictionary id. A dictionary of the current format has none. */
    upgrades: Partial<Record<string, Upgrade>>;
    /** The dictionaries that can be read now: ready, and of the current format. */
    searchable: Dictionary[];
    active: Dictionary;
    /** The dictionary that searches use: the active one or, until that is upgraded, the sample. */
    answering: Dictionary;
    /** The running import, or the last one's end until the next starts. */
    job: ImportJob | null;
};

export type DictionaryRead<Value> = { kind: 'read'; value: Value } | { kind: 'unreadable' };

/** None of these rejects. */
export type ImportActions = {
    /** Sets `job` at once and resolves when it has ended. Ignored while a job runs. The store releases the file. */
    importFile(file: PickedFile, expectedFormat: ImportFormat): Promise<void>;
    cancelImport(): void;
    /** Shows the previewed file in another encoding. */
    previewAs(encoding: CsvEncoding): Promise<void>;
    /** Starts the job again on the previewed file. */
    importPreviewed(choices: CsvChoices): Promise<void>;
    /** Ends the preview, if there is one, and releases its file. */
    closePreview(): Promise<void>;
};

export type DictionaryStore = ImportActions & {
    getState(): StoreState;
    subscribe(listener: () => void): () => void;
    /** Runs `work` on a searchable dictionary. Any other, or a missing or damaged file, gives `unreadable`. */
    read<Value>(id: string, work: (sources: LookupSources) => Promise<Value>): Promise<DictionaryRead<Value>>;
    /** Makes a ready dictionary the active one. Rejects if the choice can't be saved. */
    activate(id: string): Promise<void>;
    /** Deletes a ready or failed import. Rejects if that can't be saved. */
    remove(id: string): Promise<void>;
    /** Tries a failed upgrade again, without waiting for the next launch. */
    retryUpgrade(id: string): void;
};
