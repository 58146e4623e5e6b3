import type { Phone } from '../browser/Phone';

/**
 * A walk through some screens. `capture('<screen>-<state>')` saves the current one in both colour
 * schemes. The phone starts signed out. Scenarios share the demo account, so one that edits its
 * library goes offline first.
 */
export type Scenario = (phone: Phone, capture: (name: string) => Promise<void>) => Promise<void>;

/** The default export of each file in scenarios/. */
export type Scenarios = Record<string, Scenario>;
