import { buildSync } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Reaches the browser's six file slots while the app is closed, through expo-sqlite's own file system.

const WORKER_SOURCE = `
    import { AccessHandlePoolVFS } from './node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS.js';
    import * as VFS from './node_modules/expo-sqlite/web/wa-sqlite/VFS.js';

    onmessage = async ({ data: files }) => {
        const vfs = await AccessHandlePoolVFS.create('expo-sqlite', {});
        for (const [name, base64] of files) {
            const kind = name.endsWith('-journal') ? VFS.SQLITE_OPEN_MAIN_JOURNAL : VFS.SQLITE_OPEN_MAIN_DB;
            vfs.jOpen(name, 1, kind | VFS.SQLITE_OPEN_CREATE, new DataView(new ArrayBuffer(4)));
            vfs.jWrite(1, Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)), 0);
            vfs.jClose(1);
        }
        const used = vfs.getSize();
        await vfs.close();
        postMessage(used);
    };
    onunhandledrejection = ({ reason }) => reportError(reason);`;

const [{ text: worker }] = buildSync({
    stdin: { contents: WORKER_SOURCE, resolveDir: join(__dirname, '../..') },
    bundle: true,
    write: false,
}).outputFiles;

/** Closes the app, adds these `[name, base64]` files, and gives how many slots are then in use. */
export async function usedSlots(page, files = []) {
    await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    return page.evaluate(
        ([source, content]) =>
            new Promise((resolve, reject) => {
                const running = new Worker(URL.createObjectURL(new Blob([source])));
                running.onmessage = ({ data }) => resolve(data);
                running.onerror = ({ message }) => reject(new Error(message));
                running.postMessage(content);
            }),
        [worker, files],
    );
}

/** Gives the browser a device's databases and items, and then how many slots are in use. */
export async function storeDevice(page, { root, items }) {
    const dictionaries = readdirSync(join(root, 'dictionaries')).map((name) => [name, join('dictionaries', name)]);
    const files = [['app.db', 'app.db'], ...dictionaries].map(([name, path]) => [
        name,
        readFileSync(join(root, path), 'base64'),
    ]);
    const used = await usedSlots(page, files);
    await page.evaluate((entries) => entries.forEach((entry) => localStorage.setItem(...entry)), [...items]);
    return used;
}
