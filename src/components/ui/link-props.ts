// On the web, Pressable leaves a link's Enter key to the browser, which acts only on real anchors.

type LinkProps = { role: 'link'; onPress(): void; onKeyDown(event: object): void };

/** The props that make a Pressable a link, for fingers and for keyboards. */
export function linkProps(onPress: () => void): LinkProps {
    return { role: 'link', onPress, onKeyDown: (event) => 'key' in event && event.key === 'Enter' && onPress() };
}
