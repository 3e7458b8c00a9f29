import { normalise } from '@/dictionary-file/keys';
import { RARE_RANK } from '@/dictionary-file/ranks';
import { baseCandidates, slotsOf } from '@/lookup/entry/base-candidates';
import { type Base, chooseBases } from '@/lookup/entry/base-forms';
import { describeEntry, describeHead } from '@/lookup/entry/entry-detail';
import { findLinks } from '@/lookup/entry/links';
import { placeBase } from '@/lookup/entry/placement';
import { glossOf } from '@/lookup/entry/senses';
import { listForms } from '@/lookup/entry/word-forms';
import type { Match } from '@/lookup/matches';
import { listOf, toList } from '@/lookup/rows';
import { findFrequentNeighbours } from '@/lookup/spelling/frequent-neighbours';
import type { LookupResult, LookupSources } from '@/models/lookup';

// An exact hit: the entry, its other spellings and bases, and guesses if something else may have been meant.

/** A rare word, and not a form of a common one. Affixes, phrases and abbreviations with dots are typed on purpose. */
function mayBeSlip({ word, sw, marked, corpusRank }: Match, bases: Base[]): boolean {
    const common = (rank: number | null): boolean => rank !== null && rank <= RARE_RANK;
    return word.toLowerCase() === sw && !marked && !common(corpusRank) && !bases.some(({ rank }) => common(rank));
}

/** The result for an exact hit, in at most two statements. `typed` keeps its case, and `others` may hold the hit. */
export async function openEntry(
    { dictionary: db }: LookupSources,
    typed: string,
    hit: Match,
    others: Match[],
): Promise<LookupResult> {
    const candidates = baseCandidates(hit);
    const links = await findLinks(db, hit, slotsOf(hit.word), [hit.word, ...candidates.map(({ word }) => word)]);
    const chosen = chooseBases(hit.word, candidates, links);
    const guesses = mayBeSlip(hit, chosen)
        ? await listOf(db, await findFrequentNeighbours(db, hit.sw, hit.corpusRank))
        : [];
    const own = links.rows.find(({ word }) => word === hit.word) ?? { word: hit.word, rank: null };
    const bases = chosen.map((base) => ({
        word: base.word,
        gloss: glossOf(base.meaning),
        ...describeHead(base),
        kinds: base.kinds,
        placement: placeBase(base, own, typed, chosen[0]),
    }));
    const entry = {
        ...describeEntry(hit),
        forms: listForms(hit.word, links.pairs, bases),
        spellings: toList(others.filter(({ word }) => word !== hit.word)),
        bases,
    };
    return { query: normalise(typed), guesses, kind: 'exact', entry };
}
