import { createContext } from 'react';

import { useRequired } from '@/context/required-context';
import type { AiNoteService } from '@/models/ai-note';
import type { DictionaryStore } from '@/models/dictionary-store';
import type { FolderLimits, PickedFile } from '@/models/files';
import type { KeyValueStore } from '@/models/key-value';
import type { SqlDatabase } from '@/models/sql';

// What the interface needs from the device and the build, wired once at start-up.

export type Services = {
    dictionaryStore: DictionaryStore;
    appDb: SqlDatabase;
    store: KeyValueStore;
    /** Set only in a browser. */
    limits: FolderLimits | undefined;
    /** Null in a build without an AI endpoint. */
    noteService: AiNoteService | null;
    /** Where the user's browser downloads the full dictionary. The app itself never requests it. */
    dictionaryUrl: string;
    supportEmail: string | null;
    version: string;
    pickFile(): Promise<PickedFile | null>;
    watchOffline(listener: (offline: boolean) => void): () => void;
};

export const ServicesContext = createContext<Services | null>(null);

/** The app's services. */
export function useServices(): Services {
    return useRequired(ServicesContext);
}
