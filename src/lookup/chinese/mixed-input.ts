import { hasChinese } from '@/dictionary-file/keys';

// Takes apart input that has both Chinese and English: T恤, or "reluctant adj. 不愿意的".

export type MixedInput = {
    /** All of it as one term, without spaces, labels and the marks around it. */
    term: string;
    /** The first English word or phrase, which may be one that was pasted with its gloss. */
    english: string | null;
    /** The term without its English. */
    gloss: string;
};

/** A phonetic, a field or a part of speech: /əˈbændən/, [医], "vt.". */
const LABELS =
    /\/[^/\u3400-\u9fff]+\/|\[[^\]]*\](?=.*[\u3400-\u9fff])|\b(?:n|v[ti]?|a|ad[jv]?|prep|pron|conj|num|int)\.(?![a-z.])/g;
const LETTER = 'a-z\u00e0-\u00ff';
/** A single letter counts only at the start, before a space. Elsewhere it is part of a Chinese word: 维生素C. */
const ENGLISH = new RegExp(`[${LETTER}][${LETTER}' -]*[${LETTER}]|^[a-z](?= )`, 'g');
/** Textbooks end phrases with a placeholder that headwords lack: "take care of sb." */
const PLACEHOLDER = / (?:doing |do )?(?:sb|sth)$/;
const LIST_NUMBER = /^\d+[.、)] *(?!\d)/;
const MARKS_AROUND = /^[^a-z0-9\u3007\u3400-\u9fff\ud800-\udfff]+|[^a-z0-9\u3007\u3400-\u9fff\ud800-\udfff]+$/g;

function asTerm(text: string): string {
    return text.replace(MARKS_AROUND, '').replace(/ /g, '');
}

/** The parts of a normalised query that has Chinese in it. */
export function readMixedInput(query: string): MixedInput {
    const unlabelled = query.replace(LIST_NUMBER, '').replace(LABELS, ',');
    const text = hasChinese(unlabelled) ? unlabelled : query;
    return {
        term: asTerm(text),
        english: text.match(ENGLISH)?.[0].replace(PLACEHOLDER, '') ?? null,
        gloss: asTerm(text.replace(ENGLISH, ',')),
    };
}
