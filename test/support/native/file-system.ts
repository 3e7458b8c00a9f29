import * as fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

import { device } from './device';

// expo-file-system's native module, on real files, behaving as its Kotlin and Swift do.

export const uriOf = (path) => pathToFileURL(path).href;

export function pathOf(uri) {
    return device.documents.get(uri)?.path ?? (uri.startsWith('file:') ? fileURLToPath(uri) : uri);
}

/** Fills the disk at the set size. iOS gives no code, and this iPhone speaks Chinese. */
function writeUpTo(bytes) {
    if (bytes > device.diskFullAfterBytes) {
        device.freeBytes = 0;
        throw new Error(
            Platform.OS === 'ios'
                ? '未能存储该文件，因为宗卷空间不足。'
                : 'write failed: ENOSPC (No space left on device)',
        );
    }
}

class FileSystemFileHandle {
    #offset = 0;

    constructor(uri, mode) {
        this.provider = device.documents.get(uri) ?? {};
        if (uri.startsWith('content:') && !uri.includes('/document/')) {
            throw new Error(`File handle is not supported for ${uri}`);
        }
        if (device.documents.has(uri) && mode !== 'r') {
            throw new Error(`Unsupported file mode: '${mode}'`);
        }
        this.path = pathOf(uri);
        this.descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
        this.reads = 0;
        device.handles.add(this);
    }

    #seekable() {
        if (this.provider.pipe) {
            throw new Error('Illegal seek');
        }
        if (!device.handles.has(this) || this.reads >= (this.provider.collectedAfterReads ?? Infinity)) {
            throw new Error('Bad file descriptor');
        }
    }

    get size() {
        return this.provider.pipe || this.provider.unmeasurable ? null : fs.fstatSync(this.descriptor).size;
    }

    get offset() {
        return this.#offset;
    }

    set offset(offset) {
        this.#seekable();
        this.#offset = offset;
    }

    readBytes(length) {
        this.#seekable();
        this.reads++;
        const bytes = new Uint8Array(Math.min(length, this.provider.shortReadBytes ?? Infinity));
        const count = fs.readSync(this.descriptor, bytes, 0, bytes.length, this.#offset);
        this.#offset += count;
        return bytes.slice(0, count);
    }

    writeBytes(bytes) {
        writeUpTo(this.#offset + bytes.length);
        this.#offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.#offset);
    }

    drop() {
        this.close();
    }

    close() {
        if (device.handles.delete(this)) {
            fs.closeSync(this.descriptor);
        }
    }
}

class FileSystemPath {
    constructor(uri) {
        this.uri = uri;
    }

    validatePath() {}

    get exists() {
        return fs.existsSync(pathOf(this.uri));
    }

    /** Throws for a missing file, as phones do, and for an open one, whose space a phone would not free. */
    delete() {
        const path = pathOf(this.uri);
        if ([...device.databases, ...device.handles].some((open) => open.path === path)) {
            throw new Error(`Unable to delete ${this.uri}: it is open`);
        }
        fs.rmSync(path, { recursive: true });
    }
}

class FileSystemFile extends FileSystemPath {
    create() {
        fs.writeFileSync(pathOf(this.uri), '', { flag: 'wx' });
    }

    open(mode = 'rw') {
        return new FileSystemFileHandle(this.uri, mode);
    }

    get size() {
        return this.exists ? fs.statSync(pathOf(this.uri)).size : null;
    }

    async copy(target, { overwrite = false } = {}) {
        fs.copyFileSync(pathOf(this.uri), pathOf(target.uri), overwrite ? 0 : fs.constants.COPYFILE_EXCL);
        if (device.documents.get(this.uri)?.pipe) {
            // The channel of a pipe has a size of 0, and that much is copied.
            fs.truncateSync(pathOf(target.uri));
        }
        if (device.documents.has(this.uri)) {
            writeUpTo(target.size);
        }
    }

    moveSync(target) {
        fs.renameSync(pathOf(this.uri), pathOf(target.uri));
        this.uri = target.uri;
    }
}

class FileSystemDirectory extends FileSystemPath {
    create({ idempotent = false } = {}) {
        if (!idempotent || !this.exists) {
            fs.mkdirSync(pathOf(this.uri));
        }
    }

    listAsRecords() {
        return fs.readdirSync(pathOf(this.uri), { withFileTypes: true }).map((entry) => ({
            isDirectory: entry.isDirectory(),
            uri: uriOf(join(pathOf(this.uri), entry.name)),
        }));
    }
}

export const fileSystemModule = {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemUploadTask: class {},
    FileSystemDownloadTask: class {},
    get documentDirectory() {
        return `${uriOf(join(device.root, 'Documents'))}/`;
    },
    get cacheDirectory() {
        return `${uriOf(join(device.root, 'Library/Caches'))}/`;
    },
    get availableDiskSpace() {
        return device.freeBytes;
    },
};

export const legacyFileSystemModule = {
    getFreeDiskStorageAsync: async () => device.freeBytes + device.purgeableBytes,
};
