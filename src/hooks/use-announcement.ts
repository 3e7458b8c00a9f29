import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Tells screen-reader users about a change that happens away from their focus.

/** Has VoiceOver or TalkBack say `text` whenever it changes. Browsers listen to `role="status"` instead. */
export function useAnnouncement(text: string | null): void {
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
}
