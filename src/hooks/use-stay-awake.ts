import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// Keeps the screen on during long work.
//
// Android's module sets the window's flag only for its first tag, and keeps a tag that is dropped while the
// Activity is being recreated. `useKeepAwake` would then never set the flag on the new window. So there is one
// fixed tag, and it is dropped before each activation.

const TAG = 'long work';

/** Both calls fail while there is no Activity, and in a browser without wake locks. */
const ignore = (): void => {};

/** Keeps the screen on while `isNeeded`. Use it in one place only. */
export function useStayAwake(isNeeded: boolean): void {
    useEffect(() => {
        let isCurrent = true;
        async function apply(): Promise<void> {
            await deactivateKeepAwake(TAG).catch(ignore);
            if (isNeeded && isCurrent) {
                await activateKeepAwakeAsync(TAG).catch(ignore);
            }
        }
        void apply();
        // A mount can come before its Activity is resumed, and a browser drops the lock of a hidden page.
        const returns = AppState.addEventListener('change', (state) => state === 'active' && void apply());
        return () => {
            isCurrent = false;
            returns.remove();
            deactivateKeepAwake(TAG).catch(ignore);
        };
    }, [isNeeded]);
}
