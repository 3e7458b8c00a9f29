import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import Button from '@/components/ui/Button';
import ProgressBar from '@/components/ui/ProgressBar';
import { upgradeOf } from '@/i18n/dictionary-text';
import type { Upgrade } from '@/models/dictionary-store';

// Why a dictionary can't be searched yet, on its card.

/** The upgrade's progress, or what stopped it. */
export default function UpgradeStatus({ upgrade, onRetry }: { upgrade: Upgrade; onRetry(): void }): ReactNode {
    const { t } = useTranslation();
    const text = upgradeOf(upgrade, t);
    const isStuck = upgrade.state === 'failed' || upgrade.state === 'needsNewerApp';
    return (
        <View className={`px-3.5 ${upgrade.state === 'failed' ? '' : 'gap-2 pb-3.5'}`}>
            <Text role="status" className={`text-caption ${isStuck ? 'text-danger' : 'text-ink-soft'}`}>
                {text}
            </Text>
            {upgrade.state === 'running' ? <ProgressBar label={text} fraction={upgrade.fraction} /> : null}
            {upgrade.state === 'failed' ? <Button label={t('dictionaries.upgrade.retry')} onPress={onRetry} /> : null}
        </View>
    );
}
