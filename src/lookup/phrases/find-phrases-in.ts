import { normalise } from '@/dictionary-file/keys';
import { isOffensive } from '@/lookup/offensive';
import { align, type Alignment } from '@/lookup/phrases/alignment';
import { findCandidates } from '@/lookup/phrases/candidates';
import { MATCH_WEIGHTS } from '@/lookup/phrases/evidence';
import { inOrder, isOutdone, type Scored } from '@/lookup/phrases/rivals';
import { type Token, tokenise } from '@/lookup/phrases/tokens';
import { standsForNoun } from '@/lookup/phrases/word-classes';
import { toList } from '@/lookup/rows';
import { weigh } from '@/lookup/weigh';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// The dictionary's phrases that a piece of running text uses.

const MAX_PHRASES = 3;

/** Whether the whole text is the phrase inflected or with a pronoun inside, as "pick me up" is "pick up". */
function isPlainerForm({ evidence, places }: Alignment, tokens: Token[]): boolean {
    const inside = tokens.filter((token, place) => !places.includes(place) && standsForNoun(token.wordClass));
    const isChanged = evidence.inflectedHead + evidence.inflectedOther + inside.length > 0;
    const lacksWord = evidence.variableLost + evidence.objectLost > 0;
    return evidence.atEdge === 2 && evidence.gapWord === inside.length && isChanged && !lacksWord;
}

/** Every way in which the text may be a use of a phrase. For a text that is a headword, only its plainer forms. */
export async function alignPhrases(sources: LookupSources, text: string): Promise<Alignment[]> {
    const tokens = tokenise(text);
    if (tokens.length < 2) {
        return [];
    }
    const query = normalise(text);
    const candidates = await findCandidates(sources, tokens);
    const others = candidates.filter(({ word }) => normalise(word) !== query);
    const alignments = others.flatMap((candidate) => align(candidate, tokens) ?? []);
    const isHeadword = others.length < candidates.length;
    return isHeadword ? alignments.filter((alignment) => isPlainerForm(alignment, tokens)) : alignments;
}

/** Up to three phrases that are in the text, best first: "gave it up" gives "give up". */
export async function findPhrasesIn(sources: LookupSources, text: string): Promise<Glossed[]> {
    const scored = (await alignPhrases(sources, text)).map((alignment) => ({
        ...alignment,
        score: weigh(alignment.evidence, MATCH_WEIGHTS),
    }));
    const tokens = tokenise(text);
    const chosen: Scored[] = [];
    for (const phrase of inOrder(scored, tokens)) {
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
