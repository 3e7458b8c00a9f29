import { RARE_RANK } from '@/dictionary-file/ranks';
import { type Base, findBases } from '@/lookup/entry/base-forms';
import { describeEntry } from '@/lookup/entry/entry-detail';
import type { Match } from '@/lookup/matches';
import { listOf, type MeaningRow, toList } from '@/lookup/rows';
import { findFrequentNeighbours } from '@/lookup/spelling/frequent-neighbours';
import type { WordForm } from '@/models/entry-detail';
import type { LookupResult, LookupSources } from '@/models/lookup';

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
    { dictionary: db }: LookupSources,
    query: string,
    hit: Match,
    others: MeaningRow[],
): Promise<LookupResult> {
    const bases = await findBases(db, hit);
    const guesses = mayBeSlip(hit, bases)
        ? await listOf(db, await findFrequentNeighbours(db, hit.sw, hit.corpusRank))
        : [];
    const detail = describeEntry(hit);
    const entry = {
        ...detail,
        forms: detail.forms.map((form) => mendLemma(form, bases)),
        spellings: toList(others.filter(({ word }) => word !== hit.word)),
        bases: toList(bases),
    };
    return { query, guesses, kind: 'exact', entry };
}
