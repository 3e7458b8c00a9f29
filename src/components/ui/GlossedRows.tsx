import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import RowGroup from '@/components/ui/RowGroup';
import type { ChineseRow } from '@/models/chinese';
import type { Glossed } from '@/models/glossed';

// Headwords with their one-line glosses. A row is one line, so that many fit above the keyboard.

type ListedWord = Glossed & Partial<ChineseRow>;

type Props = {
    rows: ListedWord[];
    rowTestID?: string;
    onOpen(word: string): void;
    /** One more row, after the words. */
    children?: ReactNode;
};

/** "n. " or "vt.& vi. " at the start of a gloss. */
const PART_LABEL = /^(?:[a-z]+\.[ &]*)+/;

function Gloss({ gloss, match }: ListedWord): ReactNode {
    const text = gloss.slice(0, match?.[0]);
    const [label] = PART_LABEL.exec(text) ?? [''];
    return (
        <Text lang="zh-Hans" numberOfLines={1} className="min-w-0 grow basis-36 text-body text-ink-soft">
            {label ? <Text className="text-ink-quiet">{label}</Text> : null}
            {text.slice(label.length)}
            {match ? (
                <Text testID="matching-sense" className="font-semibold text-brand">
                    {gloss.slice(...match)}
                </Text>
            ) : null}
            {match ? gloss.slice(match[1]) : null}
        </Text>
    );
}

/** A card of headwords. The gloss drops under a headword that leaves it too little width. */
export default function GlossedRows({ rows, rowTestID, onOpen, children }: Props): ReactNode {
    return (
        <RowGroup>
            {rows.map((row) => (
                <Pressable
                    key={row.word}
                    role="button"
                    aria-label={row.gloss ? `${row.word}, ${row.gloss}` : row.word}
                    testID={rowTestID}
                    onPress={() => onOpen(row.word)}
                    className="flex-row flex-wrap items-center gap-x-3 px-3.5 py-3 active:bg-line"
                >
                    <Text className="min-w-0 shrink text-title font-semibold text-ink">{row.word}</Text>
                    {row.gloss ? <Gloss {...row} /> : null}
                </Pressable>
            ))}
            {children}
        </RowGroup>
    );
}
