/** Joins the parts that are not empty, as in `Camera A · ALEXA 35`. */
export const joinParts = (
  ...parts: readonly (string | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');
