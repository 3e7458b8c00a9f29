import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, Text, View } from 'react-native';

import Icon, { type IconName } from '@/components/ui/Icon';

// Moves the row at which a list's entries start.

type StepProps = { icon: IconName; label: string; disabled: boolean; onPress(): void };

function Step({ icon, label, disabled, onPress }: StepProps): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            className="h-11 w-11 items-center justify-center active:opacity-50"
        >
            <Icon name={icon} size={26} tone={disabled ? 'line' : 'brand'} />
        </Pressable>
    );
}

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
            <Step
                icon="remove-circle-outline"
                label={t('job.preview.earlier')}
                disabled={row <= 1}
                onPress={() => moveTo(row - 1)}
            />
            <Step
                icon="add-circle-outline"
                label={t('job.preview.later')}
                disabled={row >= lastRow}
                onPress={() => moveTo(row + 1)}
            />
        </View>
    );
}
