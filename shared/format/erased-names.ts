/** These replace the name of a person who deleted their account. */
export const ERASED_CLIENT_NAME = "Former client";
export const ERASED_STAFF_NAME = "Former staff";

export function isErasedName(name: string): boolean {
  return name === ERASED_CLIENT_NAME || name === ERASED_STAFF_NAME;
}
