import { codesOf, FORM_TYPE_CODE, kindsOf, LEMMA_CODE } from '@/dictionary-file/exchange';
import { RARE_RANK } from '@/dictionary-file/ranks';
import { type BaseCandidate, slotsOf, WHOLE_SLOT } from '@/lookup/entry/base-candidates';
import type { LinkedRow, Links, Slot } from '@/lookup/entry/links';
import { isFiller } from '@/lookup/filler';
import type { FormKind } from '@/models/entry-detail';

// "Form of": the words that a headword is an inflection of. The data's links and notes are often wrong, so they are weighed.

export type Base = LinkedRow & { kinds: FormKind[] };

/** What speaks for a base: a link in `exchange`, a note in the translation, or the spelling of the two words. */
type Evidence = { base: Base; isLinked: boolean; isNamed: boolean; isRegular: boolean; slot: number };

const sameWord = (one: string, other: string): boolean => one.toLowerCase() === other.toLowerCase();
const rankOf = ({ rank }: LinkedRow): number => rank ?? RARE_RANK * RARE_RANK;

/** Links ignore case, but "went" is a form of "go" and not of "GO" as well: the most frequent spelling stands for all. */
function gatherEvidence(word: string, candidates: BaseCandidate[], { pairs, rows }: Links): Evidence[] {
    const formType = pairs.find(({ code }) => code === FORM_TYPE_CODE)?.value ?? '';
    return rows
        .filter((row) => !sameWord(row.word, word))
        .sort((a, b) => rankOf(a) - rankOf(b) || (a.word < b.word ? 1 : -1))
        .filter((row, place, sorted) => sorted.findIndex((other) => sameWord(other.word, row.word)) === place)
        .map((row) => {
            const link = rows.find((other) => other.word === row.word && other.codes !== null);
            const own = candidates.filter((candidate) => sameWord(candidate.word, row.word));
            const regular = own.find(({ slot }) => slot !== null);
            const named = own.filter(({ slot }) => slot === null);
            // The most trusted claim that says anything decides what kind of form it is.
            const claims = [
                (link?.codes ?? '').replace(LEMMA_CODE, '') + codesOf(named.flatMap(({ kinds }) => kinds)),
                link?.codes?.includes(LEMMA_CODE) ? formType : '',
                codesOf(regular?.kinds ?? []),
            ].map(kindsOf);
            return {
                base: { ...row, kinds: claims.find((kinds) => kinds.length > 0) ?? [] },
                isLinked: link !== undefined,
                isNamed: named.length > 0,
                isRegular: regular !== undefined,
                slot: link?.place ?? regular?.slot ?? WHOLE_SLOT,
            };
        });
}

function basesOfWord(evidence: Evidence[], { pairs }: Links): Base[] {
    // "samples" is linked to "sample" and spelt like it, so its note that names "suffer" is a mistake.
    const isSettled = evidence.some(({ isLinked, isNamed, isRegular }) => isRegular && (isLinked || isNamed));
    const stated = evidence.filter(
        ({ isLinked, isNamed, isRegular }) => isLinked || (isNamed && (isRegular || !isSettled)),
    );
    // "colored" says that it is a form, but of "colore". Spelling alone is trusted only to mend such a row.
    const isRanked = ({ base }: Evidence): boolean => base.rank !== null;
    const needsMending = pairs.some(({ code }) => code === LEMMA_CODE) && !stated.some(isRanked);
    const mended = needsMending ? evidence.filter((one) => one.isRegular && isRanked(one)).slice(0, 1) : [];
    const bases = [...mended, ...stated];
    return (bases.some(isRanked) ? bases.filter(isRanked) : bases).map(({ base }) => base);
}

/** What a phrase is of its base. "carried out" and "looking for" are inflected, but "living room" is not. */
function kindsInPhrase({ kinds, meaning }: Base, [before, , after]: Slot): FormKind[] {
    if (before) {
        return kinds.filter((kind) => kind === 'plural');
    }
    const isVerbal = isFiller(after.split(' ')[1].toLowerCase()) || /^\s*v[ti]?\./.test(meaning ?? '');
    return isVerbal ? kinds : kinds.filter((kind) => kind === 'past' || kind === 'pastParticiple');
}

function basesOfPhrase(evidence: Evidence[], slots: Slot[]): Base[] {
    return evidence.flatMap(({ base, isLinked, slot }) => {
        if (slot === WHOLE_SLOT) {
            return isLinked ? base : [];
        }
        const kinds = kindsInPhrase(base, slots[slot]);
        return kinds.length > 0 ? { ...base, kinds } : [];
    });
}

/** The bases of a word or phrase among the linked rows, most frequent first. */
export function chooseBases(word: string, candidates: BaseCandidate[], links: Links): Base[] {
    const slots = slotsOf(word);
    const evidence = gatherEvidence(word, candidates, links);
    return slots.length === 1 ? basesOfWord(evidence, links) : basesOfPhrase(evidence, slots);
}
