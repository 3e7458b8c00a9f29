import { normalise } from '@/dictionary-file/keys';
import { isOffensive } from '@/lookup/offensive';
import { align, type Alignment } from '@/lookup/phrases/alignment';
import { findCandidates } from '@/lookup/phrases/candidates';
import { MATCH_WEIGHTS } from '@/lookup/phrases/evidence';
import { type Token, tokenise } from '@/lookup/phrases/tokens';
import { weigh } from '@/lookup/phrases/weigh';
import { toList } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// The dictionary's phrases that a piece of running text uses.

const MAX_PHRASES = 3;

/** A phrase that shares a word with a better one is listed only within this many log-odds of it. */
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

/** Whether a phrase on the very same words as a better one adds nothing to it, as "look at..." after "look at". */
function isOtherNotation({ evidence }: Scored, { evidence: better }: Scored): boolean {
    const fitsCloser = evidence.objectFilled > better.objectFilled || evidence.variableKept > better.variableKept;
    const isOtherForm =
        evidence.inflectedHead !== better.inflectedHead || evidence.inflectedOther !== better.inflectedOther;
    return evidence.otherPerson > 0 || !(fitsCloser || isOtherForm);
}

/**
 * Whether a phrase on some of a better one's words means nothing by itself there. "care of" is a mere piece of
 * "take care of", and "be about" of "be about to". But "ask for" may be what "ask for it" means.
 */
function isMerePiece({ places, word }: Scored, better: Scored, tokens: Token[]): boolean {
    const isOpening = places.every((place, index) => place === better.places[index]);
    const isPhrasalVerb = places[0] === better.places[0] && tokens[places[places.length - 1]].wordClass === 'particle';
    return !(isOpening || isPhrasalVerb) || (places.length === 2 && word.startsWith('be '));
}

/** Whether a better phrase already explains the words of this one. */
function isOutdone(phrase: Scored, better: Scored, tokens: Token[]): boolean {
    const shared = phrase.places.filter((place) => better.places.includes(place)).length;
    if (phrase.word === better.word || shared === 0) {
        return phrase.word === better.word;
    }
    if (shared === phrase.places.length) {
        return shared === better.places.length ? isOtherNotation(phrase, better) : isMerePiece(phrase, better, tokens);
    }
    // A phrase with the same first word is another reading of that verb, and is always worth a look.
    return phrase.places[0] !== better.places[0] && better.score - phrase.score > MAX_RIVAL_DEFICIT;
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
