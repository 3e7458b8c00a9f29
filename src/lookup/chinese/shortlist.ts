import { FIRST_SENSE_START, firstSenseRanges, senseKey } from '@/dictionary-file/derived/chinese-senses';
import { FORM_TYPE_CODE, isPairOf, LEMMA_CODE, PAIR_VALUE, pairsOf } from '@/dictionary-file/exchange';
import { RANK, RANKED, TRANSLATED } from '@/dictionary-file/ranks';
import { SEARCHED_CHARACTERS } from '@/dictionary-file/sense-text';
import { USAGE_NOTE } from '@/lookup/offensive';
import type { SqlDatabase } from '@/models/sql';

// Reads the entries that the sense indexes and a list of headwords point at. Every part has a fixed length.

/** A `brief` search needs only its few best words, so it reads fewer entries and none outside the core. */
export type Search = { senses: string[]; headwords: string[]; brief: boolean };

export type ShortlistedEntry = {
    /** The place of the search that found it. */
    search: number;
    word: string;
    meaning: string;
    rank: number | null;
    tag: string | null;
    oxford: number | null;
    /** The word that it is an inflected form of. */
    base: string | null;
    /** Whether `dict_senses` shortlisted it: it is a common word, or the dictionary is a short list. */
    isCore: number;
    hasDefinition: number | null;
};

/** How many entries one sense may bring. */
const MAX_ENTRIES = { core: 20, brief: 5, firstSense: 8 };

/** Long senses that start alike share a key, so this many are read to find the one that is wanted. */
const MAX_SAME_START = 60;

// Each parameter is a JSON list of arrays that start with a search's place.

const inCore = (limit: number): string => `
    SELECT wanted.value->>0 AS search, hit.rowid AS at, 1 AS isCore FROM json_each(?) wanted CROSS JOIN stardict hit
        ON hit.rowid IN (SELECT entry FROM dict_senses WHERE sense = wanted.value->>1 ORDER BY cost LIMIT ${limit})`;

const BY_FIRST_SENSE = `
    SELECT wanted.value->>0, hit.rowid, 0 FROM json_each(?) wanted CROSS JOIN stardict hit ON hit.rowid IN (
        SELECT id FROM (
            SELECT rowid AS id, translation FROM stardict INDEXED BY dict_first_senses
            WHERE ${FIRST_SENSE_START} BETWEEN wanted.value->>2 AND wanted.value->>3 LIMIT ${MAX_SAME_START})
        WHERE instr(lower(translation), wanted.value->>1) LIMIT ${MAX_ENTRIES.firstSense})`;

const BY_HEADWORD = `
    SELECT wanted.value->>0, hit.rowid, 0 FROM json_each(?) wanted
    CROSS JOIN stardict hit ON hit.word = wanted.value->>1 COLLATE NOCASE`;

/** A plural is always a form. With a rank of its own, a participle is a word in its own right: "building". */
const BASE = `iif(
    instr(entry.exchange, '${LEMMA_CODE}:') AND (instr(entry.exchange, '${FORM_TYPE_CODE}:s') OR ${RANKED} IS NOT TRUE),
    (SELECT ${PAIR_VALUE} FROM ${pairsOf('entry.exchange')} WHERE ${isPairOf(LEMMA_CODE)}), NULL)`;

const PARTS = [inCore(MAX_ENTRIES.core), inCore(MAX_ENTRIES.brief), BY_FIRST_SENSE, BY_HEADWORD];

const SHORTLIST = `
    SELECT found.search, found.isCore, entry.word, ${RANK} AS rank, entry.tag, entry.oxford, ${BASE} AS base,
        substr(entry.translation, 1, ${SEARCHED_CHARACTERS}) || ${USAGE_NOTE} AS meaning,
        entry.definition <> '' AS hasDefinition
    FROM (SELECT search, at, max(isCore) AS isCore FROM (${PARTS.join(' UNION ALL ')}) GROUP BY search, at) found
        CROSS JOIN stardict entry ON entry.rowid = found.at
    WHERE ${TRANSLATED}`;

/** The translated entries that the searches find, in one statement. They may not really have the senses. */
export function shortlist(db: SqlDatabase, searches: Search[]): Promise<ShortlistedEntry[]> {
    const listed = (keysOf: (search: Search) => string[][]): string =>
        JSON.stringify(searches.flatMap((search, place) => keysOf(search).map((key) => [place, ...key])));
    const keys = (senses: string[]): string[][] => senses.map((sense) => [senseKey(sense)]);
    const ranges = (senses: string[]): string[][] =>
        senses.flatMap((sense) => firstSenseRanges(sense).map((range) => [sense, ...range]));
    return db.all<ShortlistedEntry>(SHORTLIST, [
        listed(({ senses, brief }) => (brief ? [] : keys(senses))),
        listed(({ senses, brief }) => (brief ? keys(senses) : [])),
        listed(({ senses, brief }) => (brief ? [] : ranges(senses))),
        listed(({ headwords }) => headwords.map((headword) => [headword])),
    ]);
}
