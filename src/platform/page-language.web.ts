// The page's language chooses a screen reader's voice and the shapes of Chinese characters.

/** Declares the interface's language to the browser. */
export function declareLanguage(language: string): void {
    document.documentElement.lang = language;
}
