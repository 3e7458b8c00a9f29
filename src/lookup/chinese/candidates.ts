import { FIRST_SENSE_START, firstSenseRanges, senseKey } from '@/dictionary-file/derived/chinese-senses';
import { FORM_TYPE_CODE, isPairOf, LEMMA_CODE, PAIR_VALUE, pairsOf } from '@/dictionary-file/exchange';
import { RANK, RANKED, TRANSLATED } from '@/dictionary-file/ranks';
import { mainPiece, piecesOf, SEARCHED_CHARACTERS } from '@/dictionary-file/sense-text';
import { glossesOf, type GlossMatch } from '@/lookup/chinese/glosses';
import type { Query } from '@/lookup/chinese/queries';
import { findSense, type SenseMatch } from '@/lookup/chinese/sense-match';
import { USAGE_NOTE } from '@/lookup/offensive';
import type { SqlDatabase } from '@/models/sql';

// The entries that may translate a query: those that have it as a sense, and those that CC-CEDICT gives for it.

export type CandidateEntry = {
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

/** At least one of `sense` and `gloss` is set. */
export type Candidate = { entry: CandidateEntry; sense: SenseMatch | null; gloss: GlossMatch | null };

export type Found = { query: Query; candidates: Candidate[] };

/** How many entries a key may shortlist from each table, and how many of CC-CEDICT's glosses are tried. */
type Limits = { senses: number; firstSenses: number; glosses: number };

const FOR_ONE_WORD: Limits = { senses: 20, firstSenses: 10, glosses: 20 };
const FOR_SEVERAL_WORDS: Limits = { senses: 4, firstSenses: 2, glosses: 4 };

/** Long senses that start alike share a key, so this many are read to find the one that is wanted. */
const MAX_SAME_START = 60;

/** The whole text, and up to two words in it. */
const MAX_FULL_QUERIES = 3;

/** A plural is always a form. With a rank of its own, a participle is a word in its own right: "building". */
const BASE = `iif(instr(entry.exchange, '${LEMMA_CODE}:') AND (instr(entry.exchange, '${FORM_TYPE_CODE}:s') OR ${RANKED} IS NOT TRUE),
    (SELECT ${PAIR_VALUE} FROM ${pairsOf('entry.exchange')} WHERE ${isPairOf(LEMMA_CODE)}), NULL)`;

/** Each list has a query's place with each of its keys, or with each of its ranges and that range's sense. */
const SHORTLIST = `
    SELECT found.query, found.isCore, entry.word, ${RANK} AS rank, entry.tag, entry.oxford, ${BASE} AS base,
        substr(entry.translation, 1, ${SEARCHED_CHARACTERS}) || ${USAGE_NOTE} AS meaning,
        entry.definition <> '' AS hasDefinition
    FROM (
        SELECT query, at, max(isCore) AS isCore FROM (
            SELECT wanted.value->>0 AS query, hit.rowid AS at, 1 AS isCore FROM json_each(?) wanted CROSS JOIN stardict hit
                ON hit.rowid IN (SELECT entry FROM dict_senses WHERE sense = wanted.value->>1 ORDER BY cost LIMIT ?)
            UNION ALL
            SELECT wanted.value->>0, hit.rowid, 0 FROM json_each(?) wanted CROSS JOIN stardict hit
                ON hit.rowid IN (
                    SELECT id FROM (
                        SELECT rowid AS id, translation FROM stardict INDEXED BY dict_first_senses
                        WHERE ${FIRST_SENSE_START} BETWEEN wanted.value->>1 AND wanted.value->>2 LIMIT ${MAX_SAME_START})
                    WHERE instr(lower(translation), wanted.value->>3) LIMIT ?)
            UNION ALL
            SELECT wanted.value->>0, hit.rowid, 0 FROM json_each(?) wanted CROSS JOIN stardict hit
                ON hit.word = wanted.value->>1 COLLATE NOCASE)
        GROUP BY query, at
    ) found CROSS JOIN stardict entry ON entry.rowid = found.at
    WHERE ${TRANSLATED}`;

/** The share of the word's characters that the translation has: half of 鸡蛋 is in "n. 蛋, 卵". */
export function sharedCharacters(word: string, translation: string): number {
    const characters = [...word];
    return characters.filter((character) => translation.includes(character)).length / characters.length;
}

function toCandidate(entry: CandidateEntry, query: Query, glosses: Map<string, GlossMatch>): Candidate {
    const sense = findSense(entry.meaning, query);
    const gloss = glosses.get(entry.word.toLowerCase());
    // A part of a gloss usually says too little: a 洗衣机 is not any "machine". But 生气, "get angry", is "angry".
    const isBorneOut = sense ? sense.ending === '的' : sharedCharacters(query.word, entry.meaning) === 1;
    const counts = gloss && (!gloss.isPart || isBorneOut);
    return { entry, sense, gloss: counts ? gloss : null };
}

/** ECDICT ends most adjectives with 的 and adverbs with 地, which people add or leave off at will. */
function sensesFor({ word }: Query): string[] {
    const piece = mainPiece(piecesOf(word));
    return piece ? [piece, `${piece}的`, `${piece}地`] : [];
}

/** The candidates of each query, in no order. It takes one statement. */
export async function findCandidates(db: SqlDatabase, queries: Query[]): Promise<Found[]> {
    const limits = queries.length > MAX_FULL_QUERIES ? FOR_SEVERAL_WORDS : FOR_ONE_WORD;
    const glosses = queries.map((query) => glossesOf(query, limits.glosses));
    const listed = (keys: (string | string[])[][]): string =>
        JSON.stringify(keys.flatMap((ofQuery, place) => ofQuery.map((key) => [place, key].flat())));
    const senses = queries.map(sensesFor);
    const entries = await db.all<CandidateEntry & { query: number }>(SHORTLIST, [
        listed(senses.map((ofQuery) => ofQuery.map(senseKey))),
        limits.senses,
        listed(
            senses.map((ofQuery) =>
                ofQuery.flatMap((sense) => firstSenseRanges(sense).map((range) => [...range, sense])),
            ),
        ),
        limits.firstSenses,
        listed(glosses.map((ofQuery) => [...ofQuery.keys()])),
    ]);
    return queries.map((query, place) => ({
        query,
        candidates: entries
            .filter((entry) => entry.query === place)
            .map((entry) => toCandidate(entry, query, glosses[place]))
            .filter(({ sense, gloss }) => sense || gloss),
    }));
}
