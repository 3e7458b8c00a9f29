import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import Card from '@/components/ui/Card';
import Page from '@/components/ui/Page';
import RowGroup from '@/components/ui/RowGroup';
import TitledBlock from '@/components/ui/TitledBlock';
import WebLinkRow from '@/components/ui/WebLinkRow';
import { useServices } from '@/context/services-context';
import { ECDICT_LICENCE } from '@/models/ecdict-licence';

// The version, the credits, and ECDICT's licence.

/** The About screen. */
export default function AboutScreen(): ReactNode {
    const { t } = useTranslation();
    const { version } = useServices();
    return (
        <Page>
            <View className="gap-1 px-2 pt-2">
                <Text role="heading" aria-level={2} className="text-center text-heading font-bold text-ink">
                    {t('app.name')}
                </Text>
                <Text selectable className="text-center text-caption text-ink-quiet">
                    {t('about.version', { version })}
                </Text>
                <Text className="pt-1 text-center text-body text-ink-soft">{t('about.promise')}</Text>
            </View>
            <TitledBlock title={t('about.data')}>
                <RowGroup>
                    <View className="gap-3 p-3.5">
                        <Text className="text-body text-ink">{t('about.ecdict')}</Text>
                        <Text className="text-body text-ink">{t('about.ecdictSample')}</Text>
                    </View>
                    <WebLinkRow label={t('about.website')} url="https://github.com/skywind3000/ECDICT" />
                </RowGroup>
                <RowGroup>
                    <Text className="p-3.5 text-body text-ink">{t('about.cedict')}</Text>
                    <WebLinkRow label={t('about.cedictWebsite')} url="https://cc-cedict.org" />
                    <WebLinkRow label={t('about.cedictLicence')} url="https://creativecommons.org/licenses/by-sa/4.0" />
                </RowGroup>
            </TitledBlock>
            <TitledBlock title={t('about.credits')}>
                <Card>
                    <Text className="text-body text-ink">{t('about.creditsText')}</Text>
                </Card>
            </TitledBlock>
            <TitledBlock title={t('about.licence')}>
                <Card>
                    <Text selectable lang="en" className="text-caption text-ink-soft">
                        {ECDICT_LICENCE}
                    </Text>
                </Card>
            </TitledBlock>
        </Page>
    );
}
