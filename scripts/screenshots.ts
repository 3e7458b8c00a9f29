import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

import { buildExport, chromiumOptions, PHONE_SCREEN, serveExport } from './node/web-export';
import { ecdictCsv } from './sample/ecdict-csv';

// Retakes the pictures in docs/screenshots from the web export, at the size of a phone.

type Scene = (page: Page) => Promise<void>;

const FOLDER = join(__dirname, '../docs/screenshots');
/** Nothing is sent to it: it only lets the entry show its AI button as a real build does. */
const UNUSED_ENDPOINT = 'https://ai.invalid/v1/chat/completions';
const TIMEOUT_MS = 180_000;

/** Types the text, and waits for the element with this test id. */
const typing =
    (text: string, testId: string): Scene =>
    async (page) => {
        await page.getByTestId('query-input').fill(text);
        await page.getByTestId(testId).first().waitFor();
    };

const entryOf =
    (word: string): Scene =>
    async (page) => {
        await page.getByTestId('query-input').fill(word);
        await page.keyboard.press('Enter');
        await page.getByRole('button', { name: /AI/ }).waitFor();
    };

const guessing: Scene = async (page) => {
    await typing('was looking forward to', 'guess-row')(page);
    await page.keyboard.press('Enter');
    await page.getByText('No matching word').waitFor();
};

const importing: Scene = async (page) => {
    await page.getByTestId('dictionary-label').click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Import CSV' }).click();
    await (await chooser).setFiles(ecdictCsv());
    await page.getByText(/^[3-6]\d\d,\d{3}$/).waitFor();
};

/** The pictures of each setting, by file name. They share a history, so the entries come first. */
const SETTINGS: [BrowserContextOptions, Record<string, Scene>][] = [
    [
        {},
        {
            entry: entryOf('abandon'),
            suggestions: typing('env', 'suggestion'),
            guesses: guessing,
            chinese: typing('提高', 'chinese-term'),
            import: importing,
        },
    ],
    [
        { locale: 'zh-CN', colorScheme: 'dark' },
        { 'entry-dark': entryOf('encountered'), 'chinese-dark': typing('放弃', 'chinese-term') },
    ],
];

async function shoot(url: string, setting: BrowserContextOptions, scenes: Record<string, Scene>): Promise<void> {
    // A profile on the disk, because a private window keeps its files in memory.
    const profile = mkdtempSync(join(tmpdir(), 'screenshots-'));
    const options = { ...chromiumOptions(), ...PHONE_SCREEN, deviceScaleFactor: 1.5, ...setting };
    const context = await chromium.launchPersistentContext(profile, options);
    context.setDefaultTimeout(TIMEOUT_MS);
    try {
        const [page] = context.pages();
        for (const [name, scene] of Object.entries(scenes)) {
            await page.goto(url);
            await scene(page);
            await sharp(await page.screenshot())
                .png({ palette: true })
                .toFile(join(FOLDER, `${name}.png`));
        }
    } finally {
        await context.close();
        rmSync(profile, { recursive: true });
    }
}

async function main(): Promise<void> {
    const server = await serveExport(
        await buildExport('screenshots', { AI_ENDPOINT: UNUSED_ENDPOINT, AI_MODEL: 'none' }),
    );
    try {
        for (const [setting, scenes] of SETTINGS) {
            await shoot(server.url, setting, scenes);
        }
    } finally {
        await server.close();
    }
}

void main();
