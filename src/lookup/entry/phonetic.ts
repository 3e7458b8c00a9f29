// Shows a stored phonetic in IPA.

/** ECDICT writes four IPA letters with Cyrillic, Greek or ASCII stand-ins. */
export function toIpa(phonetic: string): string {
    return phonetic
        .trim()
        .replace(/^\/([^/]*)\/$|^\[([^[\]]*)\]$/, '$1$2')
        .replace(/\u04d9/g, 'ə')
        .replace(/[\u0454\u03b5]/g, 'ɛ')
        .replace(/\^/g, 'ɡ')
        .replace(/\\+/g, 'ɜ');
}
