// How an adapter says that storage has run out, whatever language the system reported it in.

/** Keeps the words of the error that it stands for. */
export class DiskFullError extends Error {
    constructor(cause: unknown) {
        super((cause as Error | null)?.message ?? String(cause));
    }
}
