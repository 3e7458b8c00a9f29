import type { SqlDatabase } from '@/models/sql';

// The files that the app reads and writes, as the platform's adapters provide them.

export type ByteReader = {
    /** Gives up to `length` bytes from `offset`: possibly fewer, and none at the end of the file. */
    read(offset: number, length: number): Promise<Uint8Array>;
    close(): Promise<void>;
};

export type ByteWriter = {
    write(bytes: Uint8Array): Promise<void>;
    /** Closes the file, whole. */
    finish(): Promise<void>;
    /** Closes the file after a failure, so that it can be removed. */
    abandon(): Promise<void>;
};

/** A file that the user chose. It is only ever read. */
export type PickedFile = {
    name: string;
    /** Bytes, or null where the system doesn't say. */
    size: number | null;
    open(): Promise<ByteReader>;
    /** Removes the picker's copy, where it made one; never the user's original. */
    release(): Promise<void>;
};

/** What the browser can hold; phones and computers have no limits of their own. */
export type FolderLimits = { databaseBytes: number; importedDictionaries: number };

/** The folder of dictionary files. Files go by name, since its path changes when iOS updates the app. */
export type DictionaryFolder = {
    /** Opens a database, creating an empty one if the file is missing. Keep one connection a file. */
    openDatabase(name: string): Promise<SqlDatabase>;
    createFile(name: string): Promise<ByteWriter>;
    /** Removes a closed file and its journals. A missing file is no error. */
    remove(name: string): Promise<void>;
    freeBytes(): Promise<number>;
    limits?: FolderLimits;
};

/** The sample dictionary that ships inside the app. */
export type BundledSample = {
    /** Holds a hash of its content, so that a new sample is a new file. */
    fileName: string;
    entryCount: number;
    /** Copies it into the dictionaries folder. */
    install(): Promise<void>;
};
