import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Senses, { type SensesProps } from '@/components/entry/Senses';
import MoreRow from '@/components/ui/MoreRow';
import RowGroup from '@/components/ui/RowGroup';
import TitledBlock from '@/components/ui/TitledBlock';
import type { Sense } from '@/models/entry-detail';

// A block of definitions. A very long one shows its start, so that it is quick to draw and to scroll past.

/** About a screenful of English. */
const FIRST_CHARACTERS = 1000;

/** The senses that start within the first characters. */
function firstOf(senses: Sense[]): Sense[] {
    let characters = 0;
    const last = senses.findIndex(({ text }) => (characters += text.length) >= FIRST_CHARACTERS);
    return last < 0 ? senses : senses.slice(0, last + 1);
}

/** The Chinese or the English definitions; nothing where there are none. */
export default function Definitions({ language, senses, onWord }: SensesProps): ReactNode {
    const { t } = useTranslation();
    const [showsAll, setShowsAll] = useState(false);
    if (senses.length === 0) {
        return null;
    }
    const shown = showsAll ? senses : firstOf(senses);
    return (
        <TitledBlock title={t(`entry.${language}`)} hint={onWord && t('entry.tapHint')}>
            <RowGroup>
                <View className="px-3.5 py-3">
                    <Senses language={language} senses={shown} onWord={onWord} />
                </View>
                {shown.length < senses.length ? (
                    <MoreRow label={t('entry.allDefinitions')} onPress={() => setShowsAll(true)} />
                ) : null}
            </RowGroup>
        </TitledBlock>
    );
}
