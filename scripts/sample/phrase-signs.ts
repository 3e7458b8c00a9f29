import { readFileSync } from 'node:fs';

import { TRANSLATED } from '@/dictionary-file/ranks';
import { isVariable, type Token, tokenise } from '@/lookup/phrases/tokens';
import { isParticleOrPreposition, type WordClass } from '@/lookup/phrases/word-classes';
import type { SqlDatabase } from '@/models/sql';

import type { Signs, WORD_WEIGHTS } from './phrase-weights';

// ECDICT ranks words but not phrases. This gathers, for each phrase, the signs that it is in everyday use.

/** The English that phrases are counted in: CC-CEDICT's glosses, and the lines of ECDICT's English definitions. */
type Corpus = { glosses: string[]; definitions: string[] };

type PhraseRow = { word: string; translation: string; hasPhonetic: number; isMarked: number };
type WordRow = { key: string; rarity: number; schoolLevel: number; isVerb: number };

/** A phrase whose words are all ranked. `use` is how it would stand in a text, without its placeholders. */
type Phrase = PhraseRow & { tokens: Token[]; words: WordRow[]; use: string };

/** Four phrases in five are technical terms. One of those is weighed only if it is marked or among the given glosses. */
const PHRASES = `
    SELECT word, translation, coalesce(phonetic <> '', 0) AS hasPhonetic,
        coalesce(collins > 0 OR oxford > 0 OR tag <> '', 0) AS isMarked
    FROM stardict entry
    WHERE instr(word, ' ') AND ${TRANSLATED}
        AND (translation NOT GLOB '[[]*' OR isMarked OR lower(word) IN (SELECT value FROM json_each(?)))`;

/** The most frequent spelling comes last. */
const WORDS = `
    SELECT core.key, core.rarity, coalesce((instr(tag, 'zk') > 0) + (instr(tag, 'gk') > 0), 0) AS schoolLevel,
        coalesce(exchange GLOB '*i:*', 0) AS isVerb
    FROM dict_words core CROSS JOIN stardict entry ON entry.word = core.word COLLATE NOCASE
    ORDER BY core.rarity DESC, core.word`;

const NOTES = /\([^)]*\)/g;
const FIELD_LINE = /^\s*\[.\]/;
const WEB_LINE = /^\s*\[网络\]/;
const BETWEEN_SENSES = /[,;，；\n]/;

/** The classes whose words count as one: "is able to" is a use of "be able to". */
const INTERCHANGEABLE: WordClass[] = ['possessive', 'reflexive', 'be'];

const log = (count: number): number => Math.log2(1 + count);

function useOf(tokens: Token[]): string[] {
    return tokens
        .filter(({ wordClass }) => wordClass !== 'placeholder')
        .map(({ text, wordClass }) => (INTERCHANGEABLE.includes(wordClass) ? wordClass : text));
}

function tally(items: string[]): Map<string, number> {
    const counts = new Map<string, number>();
    items.forEach((item) => counts.set(item, (counts.get(item) ?? 0) + 1));
    return counts;
}

/** How often each use stands in the texts. `starts` has every use and every opening of one. */
function occurrences(texts: string[], starts: Set<string>): Map<string, number> {
    const found: string[] = [];
    for (const words of texts.map((text) => useOf(tokenise(text)))) {
        for (let first = 0; first < words.length; first++) {
            let run = words[first];
            for (let last = first + 1; starts.has((run += ` ${words[last]}`)); last++) {
                found.push(run);
            }
        }
    }
    return tally(found);
}

async function readCorpus(db: SqlDatabase, cedictPath: string): Promise<Corpus> {
    const entries = JSON.parse(readFileSync(cedictPath, 'utf8')) as { english: string[] }[];
    const rows = await db.all<{ definition: string }>(
        `SELECT DISTINCT definition FROM stardict WHERE definition <> ''`,
    );
    return {
        glosses: entries
            .flatMap(({ english }) => english.flatMap((line) => line.replace(NOTES, '').split(';')))
            .map((gloss) => gloss.trim().replace(/^to /, '').toLowerCase())
            .filter((gloss) => gloss.includes(' ')),
        definitions: [...new Set(rows.flatMap(({ definition }) => definition.split('\n')))],
    };
}

