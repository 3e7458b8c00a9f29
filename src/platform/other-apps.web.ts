import type { OtherApps } from '@/models/other-apps';

// Other apps hand nothing to a web page.

/** Makes one that never reports an arrival. */
export function connectOtherApps(): OtherApps {
    return {
        watch: () => () => {},
        accept() {
            throw new Error('No file arrives in a browser.');
        },
        decline() {},
    };
}
