import { normalise } from '@/dictionary-file/keys';
import { isOffensive } from '@/lookup/offensive';
import { align, type Alignment } from '@/lookup/phrases/alignment';
import { findCandidates, LEFT_OUT } from '@/lookup/phrases/candidates';
import { MATCH_WEIGHTS } from '@/lookup/phrases/evidence';
import { tokenise } from '@/lookup/phrases/tokens';
import { weigh } from '@/lookup/phrases/weigh';
import { toList } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// The dictionary's phrases that a piece of running text uses.

const MAX_PHRASES = 3;

/** Another phrase on the same words is listed only when it is within this many log-odds of the best one. */
const MAX_RIVAL_DEFICIT = 3;

type Scored = Alignment & { score: number };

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

/** Whether a better phrase already explains the words of this one. */
function isOutdone(phrase: Scored, better: Scored): boolean {
    const overlaps = phrase.places.some((place) => place !== LEFT_OUT && better.places.includes(place));
    return phrase.word === better.word || (overlaps && better.score - phrase.score > MAX_RIVAL_DEFICIT);
}

/** Up to three phrases that are in the text, best first: "gave it up" gives "give up". */
export async function findPhrasesIn(sources: LookupSources, text: string): Promise<Glossed[]> {
    const ranked = (await alignPhrases(sources, text))
        .map((alignment) => ({ ...alignment, score: weigh(alignment.evidence, MATCH_WEIGHTS) }))
        .sort((a, b) => b.score - a.score || (a.word < b.word ? -1 : 1));
    const chosen: Scored[] = [];
    for (const phrase of ranked) {
        if (
            chosen.length < MAX_PHRASES &&
            !chosen.some((better) => isOutdone(phrase, better)) &&
            !isOffensive(phrase)
        ) {
            chosen.push(phrase);
        }
    }
    return toList(chosen);
}
