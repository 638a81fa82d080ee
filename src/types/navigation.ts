import type { Bookmark } from './data';

export type Routes = {
    Browser: undefined;
    Tabs: undefined;
    Bookmarks: undefined;
    History: undefined;
    Reader: undefined;
    Settings: undefined;
    SiteRules: undefined;
    Language: undefined;
    ClearData: undefined;
    About: undefined;
    EditBookmark: { bookmark: Bookmark };
    EditAddress: { setting: 'homeUrl' | 'searchTemplate' };
    KeepAwake: undefined;
    Menu: undefined;
};

declare global {
    namespace ReactNavigation {
        interface RootParamList extends Routes {}
    }
}
