import { useActionSheet } from '@expo/react-native-action-sheet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/styles/palette';

// Asks before something is destroyed, in an action sheet.

type Question = { title: string; message?: string; verb: string };

const SHEET_RADIUS = 16;
const SHEET_MAX_WIDTH = 480;

/** The function that asks. It gives true for the destructive verb, and false at once while a sheet is open. */
export function useConfirmation(): (question: Question) => Promise<boolean> {
    const { showActionSheetWithOptions } = useActionSheet();
    const { t } = useTranslation();
    const palette = usePalette();
    const { bottom } = useSafeAreaInsets();
    const isOpen = useRef(false);

    return async ({ title, message, verb }) => {
        if (isOpen.current) {
            return false;
        }
        isOpen.current = true;
        const choice = await new Promise<number | undefined>((resolve) => {
            showActionSheetWithOptions(
                {
                    title,
                    message,
                    options: [verb, t('app.cancel')],
                    destructiveButtonIndex: 0,
                    cancelButtonIndex: 1,
                    // iOS shows its own sheet; the rest styles the one drawn on Android and the web.
                    useModal: true,
                    destructiveColor: palette.danger,
                    textStyle: { color: palette.ink },
                    titleTextStyle: { color: palette.ink, fontWeight: '600' },
                    messageTextStyle: { color: palette.inkQuiet, marginTop: 6 },
                    containerStyle: {
                        backgroundColor: palette.surface,
                        borderTopLeftRadius: SHEET_RADIUS,
                        borderTopRightRadius: SHEET_RADIUS,
                        paddingBottom: bottom,
                        width: '100%',
                        maxWidth: SHEET_MAX_WIDTH,
                        alignSelf: 'center',
                    },
                },
                resolve,
            );
        });
        isOpen.current = false;
        return choice === 0;
    };
}
