import type { Arrival } from '@/models/other-apps';

// Reads an address or a shared text from another app. Nothing in either is trusted.

const LOOKUP_LINK = /^handydictionary:\/\/lookup(?:\/|$)/i;

/** More than a lookup reads, and little enough for the search box and a file's label. */
const MAX_CHARACTERS = 200;

/** Browsers share a selection in quotes, followed by a link to it. */
const BROWSER_SELECTION = /^"([^]+)"\s+https?:\/\/\S+$/;

/** Decodes each valid run of escapes, and leaves the rest as it was typed, such as "100%". */
function decode(escaped: string): string {
    return escaped.replace(/(?:%[0-9a-f]{2})+/gi, (run) => {
        try {
            return decodeURIComponent(run);
        } catch {
            return run;
        }
    });
}

/** One short line, without control characters or marks that reverse the text. */
function oneLine(text: string): string {
    // A whole chapter can be shared. Ten times the limit leaves plenty for the white space that is dropped.
    const start = text.trimStart().slice(0, 10 * MAX_CHARACTERS);
    const line = start.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trimStart();
    return [...line].slice(0, MAX_CHARACTERS).join('').trimEnd();
}

/** The search for a shared text. */
export function arrivalOfText(text: string): Arrival {
    return { kind: 'search', query: oneLine(BROWSER_SELECTION.exec(text.trim())?.[1] ?? text) };
}

/** Many providers end the address with the file's path, and some with only a number. */
function nameIn(uri: string): string {
    const [path] = uri.split(/[?#]/);
    const name = oneLine(decode(path).replace(/^[^]*[/:]/, ''));
    return /.\.\w+$/.test(name) ? name : '';
}

/** What an address asks for, or null. `fileScheme` is how this system hands over files. */
export function arrivalOfUrl(url: string, fileScheme: 'file' | 'content'): Arrival | null {
    if (LOOKUP_LINK.test(url)) {
        // All of the rest is the text, with any "?", "#" or "/" in it.
        return { kind: 'search', query: oneLine(decode(url.replace(LOOKUP_LINK, ''))) };
    }
    return url.startsWith(`${fileScheme}://`) ? { kind: 'file', file: { uri: url, name: nameIn(url) } } : null;
}
