export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { small: 6, medium: 10, large: 16, round: 24 };

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;
/** Text and sheets stop growing here, for landscape and tablets. */
export const MAX_CONTENT_WIDTH = 640;

export const font = { regular: 'Rubik-Regular', strong: 'Rubik-SemiBold' };
export const fontSize = { small: 13, body: 15, large: 17, title: 24 };
