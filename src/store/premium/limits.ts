export const FREE_GROUP_LIMIT = 3;
export const FREE_RECIPIENT_LIMIT = 5;

export type PremiumFeature = "groups" | "recipients" | "templates";

export interface PlanLimits {
  maxGroupCount: number;
  /** Distinct numbers in one send, across all of its batches. */
  maxRecipientCount: number;
  hasTemplates: boolean;
}

export const FREE_LIMITS: PlanLimits = {
  maxGroupCount: FREE_GROUP_LIMIT,
  maxRecipientCount: FREE_RECIPIENT_LIMIT,
  hasTemplates: false
};

export const PREMIUM_LIMITS: PlanLimits = {
  maxGroupCount: Infinity,
  maxRecipientCount: Infinity,
  hasTemplates: true
};

export class PremiumRequiredError extends Error {
  constructor(readonly feature: PremiumFeature) {
    super(`The free plan's limit on ${feature} is exceeded`);
  }
}
