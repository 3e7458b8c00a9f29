import { parseForms } from '@/dictionary-file/exchange';
import { stripKey } from '@/dictionary-file/keys';
import { ENTRY_TABLE_COLUMNS } from '@/dictionary-file/schema';
import { entry as chinese } from '@/i18n/zh/entry';
import type { Entry } from '@/models/entry';
import type { FormKind } from '@/models/entry-detail';

import { openSqlite } from '../node/sqlite';

// Chooses the sample's rows, and adds one for each word form so that no form link is dead.

const EXAM_VOCABULARY = `tag <> '' OR collins > 0 OR oxford > 0 OR frq BETWEEN 1 AND 5000 OR bnc BETWEEN 1 AND 5000`;

/** For each form, the words that list it and what they list it as. */
function basesByForm(entries: Pick<Entry, 'word' | 'exchange'>[]): Map<string, Map<string, FormKind[]>> {
    const forms = new Map<string, Map<string, FormKind[]>>();
    for (const { word: base, exchange } of entries) {
        for (const { kind, word } of parseForms(base, exchange)) {
            const bases = forms.get(word) ?? new Map<string, FormKind[]>();
            forms.set(word, bases.set(base, [...(bases.get(base) ?? []), kind]));
        }
    }
    return forms;
}

/** Writes a new database with the exam words of the dictionary `source` and their forms. */
export async function writeSampleRows(source: string, target: string): Promise<void> {
    const db = openSqlite(target);
    await db.run('ATTACH ? AS source', [source]);
    await db.exec(`
        CREATE TABLE main.stardict (${ENTRY_TABLE_COLUMNS});
        BEGIN;
        INSERT INTO main.stardict SELECT * FROM source.stardict WHERE ${EXAM_VOCABULARY}`);
    const entries = await db.all<Pick<Entry, 'word' | 'exchange'>>('SELECT word, exchange FROM main.stardict');
    const present = new Set(entries.map(({ word }) => word.toLowerCase()));

    for (const [form, bases] of basesByForm(entries)) {
        if (present.has(form.toLowerCase())) {
            continue;
        }
        present.add(form.toLowerCase());
        if (
            await db.run('INSERT INTO main.stardict SELECT * FROM source.stardict WHERE word = ? COLLATE NOCASE', [
                form,
            ])
        ) {
            continue;
        }
        const lines = [...bases].map(
            ([base, kinds]) => `${base} 的${kinds.map((kind) => chinese.form[kind]).join('、')}`,
        );
        const lemma = [...bases].find(([, kinds]) => !kinds.includes('lemma'))?.[0];
        await db.run('INSERT INTO main.stardict (word, sw, translation, exchange) VALUES (?, ?, ?, ?)', [
            form,
            stripKey(form),
            lines.join('\n'),
            lemma ? `0:${lemma}` : null,
        ]);
    }
    await db.exec('COMMIT');
    await db.close();
}
