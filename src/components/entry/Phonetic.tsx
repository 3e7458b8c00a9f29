import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { IPA_FONT } from '@/styles/fonts';

// How a word sounds, in the one font that is sure to have the letters.

/** The phonetic between slashes; nothing without one. */
export default function Phonetic({ ipa, selectable }: { ipa: string | null; selectable?: boolean }): ReactNode {
    return ipa ? (
        <Text
            selectable={selectable}
            className="min-w-0 shrink text-body text-ink-soft"
            style={{ fontFamily: IPA_FONT }}
        >
            {`/${ipa}/`}
        </Text>
    ) : null;
}
