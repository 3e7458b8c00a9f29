import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { loadAsync } from 'expo-font';

// The two bundled fonts. Each is imported by its path, so that its siblings stay out of the bundle.

/** For phonetics: not every phone's own font has the IPA letters. */
export const IPA_FONT = 'NotoSans_400Regular';

/** Never rejects: the app still works in the system's font. */
export function loadFonts(): Promise<void> {
    return loadAsync({ [IPA_FONT]: NotoSans_400Regular, ...MaterialIcons.font }).catch(() => undefined);
}
