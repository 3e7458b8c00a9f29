import type { Candidate, Found } from '@/lookup/chinese/candidates';
import { toChineseRow, withoutMatch } from '@/lookup/chinese/chinese-row';
import { findCompounds } from '@/lookup/chinese/compounds';
import type { Query } from '@/lookup/chinese/queries';
import { rankCandidates } from '@/lookup/chinese/ranking';
import type { ChineseAnswer, ChineseTerm } from '@/models/chinese';
import type { SqlDatabase } from '@/models/sql';

// Makes the answer from what was found for a text as a whole, which comes first, and for the words inside it.

/** What each word of a text of several gets. */
const EACH_WORD = { rows: 3, meanings: 3 };

function briefTerm({ terms: [term] }: Query): ChineseTerm {
    return { ...term, meanings: term.meanings.slice(0, EACH_WORD.meanings) };
}

/** The best of each list in the text's order, and then the runners-up. */
function inTurns(lists: Candidate[][]): Candidate[] {
    return Array.from({ length: EACH_WORD.rows }, (_, turn) => lists.flatMap((list) => list[turn] ?? [])).flat();
}

/** For one word, alone or with grammar words: 很重要 asks for the same words as 重要. */
export function translateWord(found: Found[]): ChineseAnswer {
    return { rows: rankCandidates(found).map(toChineseRow), terms: found.flatMap(({ query }) => query.terms) };
}

/** The headwords for the whole text or, without any, for each of its words. Compounds are looked for in `db`, if given. */
export async function translateWords(found: Found[], db: SqlDatabase | null): Promise<ChineseAnswer> {
    const [whole, ...inside] = found.map(({ query }) => query);
    const [ofWhole, ...ofWords] = found.map((one) => rankCandidates([one]));
    const compounds = db ? await findCompounds(db, whole.word, ofWords) : [];
    // A compound that also has the text as a sense is the surest. Its repeats go when the list is cut.
    const confirmed = ofWhole.filter(({ entry }) => compounds.some(({ word }) => word === entry.word));
    const rows = [...[...confirmed, ...ofWhole].map(toChineseRow), ...compounds.map(withoutMatch)];
    if (rows.length === 0) {
        return { rows: inTurns(ofWords).map(toChineseRow), terms: inside.map(briefTerm) };
    }
    // Single characters would only mislead here: they may negate a word, or spell a name by its sound.
    return { rows, terms: inside.every(({ word }) => word.length > 1) ? inside.map(briefTerm) : [] };
}
