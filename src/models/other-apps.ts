import type { PickedFile } from '@/models/files';

// What other apps can hand to this one: only ever text to search for, or a file to ask about.

/** `name` is empty where the address doesn't tell it. */
export type OpenedFile = { uri: string; name: string };

export type Arrival = { kind: 'search'; query: string } | { kind: 'file'; file: OpenedFile };

export type OtherApps = {
    /** Tells `listener` of what is waiting now and of each later arrival, until the returned function is called. */
    watch(listener: (arrival: Arrival) => void): () => void;
    /** Gives the file to import. Throws if it has gone. */
    accept(file: OpenedFile): PickedFile;
    /** Removes the system's copy of a file that is not wanted; never the original. */
    decline(uri: string): void;
};
