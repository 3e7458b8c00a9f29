import { createContext } from 'react';

import type { CallGroup } from '@/ai/call-group';
import { useRequired } from '@/context/required-context';
import type { AiNoteService } from '@/models/ai-note';
import type { DictionaryStore } from '@/models/dictionary-store';
import type { FolderLimits, PickedFile } from '@/models/files';
import type { KeyValueStore } from '@/models/key-value';
import type { OtherApps } from '@/models/other-apps';
import type { SqlDatabase } from '@/models/sql';

// What the interface needs from the device and the build, wired once a process.

export type Services = {
    dictionaryStore: DictionaryStore;
    appDb: SqlDatabase;
    store: KeyValueStore;
    /** Set only in a browser. */
    limits: FolderLimits | undefined;
    /** Null in a build without an AI endpoint. */
    noteService: AiNoteService | null;
    noteCalls: CallGroup;
    /** Where the user's browser downloads the full dictionary. The app itself never requests it. */
    dictionaryUrl: string;
    supportEmail: string | null;
    version: string;
    otherApps: OtherApps;
    /** Null after a cancel. Rejects if the picker fails. */
    pickFile(): Promise<PickedFile | null>;
    watchOffline(listener: (offline: boolean) => void): () => void;
};

export const ServicesContext = createContext<Services | null>(null);

/** The app's services. */
export function useServices(): Services {
    return useRequired(ServicesContext);
}
