import { stripKey } from '@/dictionary-file/keys';
import { findCandidates } from '@/lookup/chinese/candidates';
import { withoutMatch } from '@/lookup/chinese/chinese-row';
import { readMixedInput } from '@/lookup/chinese/mixed-input';
import { readQueries } from '@/lookup/chinese/queries';
import { translateWord, translateWords } from '@/lookup/chinese/translate';
import { findMatches } from '@/lookup/matches';
import { MAX_ROWS, toList } from '@/lookup/rows';
import type { ChineseAnswer } from '@/models/chinese';
import type { LookupResult, LookupSources } from '@/models/lookup';

// Input with Chinese in it that is no headword. docs/chinese.md gives the method.

/** Shorter than this, the Latin letters of a Chinese query are not worth the steps for English. */
const MIN_ENGLISH_LETTERS = 3;

const isEmpty = ({ rows, terms }: ChineseAnswer): boolean => rows.length === 0 && terms.length === 0;

async function answerChinese({ dictionary, bundled }: LookupSources, term: string): Promise<ChineseAnswer> {
    const [{ whole, inside, isOneWord }] = await readQueries(bundled, [term]);
    const found = await findCandidates(dictionary, [whole, ...inside]);
    return isOneWord ? translateWord(found) : translateWords(found, dictionary);
}

/** The English is part of a term, as in 卡拉OK, or else a word that was pasted with its gloss and leads the list. */
async function answerMixed(
    { dictionary, bundled }: LookupSources,
    { term, english, gloss }: Record<'term' | 'english' | 'gloss', string>,
    key: string,
): Promise<ChineseAnswer> {
    const [asTerm, { whole, inside, isOneWord }] = await readQueries(bundled, [term, gloss]);
    const [ofTerm, ...ofGloss] = await findCandidates(dictionary, [asTerm.whole, whole, ...inside]);
    const termAnswer = translateWord([ofTerm]);
    if (!isEmpty(termAnswer)) {
        return termAnswer;
    }
    const answer = isOneWord ? translateWord(ofGloss) : await translateWords(ofGloss, null);
    if (isEmpty(answer) && stripKey(english) === key) {
        // Nothing is known of the Chinese, and the steps for English will find the word by its strip key.
        return answer;
    }
    const { exact, sameKey } = await findMatches(dictionary, english, stripKey(english));
    const pasted = toList([...exact, ...sameKey].slice(0, 1)).map(
        (row) => answer.rows.find(({ word }) => word === row.word) ?? withoutMatch(row),
    );
    return { ...answer, rows: [...pasted, ...answer.rows] };
}

/** The result for a normalised query and its strip key, or null where the steps for English should take over. */
export async function lookUpChinese(sources: LookupSources, query: string, key: string): Promise<LookupResult | null> {
    const { term, english, gloss } = readMixedInput(query);
    const answer = await (english ? answerMixed(sources, { term, english, gloss }, key) : answerChinese(sources, term));
    if (isEmpty(answer)) {
        return key.length < MIN_ENGLISH_LETTERS ? { query, guesses: [], kind: 'none' } : null;
    }
    const rows = answer.rows.filter((row, place, all) => all.findIndex(({ word }) => word === row.word) === place);
    return { query, guesses: [], kind: 'chinese', rows: rows.slice(0, MAX_ROWS), terms: answer.terms };
}
