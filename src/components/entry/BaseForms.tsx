import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import Marks from '@/components/entry/Marks';
import Phonetic from '@/components/entry/Phonetic';
import Senses from '@/components/entry/Senses';
import Icon from '@/components/ui/Icon';
import RowGroup from '@/components/ui/RowGroup';
import type { BaseForm } from '@/models/entry-detail';

// The words that an entry is a form of: a card with all that the base has, or one quiet line for an unlikely one.

type BaseProps = { base: BaseForm; onOpen(word: string): void };

/** "plural of aid", or "past of encounter (or past participle)". */
function relationOf({ word, kinds }: BaseForm, t: TFunction): string {
    const [kind = t('entry.anyForm'), ...others] = kinds.map((one) => t(`entry.form.${one}`).toLowerCase());
    return others.length > 0
        ? t('entry.formsOf', { word, kind, others: others.join(t('entry.or')) })
        : t('entry.formOf', { word, kind });
}

function BaseCard({ base, onOpen }: BaseProps): ReactNode {
    const { t } = useTranslation();
    const { word, phonetic, stars, oxford, tags, chinese, gloss } = base;
    const relation = relationOf(base, t);
    return (
        <RowGroup testID="base-card">
            <Pressable
                role="button"
                aria-label={phonetic ? `${relation} /${phonetic}/` : relation}
                onPress={() => onOpen(word)}
                className="min-h-11 flex-row items-center gap-1 py-2.5 pr-2 pl-3.5 active:bg-line"
            >
                <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
                    <Text className="min-w-0 shrink text-body font-semibold text-brand">{relation}</Text>
                    <Phonetic ipa={phonetic} />
                </View>
                <Icon name="chevron-right" />
            </Pressable>
            {gloss ? (
                <View className="gap-2.5 px-3.5 py-3">
                    <Senses
                        language="chinese"
                        senses={chinese.length > 0 ? chinese : [{ part: null, field: null, text: gloss }]}
                    />
                    <Marks stars={stars} oxford={oxford} tags={tags} />
                </View>
            ) : null}
        </RowGroup>
    );
}

function BaseFootnote({ base, onOpen }: BaseProps): ReactNode {
    const { t } = useTranslation();
    const line = t('entry.alsoFormOf', { relation: relationOf(base, t) });
    return (
        <Pressable
            role="button"
            aria-label={line}
            onPress={() => onOpen(base.word)}
            className="-my-3 min-h-11 flex-row items-center px-1 active:opacity-60"
        >
            <Text className="min-w-0 shrink text-caption text-ink-quiet">{line}</Text>
            <Icon name="chevron-right" size={18} />
        </Pressable>
    );
}

type Props = Pick<BaseProps, 'onOpen'> & { bases: BaseForm[]; placement: BaseForm['placement'] };

/** Those of the bases that belong at this place on the page. */
export default function BaseForms({ bases, placement, onOpen }: Props): ReactNode {
    const Base = placement === 'footnote' ? BaseFootnote : BaseCard;
    return bases
        .filter((base) => base.placement === placement)
        .map((base) => <Base key={base.word} base={base} onOpen={onOpen} />);
}
