import { useDeferredValue, type ReactNode } from 'react';
import { Text } from 'react-native';

// English text in which a tap on a word looks it up.

/** Two or more Latin letters, with any apostrophes and hyphens inside: "one's", "well-known", "café". */
const WORD = /([A-Za-zÀ-ÖØ-öø-ɏ](?:['’-]?[A-Za-zÀ-ÖØ-öø-ɏ])+)/;

/** Each word is a native text node, so a line of a user's list that runs on for pages stays plain. */
const MAX_TAPPABLE_CHARACTERS = 5000;

/** Without a handler for it, the long press that selects text would also count as a tap when the finger lifts. */
function leaveToSelection(): void {}

/** The children of a `Text`. The first frame has plain text, so that making the words tappable delays nothing. */
export default function TappableText({ text, onWord }: { text: string; onWord(word: string): void }): ReactNode {
    const isTappable = useDeferredValue(true, false);
    if (!isTappable || text.length > MAX_TAPPABLE_CHARACTERS) {
        return text;
    }
    // The pattern's group puts the words at the odd places.
    return text.split(WORD).map((piece, index) =>
        index % 2 === 0 ? (
            piece
        ) : (
            // A pressable Text is a link unless it has a role, and screen readers stop at every link of a sentence.
            <Text key={index} role="none" onPress={() => onWord(piece)} onLongPress={leaveToSelection}>
                {piece}
            </Text>
        ),
    );
}
