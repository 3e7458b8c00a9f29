import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '@/components/ui/ActionRow';
import Icon from '@/components/ui/Icon';
import { linkProps } from '@/components/ui/link-props';
import { useNotify } from '@/context/notice-context';

// The way to ECDICT's home, which opens in the user's browser.

const ADDRESS = 'github.com/skywind3000/ECDICT';

/** A row for a `RowGroup`. It shows the address, for those who download on a computer. */
export default function EcdictLink(): ReactNode {
    const { t } = useTranslation();
    const notify = useNotify();
    return (
        <ActionRow
            label={t('about.website')}
            detail={ADDRESS}
            end={<Icon name="open-in-new" size={20} tone="brand" />}
            {...linkProps(() => openURL(`https://${ADDRESS}`).catch(() => notify('linkNotOpened')))}
        />
    );
}
