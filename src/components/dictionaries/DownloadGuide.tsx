import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import EcdictLink from '@/components/dictionaries/EcdictLink';
import RowGroup from '@/components/ui/RowGroup';
import TitledBlock from '@/components/ui/TitledBlock';

// Tells a newcomer which ECDICT file to get, and where.

const STEPS = ['download', 'import'] as const;

/** The two steps to the full dictionary. */
export default function DownloadGuide(): ReactNode {
    const { t } = useTranslation();
    return (
        <TitledBlock title={t('dictionaries.guide')} footnote={t('dictionaries.guideMore')}>
            <RowGroup>
                <View className="gap-2 p-3.5">
                    {STEPS.map((step, index) => (
                        <View key={step} className="flex-row gap-3">
                            <Text className="text-body font-semibold text-brand">{index + 1}</Text>
                            <Text selectable className="min-w-0 flex-1 text-body text-ink">
                                {t(`dictionaries.guideSteps.${step}`)}
                            </Text>
                        </View>
                    ))}
                </View>
                <EcdictLink />
            </RowGroup>
        </TitledBlock>
    );
}
