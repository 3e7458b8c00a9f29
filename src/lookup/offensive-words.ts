// The word list of the obscenity package, adapted to a dictionary. The three groups here are model-labelled.

/** Listed for chat filters, but they are the proper terms, which a dictionary has to give. */
const PROPER_TERMS = `anal anus bestiality ejaculate fellatio incest masturbate orgasm orgy penis porn rape scat semen
    sex vagina`;

/** Offensive in one sense, but their main sense is innocent: a bird, a name, a crack. */
const AMBIGUOUS_WORDS = `abo ass boob chink cock coon cum dick dyke fag faggot fagot homo hooker nip prick pussy queer retard
    spastic spook tit`;

/** What the package lacks, where ECDICT or CC-CEDICT gives it without a label. */
const MORE_WORDS = `blackamoor chinaman chinamen chinky coolie crap darkies faggotry gook gweilo jap mongoloid negress negroid
    nigga paki raghead retarded sambo squaw titty towelhead`;

const wordsIn = (text: string): string[] => text.split(/\s+/);

/** Endings that keep a word offensive. */
const ENDINGS = '(?:s|(?<=[hos])es|t?(?:ed|ing|ers?)|ty|(?:head|hole|house|face)s?)?';
/** Compounds and phrases, where even an ambiguous word offends. */
const COMPOUNDS = [
    'fuck',
    'cocksuck',
    '(?:bull|horse|dog|chicken|dip|ape|bat)shit',
    '\\b(?:ass|dick)-?(?:hole|head|wipe)',
    "(?:in the|['’]s|kiss|kick|smart)[ -]ass\\b",
].join('|');

function listedWords(): string[] {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it takes a frame, which launch can't spare
    const { englishDataset } = require('obscenity') as typeof import('obscenity');
    const words: string[] = [];
    // The package has no other way to visit its entries. Nothing is removed.
    englishDataset.removePhrasesIf(({ metadata }) => {
        words.push(...(metadata ? [metadata.originalWord] : []));
        return false;
    });
    return words;
}

const SPARED = new Set([...wordsIn(PROPER_TERMS), ...wordsIn(AMBIGUOUS_WORDS)]);

// The package's own matcher looks for disguised words, so it takes "feckless" and "trafficker" for obscenities.
function offensivePattern(): RegExp {
    const words = [...listedWords().filter((word) => !SPARED.has(word)), ...wordsIn(MORE_WORDS)];
    return new RegExp(`\\b(?:${words.join('|')})${ENDINGS}\\b|${COMPOUNDS}`);
}

let offensive: RegExp | undefined;
const AMBIGUOUS = new RegExp(`\\b(?:${wordsIn(AMBIGUOUS_WORDS).join('|')})s?\\b`);

/** Whether English text has a word that offends in its main sense. */
export function hasOffensiveWord(text: string): boolean {
    return (offensive ??= offensivePattern()).test(text.toLowerCase());
}

/** Whether English text has a word that is innocent in its main sense and offensive in another. */
export function hasAmbiguousWord(text: string): boolean {
    return AMBIGUOUS.test(text.toLowerCase());
}
