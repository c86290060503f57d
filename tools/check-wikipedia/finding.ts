export interface Finding {
  holds: boolean;
  seen: string;
}

export type Assumption = [claim: string, check: () => Promise<Finding>];

export const count = (found: readonly unknown[], least: number, what: string): Finding => ({
  holds: found.length >= least,
  seen: `${found.length} ${what}`,
});
