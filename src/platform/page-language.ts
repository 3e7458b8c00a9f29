// Only a web page has a language to declare.

/** Does nothing on a phone. */
export function declareLanguage(_language: string): void {}
