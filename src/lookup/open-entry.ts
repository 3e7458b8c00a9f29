import { type Base, findBases } from '@/lookup/bases';
import { findCommoner } from '@/lookup/commoner';
import { describeEntry } from '@/lookup/entry-detail';
import type { Match } from '@/lookup/matches';
import { type MeaningRow, RARE_RANK, toList } from '@/lookup/rows';
import type { LookupResult, WordForm } from '@/models/lookup';
import type { SqlDatabase } from '@/models/sql';

// An exact hit: the entry, its other spellings and bases, and chips if it may be a slip for a commoner word.

/** A row's lemma is taken for a mistake when another base is this many times as frequent. */
const WRONG_LEMMA_RATIO = 100;

/** Some rows name the wrong lemma: "does" names "doe", although "do" lists it. */
function mendLemma(form: WordForm, bases: Base[]): WordForm {
    const named = bases.find(({ word }) => word === form.word);
    const outranked = named && (bases[0].rank ?? Infinity) * WRONG_LEMMA_RATIO < (named.rank ?? Infinity);
    return form.kind === 'lemma' && outranked ? { ...form, word: bases[0].word } : form;
}

/** A rare word, and not a form of a common one. Affixes, phrases and abbreviations with dots are typed on purpose. */
function mayBeSlip({ word, sw, marked, corpusRank }: Match, bases: Base[]): boolean {
    const common = (rank: number | null): boolean => rank !== null && rank <= RARE_RANK;
    return word.toLowerCase() === sw && !marked && !common(corpusRank) && !bases.some(({ rank }) => common(rank));
}

/** The result for an exact hit, in at most two statements. `others` may hold the hit itself. */
export async function openEntry(
    db: SqlDatabase,
    query: string,
    hit: Match,
    others: MeaningRow[],
): Promise<LookupResult> {
    const bases = await findBases(db, hit);
    const guesses = mayBeSlip(hit, bases) ? await findCommoner(db, hit.sw, hit.corpusRank) : [];
    const detail = describeEntry(hit);
    const entry = {
        ...detail,
        forms: detail.forms.map((form) => mendLemma(form, bases)),
        spellings: toList(others.filter(({ word }) => word !== hit.word)),
        bases: toList(bases),
    };
    return { query, guesses, kind: 'exact', entry };
}
