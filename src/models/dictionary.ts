import type { ImportFailure, ImportFormat } from '@/models/import';

// The record of an installed dictionary.

export const SAMPLE_ID = 'sample';

/** `deleting` marks a record whose file is being removed; the list never shows it. */
type DictionaryStatus = 'importing' | 'ready' | 'failed' | 'deleting';

export type Dictionary = {
    id: string;
    /** The imported file's name. The sample's is empty: the interface names it in its own language. */
    name: string;
    sourceType: 'sample' | ImportFormat;
    /** A file name within the dictionaries folder. */
    filePath: string;
    entryCount: number;
    /** ISO 8601. */
    importedAt: string;
    status: DictionaryStatus;
    /** Why the import failed, kept as data so that it reads in the current language. */
    failure: ImportFailure | null;
};
