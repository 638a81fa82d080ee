import { SECOND } from '../constants/limits';
import type { Notice, QuestionTopic } from '../types/strings';
import { Alarm } from './alarm';
import { Store } from './store';

export interface Question {
    topic: QuestionTopic;
    values: Record<string, string>;
    answer: (yes: boolean) => void;
}

const TOAST_MS = 4 * SECOND;

/** What the app asks and tells the user, by the names of its strings. One question and one toast show at a time. */
export class Prompts {
    readonly question = new Store<Question | null>(null);
    readonly toast = new Store<Notice | null>(null);
    /** For screen readers alone. A new object each time, so that the same words can be said again. */
    readonly spoken = new Store<{ key: 'refreshed' | 'notRefreshed' } | null>(null);

    private readonly toastEnd = new Alarm();

    /** Declines the question before it. Returns the function that withdraws this one, which also answers no. */
    ask(topic: QuestionTopic, onAnswer: (yes: boolean) => void, values: Question['values'] = {}): () => void {
        this.question.get()?.answer(false);
        const answer = (yes: boolean) => {
            if (this.question.get()?.answer === answer) {
                this.question.set(null);
                onAnswer(yes);
            }
        };
        this.question.set({ topic, values, answer });
        return () => answer(false);
    }

    /** Runs the action only after a yes. */
    confirm(topic: QuestionTopic, action: () => void, values?: Question['values']): () => void {
        return this.ask(topic, yes => yes && action(), values);
    }

    tell = (notice: Notice): void => {
        this.toast.set(notice);
        this.toastEnd.set(TOAST_MS, () => this.toast.set(null));
    };
}
