import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import RowGroup from '@/components/ui/RowGroup';
import type { Glossed } from '@/models/glossed';

// Headwords with their one-line glosses. A row is one line, so that many fit above the keyboard.

type Props = { rows: Glossed[]; rowTestID?: string; onOpen(word: string): void };

/** A card of headwords. The gloss drops under a headword that leaves it too little room. */
export default function GlossedRows({ rows, rowTestID, onOpen }: Props): ReactNode {
    return (
        <RowGroup>
            {rows.map(({ word, gloss }) => (
                <Pressable
                    key={word}
                    role="button"
                    aria-label={gloss ? `${word}, ${gloss}` : word}
                    testID={rowTestID}
                    onPress={() => onOpen(word)}
                    className="flex-row flex-wrap items-center gap-x-3 px-3.5 py-3 active:bg-line"
                >
                    <Text className="min-w-0 shrink text-title font-semibold text-ink">{word}</Text>
                    {gloss ? (
                        <Text
                            lang="zh-Hans"
                            numberOfLines={1}
                            className="min-w-0 grow basis-40 text-body text-ink-quiet"
                        >
                            {gloss}
                        </Text>
                    ) : null}
                </Pressable>
            ))}
        </RowGroup>
    );
}
