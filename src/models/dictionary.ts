import type { ImportFailure, ImportFormat, ImportSummary } from '@/models/import';

// The record of an installed dictionary.

export const SAMPLE_ID = 'sample';

/** `deleting` marks a record whose file is being removed; the list never shows it. */
type DictionaryStatus = 'importing' | 'ready' | 'failed' | 'deleting';

export type Dictionary = {
    id: string;
    /** The imported file's name, numbered if it was taken. The sample's is empty: the interface names it in its own language. */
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
    /** How the import went. Null for the sample, and for what release 1.0 imported. */
    summary: ImportSummary | null;
};

/** ECDICT's CSV has about 770,000 entries; its sample, exam lists and people's own lists have far fewer. */
const FULL_DICTIONARY_ENTRIES = 500_000;

/** Whether the dictionary is so large that fetching ECDICT would add little. */
export function isFullDictionary({ entryCount }: Pick<Dictionary, 'entryCount'>): boolean {
    return entryCount >= FULL_DICTIONARY_ENTRIES;
}
