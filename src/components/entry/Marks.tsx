import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import { EXAM_TAGS, type EntryDetail, type ExamTag } from '@/models/entry-detail';

// The marks that say how much a word matters: Collins stars, the Oxford badge and exam tags.

const STAR_PLACES = [1, 2, 3, 4, 5];

function isExamTag(tag: string): tag is ExamTag {
    return (EXAM_TAGS as readonly string[]).includes(tag);
}

function CollinsStars({ stars }: { stars: number }): ReactNode {
    const { t } = useTranslation();
    return (
        <View accessible role="img" aria-label={t('entry.stars', { stars })} className="mr-1 flex-row items-center">
            <Text className="mr-1 text-label text-ink-quiet">{t('entry.collins')}</Text>
            {STAR_PLACES.map((place) => (
                <Icon key={place} name={place <= stars ? 'star' : 'star-border'} size={15} tone="star" />
            ))}
        </View>
    );
}

/** Outlined, so that it reads the same on the page and on a card. */
function Badge({ label }: { label: string }): ReactNode {
    return (
        <View className="max-w-full rounded-pill border border-line px-2 py-0.5">
            <Text className="text-label text-ink-quiet">{label}</Text>
        </View>
    );
}

/** The marks on one line, which wraps; nothing where there are none. */
export default function Marks({ stars, oxford, tags }: Pick<EntryDetail, 'stars' | 'oxford' | 'tags'>): ReactNode {
    const { t } = useTranslation();
    if (stars === 0 && !oxford && tags.length === 0) {
        return null;
    }
    return (
        <View className="flex-row flex-wrap items-center gap-1.5">
            {stars > 0 ? <CollinsStars stars={stars} /> : null}
            {oxford ? <Badge label={t('entry.oxford')} /> : null}
            {tags.map((tag) => (
                <Badge key={tag} label={isExamTag(tag) ? t(`entry.tag.${tag}`) : tag} />
            ))}
        </View>
    );
}
