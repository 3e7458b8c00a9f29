import type { Content } from '@/importing/content';
import { findCsvLayout, type CsvLayout } from '@/importing/csv/layout';
import { ImportError } from '@/importing/import-error';
import { checkDatabaseLength } from '@/importing/sqlite/copy';
import type { CsvChoices, ImportFormat } from '@/models/import';

// The checks that a file's first bytes must pass before anything is written.

export type Source = Content & ({ format: 'csv'; layout: CsvLayout } | { format: 'sqlite' });

/** The content with what its loader needs to know. Either format is taken, whichever the user meant to pick. */
export function checkSource(content: Content, expectedFormat: ImportFormat, choices?: CsvChoices): Source {
    if (content.format === 'sqlite') {
        checkDatabaseLength(content.head, content.size ?? Infinity);
        return { ...content, format: 'sqlite' };
    }
    try {
        return { ...content, format: 'csv', layout: findCsvLayout(content.head, choices ?? { encoding: 'utf-8' }) };
    } catch (error) {
        // Advice about CSV headers and encodings would puzzle someone who meant to pick a database.
        throw expectedFormat === 'sqlite' && !choices ? new ImportError({ reason: 'incompatible' }) : error;
    }
}
