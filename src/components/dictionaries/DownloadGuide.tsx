import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import RowGroup from '@/components/ui/RowGroup';
import TitledBlock from '@/components/ui/TitledBlock';
import WebLinkRow from '@/components/ui/WebLinkRow';

// Tells a user without the full dictionary which file to get, and links to it.

const STEPS = ['download', 'import'] as const;

/** The two steps to the full dictionary. */
export default function DownloadGuide({ url }: { url: string }): ReactNode {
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
                <WebLinkRow label={t('dictionaries.download')} url={url} />
            </RowGroup>
        </TitledBlock>
    );
}
