import { hasOffensiveWord } from '@/lookup/offensive-words';

// Slurs and obscenities open when typed, but are never offered.

/** How WordNet, the source of the English definitions, marks them. */
const DEFINITION_MARKS = [
    '(ethnic slur)',
    '(offensive ',
    'offensive term',
    'offensive name',
    'obscene term',
    'obscene word',
    'vulgar slang',
    'insulting term',
];

/** "Usage: offensive". As a line with a field label, it stays out of glosses. */
const USAGE_LINE = '\n[用法] 冒犯语';

/**
 * SQL for what to append to the meaning of the `stardict` row `entry`, so that `isOffensive` sees a mark that only
 * the English definition has. The mark counts when it is on the word's only sense.
 */
export const USAGE_NOTE = `iif(entry.definition <> '' AND NOT instr(entry.definition, char(10))
    AND (${DEFINITION_MARKS.map((mark) => `instr(entry.definition, '${mark}')`).join(' OR ')}), '${USAGE_LINE}', '')`;

/** A quick test that spares most rows the patterns below. */
const MARK_CHARACTERS = /[蔑粗忌贬侮冒卑鄙鬼]/;
/** The first sense with its labels, whose brackets may hold commas. */
const FIRST_SENSE = /^(?:[<〈[(（][^>〉\])）\n]*|[^,;，；\n])*/;
/** Labels such as <蔑> and [粗俗语]. Round brackets also hold optional words: (粗)花呢 is tweed. */
const TABOO_LABEL =
    /[<〈[、, ][英美]?(?:[蔑粗忌卑鄙]|侮辱|轻蔑|粗俚|粗俗语|鄙俗语|禁忌语|蔑语)[>〉\]]|[（(](?:粗俚|俚蔑)/;
const NAMED_SLUR = /蔑称|轻蔑.{0,4}称呼|[污侮][蔑辱].{0,6}用语|冒犯语|[白黑洋本国]鬼子/;
/** 贬 alone only means "disapproving", as in "nosey". */
const PEJORATIVE_FOR_A_PEOPLE = /^(?=.*贬).*(?:[黑白国]人|犹太|同性恋|[^巴下]佬)/;

function hasOffensiveLabel(meaning: string): boolean {
    if (!MARK_CHARACTERS.test(meaning)) {
        return false;
    }
    const sense = FIRST_SENSE.exec(meaning)?.[0] ?? '';
    return (
        meaning.endsWith(USAGE_LINE) ||
        [TABOO_LABEL, NAMED_SLUR, PEJORATIVE_FOR_A_PEOPLE].some((mark) => mark.test(sense))
    );
}

/** Whether the main sense of a word or phrase is a slur or an obscenity, by the data's marks or the word list. */
export function isOffensive({ word, meaning }: { word: string; meaning: string | null }): boolean {
    return hasOffensiveWord(word) || hasOffensiveLabel(meaning ?? '');
}
