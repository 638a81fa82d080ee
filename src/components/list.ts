import { gap } from '../theme';

/** What the lists of cards share. The content grows so that an empty state can sit in the middle. */
export const cardList = {
    keyboardShouldPersistTaps: 'handled',
    initialNumToRender: 14,
    contentContainerStyle: { flexGrow: 1, paddingVertical: gap.sm },
} as const;
