import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import { usePalette } from '@/styles/palette';

// The search box. It is uncontrolled and has no `maxLength`, since either breaks pinyin composition on iOS.

type Props = {
    /** The box opens with this text; an empty one takes the keyboard. Give it a new `key` to set another. */
    initialText: string;
    hasText: boolean;
    onChange(text: string): void;
    onSubmit(text: string): void;
};

/** The box, with its clear button. */
export default function QueryBox({ initialText, hasText, onChange, onSubmit }: Props): ReactNode {
    const { t } = useTranslation();
    const palette = usePalette();
    const input = useRef<TextInput>(null);
    const [isFocused, setFocused] = useState(false);

    function clear(): void {
        input.current?.clear();
        input.current?.focus();
        onChange('');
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
                defaultValue={initialText}
                autoFocus={initialText === ''}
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
                onChangeText={onChange}
                onSubmitEditing={(event) => onSubmit(event.nativeEvent.text)}
                className="min-h-12 min-w-0 flex-1 p-2 text-input text-ink"
            />
            {hasText ? <IconButton name="cancel" size={20} label={t('search.clear')} onPress={clear} /> : null}
        </View>
    );
}
