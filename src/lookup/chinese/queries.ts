import { unpackTerms } from '@/dictionary-file/cedict';
import { hasChinese } from '@/dictionary-file/keys';
import { mainPiece, piecesOf } from '@/dictionary-file/sense-text';
import { possibleWords, segment } from '@/lookup/chinese/segment';
import type { ChineseTerm } from '@/models/chinese';
import type { SqlDatabase } from '@/models/sql';

// Reads Chinese text with CC-CEDICT: what to search for as a whole, and the words inside it.

/** 的 after a word asks for an adjective, and 地 for an adverb. */
export type Ending = '' | '的' | '地';

export type Query = {
    /** In simplified characters, without its ending. */
    word: string;
    ending: Ending;
    /** Empty when CC-CEDICT lacks the word. */
    terms: ChineseTerm[];
    /** Whether it is one of several words in a text, so that only its few best translations are wanted. */
    brief: boolean;
};

export type Queries = {
    whole: Query;
    /** Empty when CC-CEDICT has the whole text. */
    inside: Query[];
    /** Whether the text is one word, with nothing else but grammar words: 很重要, 提高了. */
    isOneWord: boolean;
};

const MAX_WORDS_INSIDE = 6;

const DEGREE_WORDS = ['很', '太', '挺', '非常', '十分'];
/** Words of degree, aspect and mood, and placeholders. Beside another word, they are not what the user wants translated. */
const GRAMMAR_WORDS = new Set([...DEGREE_WORDS, '某人', '某事', '某物', ...'了着著过的地得们吗呢吧啊呀']);

const CONVERSIONS = `
    SELECT written AS key, simplified AS value FROM json_each(?) wanted
    CROSS JOIN cedict_simplified ON written = wanted.value`;

const TERMS = `SELECT word AS key, terms AS value FROM json_each(?) wanted CROSS JOIN cedict ON word = wanted.value`;

/** What the statement has for the possible words of the texts. */
async function findIn(bundled: SqlDatabase, sql: string, texts: string[]): Promise<Map<string, string>> {
    const rows = await bundled.all<{ key: string; value: string }>(sql, [JSON.stringify(texts.flatMap(possibleWords))]);
    return new Map(rows.map(({ key, value }) => [key, value]));
}

function simplify(text: string, conversions: Map<string, string>): string {
    const pieces = conversions.size > 0 ? segment(text, conversions) : [text];
    return pieces.map((piece) => conversions.get(piece) ?? piece).join('');
}

/** Whether CC-CEDICT's first meaning is a verb: 很喜欢 asks for no adjective, although 很重要 does. */
function isVerb(terms: ChineseTerm[]): boolean {
    return /^(?:\([^)]*\) )*to /.test(terms[0].meanings[0]);
}

const endingOf = (text: string | undefined): Ending => (text === '的' || text === '地' ? text : '');

/** The words that carry the meaning, each once and in the text's order. Of too many, the longest stay. */
function contentWords(pieces: string[], known: Map<string, string>): string[] {
    const words = [...new Set(pieces)].filter((word) => known.has(word) && hasChinese(word));
    const content = words.filter((word) => !GRAMMAR_WORDS.has(word));
    const wanted = content.length > 0 ? content : words;
    const kept = [...wanted].sort((a, b) => b.length - a.length).slice(0, MAX_WORDS_INSIDE);
    return wanted.filter((word) => kept.includes(word));
}

/** `known` has CC-CEDICT's words in the simplified text, with their packed terms. */
function toQueries(text: string, known: Map<string, string>): Queries {
    const termsOf = (word: string): ChineseTerm[] => {
        const packed = known.get(word);
        return packed ? unpackTerms(word, packed) : [];
    };
    // In a word that CC-CEDICT has, such as 目的地, the last character is no ending.
    const ending = known.has(text) || text.length === 1 ? '' : endingOf(text[text.length - 1]);
    const word = ending ? text.slice(0, -1) : text;
    const whole: Query = { word, ending, terms: termsOf(word), brief: false };
    // Of 对…感兴趣, only 感兴趣 is worth translating alone.
    const pieces =
        whole.terms.length > 0
            ? []
            : segment(text.includes('...') ? mainPiece(piecesOf(text)) : text, known, GRAMMAR_WORDS);
    const words = contentWords(pieces, known);
    const isOneWord = words.length <= 1 && pieces.filter((piece) => !GRAMMAR_WORDS.has(piece)).length <= 1;
    const inside = words.map((piece): Query => {
        const place = pieces.indexOf(piece);
        const terms = termsOf(piece);
        // 的 after a noun in a longer text is "of", so only the last word takes it as an ending.
        const next = endingOf(pieces[place + 1]);
        const own = next === '地' || place + 2 === pieces.length ? next : '';
        const isGraded = DEGREE_WORDS.includes(pieces[place - 1]) && !isVerb(terms);
        return { word: piece, ending: own || (isGraded ? '的' : ''), terms, brief: !isOneWord };
    });
    return { whole, inside, isOneWord };
}

/** The queries for each normalised text without spaces. It takes two statements. */
export async function readQueries(bundled: SqlDatabase, written: string[]): Promise<Queries[]> {
    const conversions = await findIn(bundled, CONVERSIONS, written);
    const texts = written.map((text) => simplify(text, conversions));
    const known = await findIn(bundled, TERMS, texts);
    return texts.map((text) => toQueries(text, known));
}
