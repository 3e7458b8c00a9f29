import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import { usePalette } from '@/styles/palette';

// The search box. It is uncontrolled and has no `maxLength`, since either breaks pinyin composition on iOS.

type Props = {
    /** The box opens with this text. Give it a new `key` to set another. */
    initialText: string;
    /** Whether the box takes the keyboard as it opens. */
    autoFocus: boolean;
    hasText: boolean;
    onChange(text: string): void;
    onSubmit(text: string): void;
};

/**
 * The input's `defaultValue`. iOS puts that back into the box whenever the text's colour or size changes, so it
 * catches up with what was typed at those moments, and stays the same between them.
 */
function useDefaultValue(text: string): string {
    const { fontScale } = useWindowDimensions();
    const look = `${usePalette().ink} ${fontScale}`;
    const [applied, setApplied] = useState({ look, text });
    if (applied.look !== look) {
        setApplied({ look, text });
    }
    return applied.text;
}

/** The box, with its clear button. */
export default function QueryBox({ initialText, autoFocus, hasText, onChange, onSubmit }: Props): ReactNode {
    const { t } = useTranslation();
    const palette = usePalette();
    const input = useRef<TextInput>(null);
    const [isFocused, setFocused] = useState(false);
    const [text, setText] = useState(initialText);
    const defaultValue = useDefaultValue(text);

    function change(typed: string): void {
        setText(typed);
        onChange(typed);
    }

    function clear(): void {
        input.current?.clear();
        input.current?.focus();
        change('');
    }

    return (
        <View
            className={`mx-4 mt-1 flex-row items-center rounded-field border bg-field pl-3 ${isFocused ? 'border-brand' : 'border-field-line'}`}
        >
            <Icon name="search" tone={isFocused ? 'brand' : 'inkQuiet'} />
            <TextInput
                ref={input}
                testID="query-input"
                role="searchbox"
                aria-label={t('search.box')}
                placeholder={t('search.placeholder')}
                placeholderTextColor={palette.inkQuiet}
                cursorColor={palette.brand}
                defaultValue={defaultValue}
                autoFocus={autoFocus}
                // Never on while typing: Android would select all at the next layout, and a key would wipe it.
                selectTextOnFocus={hasText && !isFocused}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
                enterKeyHint="search"
                enablesReturnKeyAutomatically
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                onChangeText={change}
                onSubmitEditing={(event) => onSubmit(event.nativeEvent.text)}
                className="min-h-12 min-w-0 flex-1 p-2 text-input text-ink"
            />
            {hasText ? <IconButton name="cancel" size={20} label={t('search.clear')} onPress={clear} /> : null}
        </View>
    );
}
