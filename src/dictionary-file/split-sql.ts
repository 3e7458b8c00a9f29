// SQLite has no function that splits a text, but `json_each` reads a JSON array as rows.

/** SQL for a JSON array of the parts of an SQL text. The separator must be a character that JSON doesn't escape. */
export function splitSql(text: string, separator: string): string {
    return `'[' || replace(json_quote(${text}), '${separator}', '","') || ']'`;
}
