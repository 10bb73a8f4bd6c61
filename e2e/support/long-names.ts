export const LONG_PERSON_NAME = "Dr. Maximiliane von Hohenzollern-Sigmaringen";
export const LONG_BUSINESS_NAME = "Harbourside Family Dental and Orthodontic Centre";
export const LONG_SERVICE_NAME = "Full colour with toner, treatment and blow-dry";
export const LONG_EMAIL = "maximiliane.von.hohenzollern@correspondence.example";
