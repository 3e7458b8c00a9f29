// expo-keep-awake's native module, as its Kotlin behaves: only the first tag sets the window's flag, and
// without an Activity a call throws before it changes the tags.

export function keepAwakeModule(surroundings) {
    function withActivity(change) {
        const { activity, wakeLocks } = surroundings();
        if (!activity) {
            throw new Error('The current activity is no longer available');
        }
        change(activity, wakeLocks);
    }
    return {
        activate: async (tag) =>
            withActivity((activity, tags) => {
                activity.keepsScreenOn ||= tags.size === 0;
                tags.add(tag);
            }),
        deactivate: async (tag) =>
            withActivity((activity, tags) => {
                if (tags.delete(tag) && tags.size === 0) {
                    activity.keepsScreenOn = false;
                }
            }),
    };
}
