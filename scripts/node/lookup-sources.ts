import { join } from 'node:path';

import type { LookupSources } from '@/models/lookup';
import type { SqlDatabase } from '@/models/sql';

import { openSqlite } from './sqlite';

// What lookups read on a computer.

/** The built sample, which the app bundles. */
export const SAMPLE_PATH = join(__dirname, '../../assets/sample.db');

/** A dictionary, with the bundled data beside it. */
export function withBundled(dictionary: SqlDatabase): LookupSources {
    return { dictionary, bundled: openSqlite(SAMPLE_PATH, { readonly: true }) };
}
