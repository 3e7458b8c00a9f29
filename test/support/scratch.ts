import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Real folders for tests, removed when the test file ends.

const root = mkdtempSync(join(tmpdir(), 'dictionary-test-'));
afterAll(() => rmSync(root, { recursive: true, force: true }));

export const scratchFolder = () => mkdtempSync(join(root, 'folder-'));
