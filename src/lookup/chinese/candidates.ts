import { mainPiece, piecesOf } from '@/dictionary-file/sense-text';
import { glossesOf, type GlossMatch } from '@/lookup/chinese/glosses';
import type { Query } from '@/lookup/chinese/queries';
import { findSense, type SenseMatch } from '@/lookup/chinese/sense-match';
import { shortlist, type ShortlistedEntry } from '@/lookup/chinese/shortlist';
import type { SqlDatabase } from '@/models/sql';

// The entries that may translate a query: those that have it as a sense, and those that CC-CEDICT gives for it.

/** At least one of `sense` and `gloss` is set. */
export type Candidate = { entry: ShortlistedEntry; sense: SenseMatch | null; gloss: GlossMatch | null };

export type Found = { query: Query; candidates: Candidate[] };

/** About how many of CC-CEDICT's glosses are tried. */
const MAX_GLOSSES = { full: 20, brief: 4 };

/** The share of the word's characters that the translation has: half of 鸡蛋 is in "n. 蛋, 卵". */
export function sharedCharacters(word: string, translation: string): number {
    const characters = [...word];
    return characters.filter((character) => translation.includes(character)).length / characters.length;
}

function toCandidate(entry: ShortlistedEntry, query: Query, glosses: Map<string, GlossMatch>): Candidate {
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
    const glosses = queries.map((query) => glossesOf(query, query.brief ? MAX_GLOSSES.brief : MAX_GLOSSES.full));
    const entries = await shortlist(
        db,
        queries.map((query, place) => ({
            senses: sensesFor(query),
            headwords: [...glosses[place].keys()],
            brief: query.brief,
        })),
    );
    return queries.map((query, place) => ({
        query,
        candidates: entries
            .filter(({ search }) => search === place)
            .map((entry) => toCandidate(entry, query, glosses[place]))
            .filter(({ sense, gloss }) => sense || gloss),
    }));
}
