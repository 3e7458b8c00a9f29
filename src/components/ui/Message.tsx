import type { PropsWithChildren, ReactNode } from 'react';
import { Text, View } from 'react-native';

import Icon, { type IconName } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Palette } from '@/styles/palette';

// An empty, finished or failed state: what happened, and what to do next.

type Props = PropsWithChildren<{
    icon: IconName;
    tone?: keyof Palette;
    title: string;
    help?: string;
    /** For a message that is no news, and must not talk over the focused control. */
    isSilent?: boolean;
}>;

/** A centred message, which screen readers announce. Its children are its actions. */
export default function Message({ icon, tone, title, help, isSilent, children }: Props): ReactNode {
    useAnnouncement(isSilent ? null : title);
    return (
        <View className="items-center gap-2 px-2 pt-4">
            <View className="mb-1 h-16 w-16 items-center justify-center rounded-pill bg-surface">
                <Icon name={icon} size={32} tone={tone} />
            </View>
            <View role={isSilent ? undefined : 'status'} className="w-full gap-1.5">
                <Text role="heading" aria-level={2} className="text-center text-heading font-semibold text-ink">
                    {title}
                </Text>
                {help ? (
                    <Text selectable className="text-center text-body text-ink-quiet">
                        {help}
                    </Text>
                ) : null}
            </View>
            {children}
        </View>
    );
}
