import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Text, View } from 'react-native';

import IconButton from '@/components/ui/IconButton';

// Moves the row at which a list's entries start.

type Props = { row: number; lastRow: number; onChange(row: number): void };

/** A row for a `RowGroup`, with a button for each direction. */
export default function FirstRowStepper({ row, lastRow, onChange }: Props): ReactNode {
    const { t } = useTranslation();

    function moveTo(next: number): void {
        onChange(next);
        AccessibilityInfo.announceForAccessibility(t('job.preview.firstRow', { row: next }));
    }

    return (
        <View className="flex-row items-center py-1 pr-1 pl-3.5">
            <Text role="status" className="min-w-0 flex-1 text-body text-ink">
                {t('job.preview.firstRow', { row })}
            </Text>
            <IconButton
                tone="brand"
                name="remove-circle-outline"
                label={t('job.preview.earlier')}
                disabled={row <= 1}
                onPress={() => moveTo(row - 1)}
            />
            <IconButton
                tone="brand"
                name="add-circle-outline"
                label={t('job.preview.later')}
                disabled={row >= lastRow}
                onPress={() => moveTo(row + 1)}
            />
        </View>
    );
}
