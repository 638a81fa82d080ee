import type { SiteRule } from '../types/data';
import { fitsInStorage, type StoredValue } from './storage/storedValue';
import { Store } from './store';

type RuleFields = Partial<Omit<SiteRule, 'host'>>;

const noRule = (host: string): SiteRule => ({ host, keepAwake: 'follow', mode: null, textScale: null });

const edited = (rules: SiteRule[], host: string, fields: RuleFields): SiteRule[] => {
    const rule = { ...(rules.find(known => known.host === host) ?? noRule(host)), ...fields };
    const others = rules.filter(known => known.host !== host);
    return rule.keepAwake === 'follow' && rule.textScale === null ? others : [...others, rule];
};

/** The saved rules, and over them the choices made in incognito tabs, which are never stored. */
export class SiteRules {
    private readonly incognito = new Store<ReadonlyMap<string, RuleFields>>(new Map());

    constructor(private readonly saved: StoredValue<SiteRule[]>) {}

    subscribe = (listener: () => void): (() => void) => {
        const stops = [this.saved.subscribe(listener), this.incognito.subscribe(listener)];
        return () => stops.forEach(stop => stop());
    };

    ruleFor(host: string, incognito: boolean): SiteRule {
        const saved = this.saved.get().find(rule => rule.host === host) ?? noRule(host);
        return incognito ? { ...saved, ...this.incognito.get().get(host) } : saved;
    }

    /** False when the rule would not fit in storage. */
    edit(host: string, incognito: boolean, fields: RuleFields): boolean {
        if (incognito) {
            const choices = this.incognito.get();
            this.incognito.set(new Map(choices).set(host, { ...choices.get(host), ...fields }));
        } else if (fitsInStorage(edited(this.saved.get(), host, fields))) {
            this.saved.update(rules => edited(rules, host, fields));
        } else {
            return false;
        }
        return true;
    }

    remove(host: string): void {
        this.edit(host, false, noRule(host));
    }

    forgetIncognito(): void {
        this.incognito.set(new Map());
    }
}
