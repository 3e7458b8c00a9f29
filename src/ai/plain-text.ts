import removeMarkdown from 'remove-markdown';

// A note as it is shown: without the Markdown that models send although they are asked not to.

/**
 * What looks like markup but is a dictionary's own notation: "[ˈhæpi] (形容词)", "look <sb> up", "~ sth" and
 * the blank "____". A bracket that opens a web link is markup.
 */
const NOTATION = /\[(?![^\]\n]*\]\(https?:)|<|(?<!~)~(?!~)|_{3,}/g;

/** A private-use character stands in for each piece of notation while the Markdown is removed. */
const PLACEHOLDER = /\uF8F0(\d+)\uF8F0/g;

const BULLET = /^([ \t]*)[-*+][ \t]+(?=[^\s*-]|\*\*)/gm;

/** The text without its markup. Lists keep their numbers, and get real bullets. */
export function plainText(note: string): string {
    const kept: string[] = [];
    const guarded = note.replace(BULLET, '$1• ').replace(NOTATION, (piece) => `\uF8F0${kept.push(piece) - 1}\uF8F0`);
    return removeMarkdown(guarded, { stripListLeaders: false })
        .replace(PLACEHOLDER, (_, index: string) => kept[Number(index)] ?? '')
        .trim();
}
