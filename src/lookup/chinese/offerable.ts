import { RARE_RANK } from '@/dictionary-file/ranks';
import type { Candidate } from '@/lookup/chinese/candidates';
import type { Query } from '@/lookup/chinese/queries';
import { isOffensive } from '@/lookup/offensive';
import { hasAmbiguousWord } from '@/lookup/offensive-words';

// Keeps slurs and obscenities out of the translations.

/** Words for people. Without CC-CEDICT's entry there is nothing to check against, and most are legal terms: 背书人. */
const PEOPLE = /.[人族裔]$/;
/** Groups that ECDICT has many unmarked slurs for, also inside longer terms. */
const TARGETED_GROUPS = /[黑白黄]种?人|犹太|同性恋|鬼子|黑鬼|.佬/;

const isMainSense = (sense: Candidate['sense']): boolean => sense?.linePlace === 0 && sense.place === 0;

/**
 * ECDICT's lesser words for people are often slurs that nothing marks. These are safe: what CC-CEDICT confirms,
 * a common word's main sense, and the words of a list without ranks.
 */
function isSafeForPeople({ entry, sense, gloss }: Candidate, { terms }: Query): boolean {
    if (!sense) {
        return gloss?.meaningPlace === 0;
    }
    const word = entry.word.toLowerCase();
    if (gloss || terms.some(({ meanings }) => meanings.join().toLowerCase().includes(word))) {
        return true;
    }
    return entry.rank === null ? entry.isCore > 0 : entry.rank <= RARE_RANK && isMainSense(sense);
}

/** Whether the word may be offered for the query. */
export function isOfferable(candidate: Candidate, query: Query): boolean {
    const { entry, sense } = candidate;
    const namesPeople = TARGETED_GROUPS.test(query.word) || (query.terms.length > 0 && PEOPLE.test(query.word));
    if (namesPeople && !isSafeForPeople(candidate, query)) {
        return false;
    }
    // "ass" is offered for 驴, and not for 屁股.
    return !isOffensive(entry) && (isMainSense(sense) || !hasAmbiguousWord(entry.word));
}
