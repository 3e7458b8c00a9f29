import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import { EXAM_TAGS, type EntryDetail, type ExamTag } from '@/models/entry-detail';
import { IPA_FONT } from '@/styles/fonts';
import { colourOfPart } from '@/styles/part-colours';

// The top of an entry: the headword, its sound, and the marks that say how much it matters.

const STAR_PLACES = [1, 2, 3, 4, 5];

function isExamTag(tag: string): tag is ExamTag {
    return (EXAM_TAGS as readonly string[]).includes(tag);
}

function CollinsStars({ stars }: { stars: number }): ReactNode {
    const { t } = useTranslation();
    return (
        <View accessible role="img" aria-label={t('entry.stars', { stars })} className="mr-1 flex-row">
            {STAR_PLACES.map((place) => (
                <Icon key={place} name={place <= stars ? 'star' : 'star-border'} size={20} tone="star" />
            ))}
        </View>
    );
}

function Badge({ label, isFilled }: { label: string; isFilled?: boolean }): ReactNode {
    return (
        <View className={`max-w-full rounded-pill px-2.5 py-1 ${isFilled ? 'bg-brand-fill' : 'bg-surface'}`}>
            <Text className={`text-caption font-medium ${isFilled ? 'text-on-fill' : 'text-ink-soft'}`}>{label}</Text>
        </View>
    );
}

/** The head of an entry, without the fields that it lacks. */
export default function EntryHead({ entry }: { entry: EntryDetail }): ReactNode {
    const { t } = useTranslation();
    const { word, phonetic, shares, stars, oxford, tags } = entry;
    return (
        <View className="gap-2.5 px-1">
            <View>
                <Text testID="headword" role="heading" selectable className="text-headword font-bold text-ink">
                    {word}
                </Text>
                {phonetic ? (
                    <Text selectable className="text-title text-ink-soft" style={{ fontFamily: IPA_FONT }}>
                        {`/${phonetic}/`}
                    </Text>
                ) : null}
            </View>
            {shares.length > 0 ? (
                <View className="flex-row flex-wrap gap-x-4">
                    {shares.map(({ part, label, percent }, index) => (
                        <Text key={index} className={`text-caption font-semibold ${colourOfPart(part)}`}>
                            {`${part ? t(`entry.part.${part}`) : label} ${percent}%`}
                        </Text>
                    ))}
                </View>
            ) : null}
            {stars > 0 || oxford ? (
                <View className="flex-row flex-wrap items-center gap-2">
                    {stars > 0 ? <CollinsStars stars={stars} /> : null}
                    {oxford ? <Badge isFilled label={t('entry.oxford')} /> : null}
                </View>
            ) : null}
            {tags.length > 0 ? (
                <View className="flex-row flex-wrap gap-2">
                    {tags.map((tag) => (
                        <Badge key={tag} label={isExamTag(tag) ? t(`entry.tag.${tag}`) : tag} />
                    ))}
                </View>
            ) : null}
        </View>
    );
}
