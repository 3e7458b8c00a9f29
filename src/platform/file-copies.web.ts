// A browser makes no copies of picked files.

/** There are none to remove. */
export async function removeLeftCopies(): Promise<void> {}
