import type { PageMessage, PullAnswer } from '../../types/pageMessages';

/** Put into every frame by the web view. */
declare const KeepAwakeBridge: { postMessage(data: string): void };

export const answer = (word: PullAnswer): void => KeepAwakeBridge.postMessage(word);

export const tell = (message: PageMessage): void => KeepAwakeBridge.postMessage(JSON.stringify(message));
