import { englishDataset } from 'obscenity';

// The word list of the obscenity package, adapted to a dictionary. The three groups here are model-labelled.

/** Listed for chat filters, but they are the proper terms, which a dictionary has to give. */
const PROPER_TERMS = `anal anus bestiality ejaculate fellatio incest masturbate orgasm orgy penis porn rape scat semen
    sex vagina`;

/** Offensive in one sense, but their main sense is innocent: a bird, a name, a crack. */
const AMBIGUOUS_WORDS = `abo ass boob chink cock coon cum dick dyke fag faggot fagot homo hooker prick pussy queer retard
    spastic spook tit`;

/** Slurs that neither the package nor ECDICT's labels cover. */
const MORE_SLURS = `blackamoor chinaman chinamen chinky darkies gook gweilo jap mongoloid negress negroid nigga paki
    raghead sambo squaw towelhead`;

const wordsIn = (text: string): string[] => text.split(/\s+/);

/** Endings that keep a word offensive. */
const ENDINGS = '(?:s|(?<=[hos])es|t?(?:ed|ing|ers?)|ty|(?:head|hole|house|face)s?)?';
/** These also offend inside a compound. */
const COMPOUNDS = 'fuck|(?:bull|horse|dog|chicken|dip|ape|bat)shit|cocksuck|\\b(?:ass|dick)(?:hole|head|wipe)';

function listedWords(): string[] {
    const words: string[] = [];
    // The package has no other way to visit its entries. Nothing is removed.
    englishDataset.removePhrasesIf(({ metadata }) => {
        words.push(...(metadata ? [metadata.originalWord] : []));
        return false;
    });
    return words;
}

const SPARED = new Set([...wordsIn(PROPER_TERMS), ...wordsIn(AMBIGUOUS_WORDS)]);
const OFFENSIVE_WORDS = [...listedWords().filter((word) => !SPARED.has(word)), ...wordsIn(MORE_SLURS)];

// The package's own matcher looks for disguised words, so it takes "feckless" and "trafficker" for obscenities.
const OFFENSIVE = new RegExp(`\\b(?:${OFFENSIVE_WORDS.join('|')})${ENDINGS}\\b|${COMPOUNDS}`);
const AMBIGUOUS = new RegExp(`^(?:${wordsIn(AMBIGUOUS_WORDS).join('|')})s?$`);

/** Whether English text has a word that offends in its main sense. */
export function hasOffensiveWord(text: string): boolean {
    return OFFENSIVE.test(text.toLowerCase());
}

/** Whether the word is innocent in its main sense and offensive in another. */
export function isAmbiguousWord(word: string): boolean {
    return AMBIGUOUS.test(word.toLowerCase());
}
