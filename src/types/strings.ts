import type en from '../constants/strings/en.json';

export type Strings = typeof en;
export type Notice = keyof Strings['notice'];
export type QuestionTopic = keyof Strings['ask'];

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: Strings };
    }
}
