import { codesOf, isPairOf, PAIR_CODE, PAIR_VALUE, pairsOf, WORD_CODES } from '@/dictionary-file/exchange';
import { TRANSLATED } from '@/dictionary-file/ranks';
import { deinflect } from '@/lookup/deinflection';
import { isHeadword } from '@/lookup/rows';

// SQL for the headwords that guesses are chosen from. Each part gives `word`, `sw`, `rarity` and `rank`.

/** `rarity` is null outside the core. `isRanked` is 0 when the rarity is only an estimate. */
export type CandidateRow = [word: string, stripKey: string, rarity: number | null, isRanked: number];

/** SQL that gives the rows of these parts as one JSON array, which crosses from native code at once. */
export function asJson(...parts: string[]): string {
    return `(SELECT json_group_array(json_array(word, sw, rarity, rank IS NOT NULL)) FROM (${parts.join(' UNION ALL ')}))`;
}

/** Reads what `asJson` gave. */
export function parseRows(json: string): CandidateRow[] {
    return JSON.parse(json) as CandidateRow[];
}

function offerable(source: string, condition = 'TRUE'): string {
    return `SELECT entry.word, entry.sw, core.rarity, core.rank FROM ${source}
        LEFT JOIN dict_words core ON core.sw = +entry.sw COLLATE BINARY AND core.word = +entry.word COLLATE BINARY
        WHERE ${condition} AND (core.rarity IS NOT NULL OR ${TRANSLATED})`;
}

/** The headwords with the strip keys in the JSON array `input.keys`; of a crowded key, only its best few. */
export const WITH_STRIP_KEYS = `
    ${offerable(
        `input, json_each(input.keys) wanted CROSS JOIN stardict entry ON entry.sw = wanted.value COLLATE NOCASE`,
        `NOT EXISTS (SELECT 1 FROM dict_crowded WHERE sw = wanted.value)`,
    )}
    UNION ALL
    ${offerable(`input, json_each(input.keys) wanted CROSS JOIN dict_crowded crowd ON crowd.sw = wanted.value
        CROSS JOIN stardict entry ON ${isHeadword('crowd.word')}`)}`;

/** The forms that the bases in `input.bases` list under their codes. `basesWithCodes` makes that JSON. */
export const LISTED_FORMS = offerable(
    `input, json_each(input.bases) wanted CROSS JOIN stardict base ON base.word = wanted.value->>0 COLLATE NOCASE
        CROSS JOIN ${pairsOf('base.exchange')} CROSS JOIN stardict entry ON entry.word = ${PAIR_VALUE} COLLATE NOCASE`,
    `${isPairOf(WORD_CODES)} AND instr(wanted.value->>1, ${PAIR_CODE})`,
);

/** Each base that the word would have as a regular form, with the codes of that form: "teached" gives teach and "pd". */
export function basesWithCodes(word: string): string {
    return JSON.stringify(deinflect(word).map(({ base, rule }) => [base, codesOf(rule.kinds)]));
}
