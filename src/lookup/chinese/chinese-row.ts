import type { Candidate } from '@/lookup/chinese/candidates';
import { glossOf, shorten, toSense } from '@/lookup/entry/senses';
import type { ChineseRow } from '@/models/chinese';
import type { Glossed } from '@/models/glossed';

// A row shows why it is listed: "desert" is there for its verb, not for 沙漠.

/** A narrow phone shows about this many characters of a gloss. */
const VISIBLE_CHARACTERS = 12;

/** A row with nothing to highlight. */
export function withoutMatch(row: Glossed): ChineseRow {
    return { ...row, match: null };
}

/** The line with the matching sense. The senses before it go if they would push it out of sight. */
export function toChineseRow({ entry: { word, meaning }, sense }: Candidate): ChineseRow {
    if (!sense) {
        return withoutMatch({ word, gloss: glossOf(meaning) });
    }
    const { line, start, written } = sense;
    const isHidden = sense.place > 0 && start + written.length > VISIBLE_CHARACTERS;
    const before = isHidden ? `${line.slice(0, line.length - toSense(line).text.length)}…` : line.slice(0, start);
    const gloss = shorten(before + line.slice(start));
    return { word, gloss, match: [before.length, Math.min(before.length + written.length, gloss.length)] };
}
