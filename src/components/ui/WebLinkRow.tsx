import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import ActionRow from '@/components/ui/ActionRow';
import Icon from '@/components/ui/Icon';
import { linkProps } from '@/components/ui/link-props';
import { useNotify } from '@/context/notice-context';

// A link that opens in the user's browser.

/** A row for a `RowGroup`. It shows the address, for those who would rather use a computer. */
export default function WebLinkRow({ label, url }: { label: string; url: string }): ReactNode {
    const notify = useNotify();
    return (
        <ActionRow
            label={label}
            detail={url.replace(/^https:\/\//, '')}
            end={<Icon name="open-in-new" size={20} tone="brand" />}
            {...linkProps(() => openURL(url).catch(() => notify('linkNotOpened')))}
        />
    );
}
