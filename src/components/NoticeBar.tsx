import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NoticeName } from '@/context/notice-context';
import { useAnnouncement } from '@/hooks/use-announcement';

// A passing notice over the foot of the screen, above the keyboard. Taps go through it.

/** The notice, if there is one. */
export default function NoticeBar({ notice }: { notice: NoticeName | null }): ReactNode {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const text = notice && t(`notice.${notice}`);
    useAnnouncement(text);
    if (!text) {
        return null;
    }
    return (
        <KeyboardStickyView
            offset={{ opened: bottom }}
            style={{ position: 'absolute', left: 0, right: 0, bottom, pointerEvents: 'none' }}
        >
            <View role="alert" className="m-4 rounded-card bg-ink p-3.5">
                <Text className="text-body text-canvas">{text}</Text>
            </View>
        </KeyboardStickyView>
    );
}
