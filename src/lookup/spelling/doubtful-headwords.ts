import { RARE_RANK } from '@/dictionary-file/ranks';
import { namedBases } from '@/lookup/entry/base-candidates';
import { isFiller } from '@/lookup/filler';
import type { Match } from '@/lookup/matches';
import type { HitCandidates } from '@/lookup/spelling/hit-candidates';
import { isCorrectable } from '@/lookup/spelling/miss-candidates';
import { rankCorrections, rarityCost } from '@/lookup/spelling/rank-corrections';
import { WEIGHTS } from '@/lookup/spelling/weights';

// The data has misspellings such as "untill" as headwords, and others are rare names or abbreviations by chance.

/** A first sense that is an abbreviation, has a field's label, or names a person or a place. */
const SPECIALISED = /^\s*(?:abbr\.|\[|[^\n,;；]*(?:人名|地名|姓氏))/;

/** Beside a correction that beats the headword, others are listed up to this much past its cost. */
const MAX_COST_BEHIND_HEADWORD = 25;

/** Whether a headword may be a mistake. Affixes, phrases, dots and capitals are typed on purpose. */
export function isDoubtful(hit: Match, typed: string): boolean {
    const { word, sw, marked, corpusRank, frq, phonetic, definition, translation } = hit;
    // The British corpus also ranks some misspellings, such as "mony".
    const isFrequent = corpusRank !== null && corpusRank <= RARE_RANK && Boolean(frq || definition);
    const isFullyDescribed = Boolean(frq && phonetic && definition);
    const isEstablished = Boolean(marked) || isFullyDescribed || isFrequent || isFiller(sw);
    // The data has some abbreviations in lowercase, such as "usb".
    const isAbbreviation = typed === word.toUpperCase() && SPECIALISED.test(translation ?? '');
    const isTypedWithCapitals = (typed === word && word !== sw) || isAbbreviation;
    return (
        word.toLowerCase() === sw && /^[a-z]+$/.test(sw) && isCorrectable(sw) && !isEstablished && !isTypedWithCapitals
    );
}

/** The corrections of a doubtful headword, best first; none unless the best is likelier than the headword itself. */
export function correctHeadword(hit: Match, { candidates, rarity }: HitCandidates, weights = WEIGHTS): string[] {
    const { always, noPhonetic, noDefinition, spokenForm, specialised } = weights.headword;
    const isNamedForm = namedBases(hit.translation ?? '').length > 0;
    const hasListedRival = candidates.some(({ derivation }) => derivation === 'listedForm');
    const ownCost =
        rarityCost(rarity, weights) +
        always +
        (hit.phonetic ? 0 : noPhonetic) +
        (hit.definition ? 0 : noDefinition) +
        (hit.phonetic && isNamedForm && !hasListedRival ? spokenForm : 0) +
        (SPECIALISED.test(hit.translation ?? '') ? specialised : 0);
    const corrections = rankCorrections(hit.sw, candidates, weights, ownCost + MAX_COST_BEHIND_HEADWORD);
    return corrections[0]?.cost < ownCost ? corrections.map(({ word }) => word) : [];
}