async function readPhrases(db: SqlDatabase, glosses: string[]): Promise<Phrase[]> {
    const known = new Map((await db.all<WordRow>(WORDS)).map((row) => [row.key, row]));
    const rowOf = ({ text }: Token): WordRow | undefined => known.get(text) ?? known.get(text.split("'")[0]);
    return (await db.all<PhraseRow>(PHRASES, [JSON.stringify(glosses)])).flatMap((row) => {
        const tokens = tokenise(row.word);
        const words = tokens.filter((token) => !isVariable(token)).map(rowOf);
        return words.length > 0 && words.every((word) => word !== undefined)
            ? [{ ...row, tokens, words, use: useOf(tokens).join(' ') }]
            : [];
    });
}

function signsOfMeaning({ translation }: Phrase): Pick<Signs, 'onlyTechnical' | 'onlyFromWeb' | 'generalSenses'> {
    const lines = translation.split('\n');
    const general = lines.filter((line) => !FIELD_LINE.test(line) && !WEB_LINE.test(line));
    return {
        onlyTechnical: Number(general.length === 0),
        onlyFromWeb: Number(WEB_LINE.test(translation)),
        generalSenses: log(general.flatMap((line) => line.split(BETWEEN_SENSES)).length),
    };
}

function signsOfWords({ word, tokens, words }: Phrase): Record<keyof typeof WORD_WEIGHTS, number> {
    const rarities = words.map(({ rarity }) => log(rarity));
    const [first, last] = [tokens[0], tokens[tokens.length - 1]];
    return {
        rarestWord: Math.max(...rarities),
        commonestWord: Math.min(...rarities),
        schoolLevel: Math.min(...words.map(({ schoolLevel }) => schoolLevel)),
        length: tokens.length,
        capital: Number(/[A-Z]/.test(word)),
        placeholder: Number(tokens.some(({ wordClass }) => wordClass === 'placeholder')),
        possessive: Number(tokens.some(({ wordClass }) => wordClass === 'possessive')),
        verbFirst: Number(words[0].isVerb > 0 && tokens.slice(1).some(({ wordClass }) => wordClass !== 'content')),
        articleFirst: Number(first.wordClass === 'article'),
        prepositionFirst: Number(isParticleOrPreposition(first.wordClass)),
        prepositionLast: Number(isParticleOrPreposition(last.wordClass)),
        onlyContentWords: Number(tokens.every(({ wordClass }) => wordClass === 'content')),
        noContentWord: Number(tokens.every(({ wordClass }) => wordClass !== 'content')),
    };
}

/** The signs of each phrase that may be an everyday one, from a dictionary file of all of ECDICT. */
export async function readPhraseSigns(db: SqlDatabase, cedictPath: string): Promise<{ word: string; signs: Signs }[]> {
    const { glosses, definitions } = await readCorpus(db, cedictPath);
    const phrases = await readPhrases(db, glosses);
    const openings = phrases.flatMap(({ use }) =>
        [...use.matchAll(/ \S+/g)].map((m) => use.slice(0, m.index + m[0].length)),
    );
    const starts = new Set(openings);
    const [asOpening, sameUse] = [tally(openings), tally(phrases.map(({ use }) => use))];
    const asGloss = tally(glosses.map((gloss) => useOf(tokenise(gloss)).join(' ')));
    const [inGlosses, inDefinitions] = [occurrences(glosses, starts), occurrences(definitions, starts)];
    return phrases.map((phrase) => {
        const logIn = (counts: Map<string, number>): number => log(counts.get(phrase.use) ?? 0);
        const signs = {
            phonetic: phrase.hasPhonetic,
            marked: phrase.isMarked,
            isGloss: Number(asGloss.has(phrase.use)),
            asGloss: logIn(asGloss),
            inGlosses: logIn(inGlosses),
            isInDefinitions: Number(inDefinitions.has(phrase.use)),
            inDefinitions: logIn(inDefinitions),
            variants: logIn(sameUse),
            longerPhrases: logIn(asOpening),
            ...signsOfMeaning(phrase),
            ...signsOfWords(phrase),
        };
        return { word: phrase.word, signs };
    });
}
