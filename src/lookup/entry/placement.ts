import { RARE_RANK } from '@/dictionary-file/ranks';
import { regularBases } from '@/lookup/deinflection';
import type { BasePlacement } from '@/models/entry-detail';

// Where a base stands on the entry of one of its forms.

/** One word is far more frequent than another from this ratio of their ranks. */
const FAR_MORE_FREQUENT = 20;

/** `rank` is null for an unranked word. */
type Ranked = { word: string; rank: number | null };

/** Whether the first word is far more frequent than the second. An unranked word counts as a rare one. */
function farOutranks({ rank }: Ranked, other: Ranked): boolean {
    return rank !== null && rank * FAR_MORE_FREQUENT < (other.rank ?? RARE_RANK);
}

/** `asked` is the entry's word as the user wrote it, and `likeliest` is its most frequent base. */
export function placeBase(base: Ranked, entry: Ranked, asked: string, likeliest: Ranked): BasePlacement {
    if (farOutranks(entry, base) || farOutranks(likeliest, base)) {
        return 'footnote';
    }
    // The entry for "aids" is AIDS, and that for "onions" a surname: who asks in lowercase means the form.
    if (entry.word !== entry.word.toLowerCase() && base.word === base.word.toLowerCase()) {
        return asked === entry.word ? 'after' : 'before';
    }
    // A phrase has no rank to tell by, and is often a term of its own: "human rights", "skewed distribution".
    if (entry.word.includes(' ')) {
        return 'after';
    }
    // "saw" is mostly a form of "see", whereas a regular form that is ranked has its own meaning: "willing".
    const isMostlyForm = farOutranks(base, entry) && !regularBases(entry.word).includes(base.word);
    return entry.rank !== null && entry.rank <= RARE_RANK && !isMostlyForm ? 'after' : 'before';
}
