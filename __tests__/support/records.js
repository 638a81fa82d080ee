const minutesAgo = minutes => new Date(Date.now() - minutes * 60_000).toISOString();

export const bookmark = (url, title) => ({ id: url, url, title, createdAt: minutesAgo(9), updatedAt: minutesAgo(9) });

export const visit = (url, title, age = 0, visitCount = 1) => ({
    id: url,
    url,
    title,
    visitCount,
    lastVisitedAt: minutesAgo(age),
});

/** The last one is the active tab. */
export const savedTabs = urls =>
    urls.map((url, position) => ({
        id: `tab${position}`,
        url,
        title: `Tab ${position}`,
        faviconUri: null,
        incognito: false,
        position,
        lastActiveAt: minutesAgo(urls.length - position),
        scrollY: 0,
    }));
