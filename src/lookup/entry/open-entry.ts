import { normalise } from '@/dictionary-file/keys';
import { baseCandidates, slotsOf } from '@/lookup/entry/base-candidates';
import { chooseBases } from '@/lookup/entry/base-forms';
import { describeEntry, describeHead } from '@/lookup/entry/entry-detail';
import { findLinks, type LinkedRow } from '@/lookup/entry/links';
import { placeBase } from '@/lookup/entry/placement';
import { glossOf } from '@/lookup/entry/senses';
import { listForms } from '@/lookup/entry/word-forms';
import { guessOnHit } from '@/lookup/guesses/exact-hit';
import { asGuesses } from '@/lookup/guesses/offer';
import type { Match } from '@/lookup/matches';
import { toList } from '@/lookup/rows';
import type { BaseForm } from '@/models/entry-detail';
import type { LookupResult, LookupSources } from '@/models/lookup';

// An exact hit: the entry, its other spellings and bases, and guesses if something else may have been meant.

/** The result for an exact hit, in at most two statements. `typed` keeps its case, and `others` may hold the hit. */
export async function openEntry(
    sources: LookupSources,
    typed: string,
    hit: Match,
    others: Match[],
): Promise<LookupResult> {
    const guessed = await guessOnHit(
        sources,
        typed,
        hit,
        others.map(({ word }) => word),
    );
    const candidates = baseCandidates(hit);
    const wanted = [hit.word, ...guessed.words, ...candidates.map(({ word }) => word)];
    const links = await findLinks(sources.dictionary, hit, slotsOf(hit.word), wanted);
    const rowsOf = (word: string): LinkedRow[] => links.rows.filter((row) => row.word === word);

    const chosen = chooseBases(hit.word, candidates, links);
    const [own = { word: hit.word, rank: null }] = rowsOf(hit.word);
    const bases = chosen.map((base): BaseForm => ({
        word: base.word,
        gloss: glossOf(base.meaning),
        ...describeHead(base),
        kinds: [...base.kinds].sort((a, b) => Number(b === 'plural') - Number(a === 'plural')),
        // Calling "thier" the comparative of "thy" would confirm the mistake.
        placement: guessed.isMisspelt ? 'footnote' : placeBase(base, own, typed, chosen[0]),
    }));
    const entry = {
        ...describeEntry(hit),
        forms: listForms(hit.word, links.pairs, bases),
        spellings: toList(others.filter(({ word }) => word !== hit.word)),
        bases,
    };
    const unlisted = guessed.words.filter((word) => guessed.isMisspelt || !bases.some((base) => base.word === word));
    return { query: normalise(typed), guesses: asGuesses(unlisted.flatMap(rowsOf)), kind: 'exact', entry };
}
