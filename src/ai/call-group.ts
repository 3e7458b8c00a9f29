// The AI calls that are under way, so that Settings can end them wherever they were started.

export type CallGroup = {
    /** Runs a call, which must stop when its signal aborts. */
    run<Value>(call: (signal: AbortSignal) => Promise<Value>): Promise<Value>;
    /** Aborts every call, and resolves when the last has stopped, so that none saves a note afterwards. */
    endAll(): Promise<void>;
};

/** Makes an empty group. */
export function createCallGroup(): CallGroup {
    const running = new Map<AbortController, Promise<unknown>>();
    return {
        run(call) {
            const controller = new AbortController();
            const result = call(controller.signal).finally(() => running.delete(controller));
            running.set(controller, result);
            return result;
        },
        async endAll() {
            running.forEach((_, controller) => controller.abort());
            await Promise.allSettled(running.values());
        },
    };
}
