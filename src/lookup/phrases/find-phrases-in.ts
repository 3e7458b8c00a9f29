import { normalise } from '@/dictionary-file/keys';
import { isOffensive } from '@/lookup/offensive';
import { align, type Alignment } from '@/lookup/phrases/alignment';
import { findCandidates } from '@/lookup/phrases/candidates';
import { MATCH_WEIGHTS } from '@/lookup/phrases/evidence';
import { isOutdone, type Scored } from '@/lookup/phrases/rivals';
import { tokenise } from '@/lookup/phrases/tokens';
import { weigh } from '@/lookup/phrases/weigh';
import { toList } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// The dictionary's phrases that a piece of running text uses.

const MAX_PHRASES = 3;

/** Every way in which the text may be a use of a phrase. A text that is a headword is not found in itself. */
export async function alignPhrases(sources: LookupSources, text: string): Promise<Alignment[]> {
    const tokens = tokenise(text);
    if (tokens.length < 2) {
        return [];
    }
    const query = normalise(text);
    return (await findCandidates(sources, tokens)).flatMap((candidate) =>
        normalise(candidate.word) === query ? [] : (align(candidate, tokens) ?? []),
    );
}

/** Up to three phrases that are in the text, best first: "gave it up" gives "give up". */
export async function findPhrasesIn(sources: LookupSources, text: string): Promise<Glossed[]> {
    const ranked = (await alignPhrases(sources, text))
        .map((alignment) => ({ ...alignment, score: weigh(alignment.evidence, MATCH_WEIGHTS) }))
        .sort((a, b) => b.score - a.score || (a.word < b.word ? -1 : 1));
    const tokens = tokenise(text);
    const chosen: Scored[] = [];
    for (const phrase of ranked) {
        if (
            chosen.length < MAX_PHRASES &&
            !chosen.some((better) => isOutdone(phrase, better, tokens)) &&
            !isOffensive(phrase)
        ) {
            chosen.push(phrase);
        }
    }
    return toList(chosen);
}
