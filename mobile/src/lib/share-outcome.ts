/**
 * What became of a text that was handed to another app. `opened` is all that
 * Android and links can tell; `unavailable` asks for another way to send it.
 */
export type ShareOutcome = 'shared' | 'opened' | 'cancelled' | 'unavailable';
