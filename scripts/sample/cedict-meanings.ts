import { hasAmbiguousWord, hasOffensiveWord } from '@/lookup/offensive-words';

// Turns the English lines of a CC-CEDICT entry into meanings that a learner can read.

const HAN = String.raw`\p{Script=Han}`;
/** A Chinese word in English text: 兩|两[liang3], 的士[di1 shi4] or 兩|两. The group is its simplified form. */
const REFERENCE = String.raw`(?:[^\s|(\["]+\|)?((?=[^\s\[]*${HAN})[\w${HAN}，、·〇○]+)(?: ?\[[^\]]*\])?`;

const POINTER = String.raw`(?:(?:[\w.-]+ ){0,2}(?:variant|form) of|see(?: also)?|same as|abbr\. (?:for|of|to)|short for|cf\.?|also (?:written|called|known as)|used in|equivalent (?:to|of))`;
/** "variant of 乾|干[gan1]", with the comma after which a meaning may follow. */
const CROSS_REFERENCE = new RegExp(
    String.raw`(^(?:\([^()]*\) )*|[,;] )${POINTER} ${REFERENCE}(?:(?:,| or| and) ${REFERENCE})*[,;:]? ?`,
    'iu',
);
/** Measure words and other pronunciations, to the end of their line or note. */
const ASIDE = /(?:^|[,;] )(?:CL:|[\w, -]*\bpr\. |(?:Kangxi )?radical (?:number )?\d+$).*/;
const IN_NOTE = String.raw`(?:[^()]|\([^()]*\))*`;
/** A note that quotes Chinese is a cross-reference, a measure word or an example. */
const MARKUP_NOTE = new RegExp(String.raw` ?\((?:bound form|${IN_NOTE}(?:${HAN}|\[|\bpr\. )${IN_NOTE})\)`, 'gu');
const ABBREVIATION_OF = /^(?:informal )?abbr\. (?:for|of) /;
const REFERENCES = new RegExp(REFERENCE, 'gu');
const BRACKETED_PINYIN = / ?\[[^\]]*\d\]/g;
/** A semicolon outside brackets. */
const BETWEEN_GLOSSES = /; (?![^()]*\))/;
const COARSE_LABEL = /\b(?:vulgar|derog|offensive|pejorative|slang|taboo|coll\.|curse)/;
/** An entry about one of these uses an ambiguous word in its coarse sense. */
const COARSE_TOPIC =
    /\b(?:penis|vagina|vulva|genital|breast|nipple|buttock|butt|anus|prostitute|gay|homosexual|lesbian)s?\b/;

function withoutMarkup(line: string): string {
    return line
        .replace(MARKUP_NOTE, '')
        .trim()
        .replace(ASIDE, '')
        .replace(CROSS_REFERENCE, '$1')
        .replace(ABBREVIATION_OF, '')
        .replace(REFERENCES, '$1')
        .replace(BRACKETED_PINYIN, '')
        .replace(/\s+/g, ' ')
        .replace(/^[ ,;]+|[ ,;]+$/g, '');
}

/** What is left of "(Tw) see 某某" is a label with no meaning. */
const isBareLabel = (meaning: string): boolean => /^(?:\(\S*\) ?)*$/.test(meaning);

/** The entry's meanings, without markup, cross-references, slurs and obscenities. There may be none. */
export function meaningsOf(lines: string[]): string[] {
    const isCoarseEntry = lines.some((line) => COARSE_TOPIC.test(line) || hasOffensiveWord(line));
    return lines
        .map((line) => {
            const isCoarse = isCoarseEntry || COARSE_LABEL.test(line);
            return withoutMarkup(line)
                .split(BETWEEN_GLOSSES)
                .filter((gloss) => !hasOffensiveWord(gloss) && !(isCoarse && hasAmbiguousWord(gloss)))
                .join('; ');
        })
        .filter((meaning) => !isBareLabel(meaning));
}

/** The simplified word that the entry is another way to write or say, if its first line names one. */
export function referenceOf([line]: string[]): string | null {
    const match = CROSS_REFERENCE.exec(line);
    return match && !/used in/i.test(match[0]) ? match[2] : null;
}
