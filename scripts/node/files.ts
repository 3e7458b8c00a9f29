import { open, rm, stat, statfs } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';

import type { DictionaryFolder, PickedFile } from '@/models/files';
import type { SqlDatabase } from '@/models/sql';
import { COMPANION_SUFFIXES } from '@/models/sql';

// The file interfaces over Node's file system.

/** npm runs scripts in the project's folder; paths mean the folder where the user typed them. */
export const userPath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

/** A file to import. A pipe has no size and is read in order. */
export async function fileAt(path: string): Promise<PickedFile> {
    const stats = await stat(path);
    return {
        name: basename(path),
        size: stats.isFile() ? stats.size : null,
        async open() {
            const handle = await open(path, 'r');
            return {
                async read(offset, length) {
                    const bytes = new Uint8Array(length);
                    const { bytesRead } = await handle.read(bytes, 0, length, stats.isFile() ? offset : null);
                    return bytes.subarray(0, bytesRead);
                },
                close: () => handle.close(),
            };
        },
        release: async () => {},
    };
}

/** A folder of dictionary files, whose databases `connect` opens. */
export function folderAt(path: string, connect: (path: string) => SqlDatabase): DictionaryFolder {
    return {
        openDatabase: async (name) => connect(join(path, name)),
        async createFile(name) {
            const handle = await open(join(path, name), 'wx');
            const close = (): Promise<void> => handle.close();
            return { write: (bytes) => handle.writeFile(bytes), finish: close, abandon: close };
        },
        async remove(name) {
            await Promise.all(
                ['', ...COMPANION_SUFFIXES].map((suffix) => rm(join(path, name + suffix), { force: true })),
            );
        },
        async freeBytes() {
            const { bavail, bsize } = await statfs(path);
            return bavail * bsize;
        },
    };
}
