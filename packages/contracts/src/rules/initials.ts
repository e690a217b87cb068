/** The first letters of the first and last words, shown in place of a missing photo. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const lastInitial = initials.length > 1 ? initials.at(-1) : '';
  return [initials[0], lastInitial].join('').toUpperCase();
}
