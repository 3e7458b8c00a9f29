import type { LaunchOptions } from '@playwright/test';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

// Builds the web export, serves it on loopback and finds Chromium, for the browser tests and the benchmark.

const PROJECT_ROOT = join(__dirname, '../..');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const NO_BUILD_SETTINGS = { BUILD_VARIANT: '', AI_ENDPOINT: '', AI_MODEL: '', SUPPORT_EMAIL: '', DICTIONARY_URL: '' };

/** Options for a browser context the size of a phone. */
export const PHONE_SCREEN = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US' };

export type ExportServer = { url: string; close(): Promise<void> };

/** Exports the web app into `build/<name>`, with only these build-time settings, and gives that folder. */
export async function buildExport(
    name: string,
    settings: Partial<typeof NO_BUILD_SETTINGS> = {},
    project = PROJECT_ROOT,
): Promise<string> {
    const folder = join(project, 'build', name);
    const command = [
        require.resolve('expo/bin/cli', { paths: [project] }),
        'export',
        '--platform',
        'web',
        '--output-dir',
        folder,
    ];
    await promisify(execFile)(process.execPath, command, {
        cwd: project,
        env: {
            ...process.env,
            ...NO_BUILD_SETTINGS,
            ...settings,
            EXPO_NO_DOTENV: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_OFFLINE: '1',
        },
    });
    return folder;
}

/** Serves a folder as plain files, on a free port unless one is given. `otherwise` answers what is not a file. */
export async function serveExport(folder: string, port = 0, otherwise?: RequestListener): Promise<ExportServer> {
    const serveFile = sirv(folder);
    const server = createServer((request, response) =>
        serveFile(request, response, otherwise && (() => otherwise(request, response))),
    );
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        async close() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}

/** How to start the Chromium that `CHROMIUM_PATH` names, or else the one on `PATH`. */
export function chromiumOptions(): LaunchOptions {
    const candidates = (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap((folder) => CHROMIUM_NAMES.map((name) => join(folder, name)));
    const executablePath = process.env.CHROMIUM_PATH || candidates.find((path) => existsSync(path));
    if (!executablePath) {
        throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to Chromium or Chrome.');
    }
    return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
