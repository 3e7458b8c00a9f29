import { Directory, File, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

// The app's copies of the user's files: the only ones that it ever moves or deletes. iOS puts a copy of each
// picked or opened file in an inbox. The app keeps the ones in use in a folder of its cache.

const copiesFolder = (): Directory => new Directory(Paths.cache, 'picked');

let copiesMade = 0;

/** A place for another copy. Its name is never the file's own, which another app chose. */
export function newCopy(): File {
    copiesFolder().create({ idempotent: true });
    return new File(copiesFolder(), `${Date.now()}-${copiesMade++}`);
}

function inboxes(): Directory[] {
    if (Platform.OS !== 'ios') {
        return [];
    }
    return [Paths.document, new Directory(Paths.document.parentDirectory, 'tmp')]
        .flatMap((folder) => folder.list())
        .filter((item): item is Directory => item instanceof Directory && item.name.endsWith('Inbox'));
}

/** iOS names one file with and without /private, and escapes its name in more than one way. */
const pathOf = (uri: string): string =>
    decodeURIComponent(uri)
        .replace(/^file:\/\/(\/private)?/, '')
        .normalize();

const isWithin = (uri: string, item: File | Directory): boolean =>
    `${pathOf(uri)}/`.startsWith(pathOf(item.uri).replace(/\/?$/, '/'));

/**
 * Moves a file out of an inbox, where the next file of that name could replace it, and gives its new place.
 * Null for a file that is anywhere else, which is the user's original.
 */
export function takeFromInbox(file: File): File | null {
    if (!inboxes().some((inbox) => isWithin(file.uri, inbox))) {
        return null;
    }
    const copy = newCopy();
    file.moveSync(copy);
    return copy;
}

/** Removes the copies that the app's last run left, but not a file that it is being opened with now. */
export async function removeLeftCopies(): Promise<void> {
    if (copiesFolder().exists) {
        copiesFolder().delete();
    }
    const launchUrl = getLinkingURL();
    inboxes()
        .flatMap((inbox) => inbox.list())
        .filter((item) => !(launchUrl?.startsWith('file:') && isWithin(launchUrl, item)))
        .forEach((item) => item.delete());
}
